"""The inspection report PDF."""

from datetime import datetime
from functools import partial

from mortise.accounts.authentication import get_current_user
from mortise.core.clock import get_local_date
from mortise.documents.service import store_company_pdf
from mortise.inspections.annotations import draw_annotation
from mortise.media.storage import ORIGINAL, get_file_path
from mortise.models.inspections import (
    UNRESOLVED_DEFECT_STATES,
    Defect,
    DefectEvent,
    DefectEventKind,
    DefectState,
    Inspection,
    InspectionResult,
    ItemResult,
)
from mortise.models.media import Media
from mortise.pdf import (
    Block,
    Cell,
    Column,
    Facts,
    Heading,
    Label,
    Photo,
    Photos,
    Row,
    Signature,
    Signatures,
    Table,
    Text,
    Tone,
    format_date,
)

TITLE = Label("Inspection report", "巡检报告")
INSPECTOR = Label("Inspector", "监理")
CUSTOMER = Label("Customer", "客户")
CRITICAL_ITEM = Label("Critical item", "主控项目")
NOT_PASSED = Label("Not passed: a critical item failed", "结论：未通过，有主控项目不合格")
VOID_NOTICE = Label("This inspection is void: {reason}", "本次巡检已作废：{reason}")
DEFECT_TITLE = Label("Defect at item {number}: {text}", "第 {number} 项整改：{text}")
DEFECT_STATUS = Label("{state} · Due {due_date}", "{state} · 整改期限 {due_date}")
EVENT_CAPTION = Label("{kind} · {day} · {name}", "{kind} · {day} · {name}")
EVENT_COMMENT = Label("{kind}: {comment}", "{kind}：{comment}")
COLUMNS = [
    Column(Label("No.", "序号"), 1),
    Column(Label("Item", "检查项目"), 10),
    Column(Label("Weight", "权重"), 1.4, is_numeric=True),
    Column(Label("Result", "结果"), 2, is_numeric=True),
]
RESULT_CELLS = {
    ItemResult.PASS: Cell(Label("Pass", "合格"), tone=Tone.SUCCESS, is_bold=True),
    ItemResult.FAIL: Cell(Label("Fail", "不合格"), tone=Tone.DESTRUCTIVE, is_bold=True),
    ItemResult.NA: Cell(Label("N/A", "不适用"), tone=Tone.MUTED),
}
STATE_STYLES = {
    DefectState.OPEN: (Label("Open", "待整改"), Tone.DESTRUCTIVE),
    DefectState.FIXED: (Label("Fixed, not yet verified", "已整改，待复验"), Tone.PRIMARY),
    DefectState.VERIFIED: (Label("Fix verified", "复验通过"), Tone.SUCCESS),
    DefectState.VOIDED: (Label("Void", "已作废"), Tone.MUTED),
}
EVENT_LABELS = {
    DefectEventKind.FOUND: Label("Found", "发现"),
    DefectEventKind.FIXED: Label("Fixed", "整改"),
    DefectEventKind.REOPENED: Label("Reopened", "退回"),
}
# A defect's heading stays on the page of its first row of photos.
DEFECT_SECTION_HEIGHT = 275


def store_inspection_report(inspection: Inspection) -> Media:
    numbered_results = list(enumerate(inspection.results, start=1))
    blocks: list[Block] = [
        _create_facts(inspection),
        _create_outcome(inspection),
        Table(COLUMNS, [_create_row(number, result) for number, result in numbered_results]),
    ]
    defects_by_item_id = {defect.item_id: defect for defect in inspection.defects}
    for number, result in numbered_results:
        if result.item_id in defects_by_item_id:
            blocks += _create_defect_blocks(number, defects_by_item_id[result.item_id])
    blocks.append(_create_signatures(inspection))
    return store_company_pdf(
        TITLE, inspection.project.name, blocks, subtitle=inspection.template_name
    )


def _create_facts(inspection: Inspection) -> Facts:
    return Facts(
        [
            (Label("Project", "项目"), inspection.project.name),
            (CUSTOMER, inspection.project.customer.name),
            (Label("Stage", "施工阶段"), inspection.stage.name if inspection.stage else ""),
            (Label("Date", "巡检日期"), _format_instant(inspection.at)),
            (INSPECTOR, inspection.inspector.display_name),
            (Label("Score", "得分"), "" if inspection.score is None else str(inspection.score)),
        ]
    )


def _create_outcome(inspection: Inspection) -> Text:
    if inspection.voided_at:
        label, tone = VOID_NOTICE.format(reason=inspection.void_reason), Tone.DESTRUCTIVE
    elif inspection.has_critical_failure:
        label, tone = NOT_PASSED, Tone.DESTRUCTIVE
    elif inspection.defects:
        label, tone = Label("Passed with defects", "结论：通过，需整改"), Tone.PRIMARY
    elif inspection.score is None:
        label, tone = Label("Not scored", "结论：未评分"), Tone.MUTED
    else:
        label, tone = Label("Passed", "结论：通过"), Tone.SUCCESS
    return Text(label, tone, is_bold=True)


def _create_row(number: int, result: InspectionResult) -> Row:
    item = Cell(result.text, note=CRITICAL_ITEM if result.is_critical else "")
    return [str(number), item, str(result.weight), RESULT_CELLS[result.result]]


def _create_defect_blocks(number: int, defect: Defect) -> list[Block]:
    state_label, tone = STATE_STYLES[defect.state]
    status = (
        DEFECT_STATUS.format(state=state_label, due_date=format_date(defect.due_date))
        if defect.state in UNRESOLVED_DEFECT_STATES
        else state_label
    )
    events = [event for event in defect.events if event.kind in EVENT_LABELS]
    comments = [
        EVENT_COMMENT.format(kind=EVENT_LABELS[event.kind], comment=event.comment)
        for event in events
        if event.comment
    ]
    found_photo = Photo(
        get_file_path(defect.photo, ORIGINAL),
        _create_caption(events[0]),
        partial(draw_annotation, defect.annotation) if defect.annotation else None,
    )
    later_photos = [
        Photo(get_file_path(event.photo, ORIGINAL), _create_caption(event))
        for event in events
        if event.photo
    ]
    return [
        Heading(DEFECT_TITLE.format(number=number, text=defect.item_text), DEFECT_SECTION_HEIGHT),
        Text(defect.note),
        Text(status, tone, is_bold=True),
        Photos([found_photo, *later_photos]),
        Text(_join_lines(comments), Tone.MUTED),
    ]


def _join_lines(lines: list[Label]) -> Label:
    return Label(
        "\n".join(line.english for line in lines), "\n".join(line.chinese for line in lines)
    )


def _create_caption(event: DefectEvent) -> Label:
    return EVENT_CAPTION.format(
        kind=EVENT_LABELS[event.kind], day=_format_instant(event.at), name=event.actor_name
    )


def _create_signatures(inspection: Inspection) -> Signatures:
    customer_name = inspection.project.customer.name
    return Signatures(
        [
            Signature(INSPECTOR, caption=inspection.inspector.display_name),
            Signature(CUSTOMER, inspection.customer_signature or (), customer_name),
        ]
    )


def _format_instant(instant: datetime) -> Label:
    return format_date(get_local_date(instant, get_current_user().company.time_zone))
