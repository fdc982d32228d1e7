"""The exported text of enum values, roles and booleans."""

from mortise.models.companies import Role
from mortise.pdf import Label

BOOLEAN_LABELS = {True: Label("Yes", "是"), False: Label("No", "否")}
ROLE_LABELS = {
    Role.ADMIN: Label("Admin", "管理员"),
    Role.SALES: Label("Sales consultant", "销售顾问"),
    Role.DESIGNER: Label("Designer", "设计师"),
    Role.REVIEWER: Label("Reviewer", "审核人"),
    Role.PM: Label("Project manager", "项目经理"),
    Role.INSPECTOR: Label("Inspector", "监理"),
}
# Enums that share a value share its label.
VALUE_LABELS = {
    "active": Label("In progress", "进行中"),
    "alipay": Label("Alipay", "支付宝"),
    "approved": Label("Approved", "已通过"),
    "bank_transfer": Label("Bank transfer", "银行转账"),
    "booked": Label("Booked", "已预约"),
    "cancelled": Label("Cancelled", "已取消"),
    "card": Label("Card", "刷卡"),
    "cash": Label("Cash", "现金"),
    "completed": Label("Completed", "已竣工"),
    "construction": Label("Construction", "施工中"),
    "contacted": Label("Contacted", "已联系"),
    "deposit": Label("Deposit", "定金"),
    "design": Label("Design", "设计中"),
    "done": Label("Done", "已完成"),
    "draft": Label("Draft", "草稿"),
    "fixed": Label("Fixed", "已整改"),
    "labour": Label("Labour", "人工"),
    "lost": Label("Lost", "已流失"),
    "material": Label("Material", "材料"),
    "measured": Label("Measured", "已量房"),
    "new": Label("New", "新客户"),
    "online": Label("Online", "线上"),
    "open": Label("Open", "待处理"),
    "other": Label("Other", "其他"),
    "payment": Label("Payment", "收款"),
    "pending": Label("Not started", "未开始"),
    "quoted": Label("Quoted", "已报价"),
    "quoting": Label("Quoting", "报价中"),
    "referral": Label("Referral", "转介绍"),
    "refund": Label("Refund", "退款"),
    "rejected": Label("Rejected", "已驳回"),
    "resolved": Label("Resolved", "已解决"),
    "signed": Label("Signed", "已签约"),
    "submitted": Label("In review", "待审核"),
    "verified": Label("Verified", "已复验"),
    "voided": Label("Voided", "已作废"),
    "walk-in": Label("Walk-in", "进店"),
    "wechat": Label("WeChat Pay", "微信"),
}
