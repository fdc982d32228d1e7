"""The handover and warranty certificate PDF."""

from mortise.documents.service import store_company_pdf
from mortise.models.handovers import Handover
from mortise.models.media import Media
from mortise.pdf import (
    Block,
    Cell,
    Column,
    Facts,
    Heading,
    Label,
    Signature,
    Signatures,
    Table,
    Text,
    format_date,
)

TITLE = Label("Handover certificate", "竣工交付及保修证书")
CUSTOMER = Label("Customer", "客户")
STATEMENT = Label(
    "Every construction stage of this project is complete, and every recorded defect has been "
    "fixed and verified. By signing, the customer confirms taking over the completed work.",
    "本工程各施工阶段均已完工，巡检记录的整改项已全部整改并复验通过。客户签字即确认接收本工程。",
)
WARRANTY_NOTE = Label(
    "A fault that is reported on or before the end date is under warranty.",
    "在保修截止日期当日或之前报修的问题，属于保修期内。",
)
WARRANTY_COLUMNS = [
    Column(Label("Work", "保修范围"), 2),
    Column(Label("Starts", "起始日期"), 1),
    Column(Label("Ends", "截止日期"), 1),
]


def store_handover_certificate(handover: Handover) -> Media:
    blocks: list[Block] = [
        _create_facts(handover),
        Text(STATEMENT),
        Heading(Label("Warranty", "保修期限")),
        _create_warranty_table(handover),
        Text(WARRANTY_NOTE),
    ]
    if handover.note:
        blocks += [Heading(Label("Notes", "交付说明")), Text(handover.note)]
    signatures = [
        Signature(Label("For the company", "公司代表"), caption=handover.author.display_name),
        Signature(CUSTOMER, handover.customer_signature, handover.project.customer.name),
    ]
    blocks.append(Signatures(signatures))
    return store_company_pdf(TITLE, handover.project.name, blocks, subtitle=handover.project.name)


def _create_facts(handover: Handover) -> Facts:
    project = handover.project
    completed_on = format_date(project.completed_on) if project.completed_on else ""
    return Facts(
        [
            (Label("Project", "项目"), project.name),
            (CUSTOMER, project.customer.name),
            (Label("Address", "地址"), project.customer.address),
            (Label("Project manager", "项目经理"), project.pm.display_name if project.pm else ""),
            (Label("Completed", "竣工日期"), completed_on),
            (Label("Handed over", "交付日期"), format_date(handover.handed_over_on)),
        ]
    )


def _create_warranty_table(handover: Handover) -> Table:
    end_dates = [
        (Label("Renovation work", "装修工程"), handover.warranty_ends_on),
        (Label("Waterproofing", "防水工程"), handover.waterproofing_warranty_ends_on),
    ]
    start = format_date(handover.handed_over_on)
    return Table(
        WARRANTY_COLUMNS,
        [[work, start, Cell(format_date(end), is_bold=True)] for work, end in end_dates],
    )
