"""The words of notifications, translated on output."""

from datetime import datetime

from mortise.core.labels import Label
from mortise.core.localization import Language
from mortise.core.record_kinds import RecordKind
from mortise.models.notifications import Notification, NotificationKind

_TITLES = {
    NotificationKind.VISIT_BOOKED: Label("Visit booked for you", "你有新的量房预约"),
    NotificationKind.VISIT_CHANGED: Label("Visit rescheduled", "量房时间有变"),
    NotificationKind.VISIT_CANCELLED: Label("Visit cancelled", "量房预约已取消"),
    NotificationKind.REVIEW_SUBMITTED: Label("{record} to review", "{record}待审核"),
    NotificationKind.REVIEW_APPROVED: Label("{record} approved", "{record}已通过"),
    NotificationKind.REVIEW_REJECTED: Label("{record} rejected", "{record}被驳回"),
    NotificationKind.CUSTOMER_ASSIGNED: Label("Customer assigned to you", "有客户分配给你"),
    NotificationKind.PROJECT_ASSIGNED: Label("Project assigned to you", "有项目分配给你"),
    NotificationKind.WARRANTY_TICKET_ASSIGNED: Label("New warranty ticket", "你有新的保修单"),
    NotificationKind.INSPECTION_REQUESTED: Label("Inspection requested", "有新的巡检申请"),
    NotificationKind.DEFECT_OPENED: Label("New defect to fix", "有新的整改项"),
    NotificationKind.DEFECT_FIXED: Label("Fix ready to verify", "整改完成，待复查"),
    NotificationKind.DEFECT_REOPENED: Label("Defect reopened", "整改未通过"),
    NotificationKind.FOLLOW_UP_DUE: Label("Follow-up due", "该跟进客户了"),
    NotificationKind.VISIT_DUE: Label("Visit coming up", "量房即将开始"),
    NotificationKind.STAGE_LATE: Label("Stage running late", "施工阶段已逾期"),
    NotificationKind.DEFECT_OVERDUE: Label("Defect overdue", "整改项已逾期"),
    NotificationKind.INSTALMENT_DUE: Label("Instalment due", "期款到期"),
}

_REVIEWED_RECORD_NAMES = {
    RecordKind.DESIGN: Label("Design", "设计方案"),
    RecordKind.BUDGET: Label("Budget", "预算"),
    RecordKind.CHANGE_ORDER: Label("Change order", "增减项"),
}

_TEXT = Label("{title}: {body}", "{title}：{body}")


def format_title(notification: Notification, language: Language) -> str:
    record_name = _REVIEWED_RECORD_NAMES.get(notification.ref_kind, "")
    return _TITLES[notification.kind].format(record=record_name).translate(language)


def format_body(notification: Notification, language: Language) -> str:
    detail = notification.detail
    # A visit's reminder holds only the time of day.
    is_reminder = notification.kind == NotificationKind.VISIT_DUE
    if notification.ref_kind == RecordKind.APPOINTMENT and not is_reminder:
        detail = _format_time(datetime.fromisoformat(detail)).translate(language)
    return " · ".join(filter(None, [notification.subject, detail]))


def format_text(notification: Notification, language: Language) -> str:
    title = format_title(notification, language)
    body = format_body(notification, language)
    return _TEXT.format(title=title, body=body).translate(language)


def _format_time(time: datetime) -> Label:
    return Label(f"{time.day} {time:%b %H:%M}", f"{time.month}月{time.day}日 {time:%H:%M}")
