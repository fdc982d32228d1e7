from mortise.models.payments import PaymentKind, PaymentMethod
from mortise.pdf import Label

CHANGE_ORDER = Label("Change order", "工程变更单")
VOIDED_CHANGE_ORDER = Label("Change order (void)", "工程变更单（作废）")
CHANGE_ORDER_SUBTITLE = Label("No. {number} · {date}", "第 {number} 号 · {date}")
SETTLEMENT = Label("Settlement statement", "工程结算单")
SETTLEMENT_SUBTITLE = Label("As of {date}", "截至 {date}")

SIGNING_DATE = Label("Contract signed", "签约日期")
COMPLETION_DATE = Label("Contractual completion", "合同竣工日期")
DURATION = Label("Duration (days)", "工期（天）")
ADDED_DAYS = Label("Added days", "顺延天数")
DATE = Label("Date", "日期")

REASON = Label("Reason", "变更原因")
ADDITIONS = Label("Added work", "增项")
REMOVALS = Label("Removed work", "减项")
RETURNED_DISCOUNT = Label("Discount on removed work", "减项扣回优惠")
AMOUNT_ADDED = Label("Price increase", "合同增加金额")
AMOUNT_DEDUCTED = Label("Price reduction", "合同减少金额")
VOID_NOTICE = Label("Voided: {reason}", "已作废：{reason}")
SIGNED_NOTICE = Label("Confirmed on {date}", "已于 {date} 确认")

CONTRACT_AND_CHANGES = Label("Contract and change orders", "合同及增减项")
ORIGINAL_CONTRACT = Label("Original contract", "原合同金额")
NUMBERED_CHANGE_ORDER = Label("Change order #{number}", "增减项 #{number}")
CONTRACT_AMOUNT = Label("Contract amount", "结算总价")
PAYMENTS = Label("Payments", "收款记录")
NO_PAYMENTS = Label("No payment has been received.", "尚无收款记录。")
METHOD = Label("Method", "收款方式")
RECEIVED = Label("Received", "已收金额")
OUTSTANDING = Label("Outstanding", "应收余款")
REFUND_DUE = Label("Refund due", "应退金额")

PAYMENT_KINDS = {
    PaymentKind.PAYMENT: Label("Payment", "工程款"),
    PaymentKind.DEPOSIT: Label("Deposit", "定金"),
    PaymentKind.REFUND: Label("Refund", "退款"),
}
PAYMENT_METHODS = {
    PaymentMethod.BANK_TRANSFER: Label("Bank transfer", "银行转账"),
    PaymentMethod.WECHAT: Label("WeChat Pay", "微信"),
    PaymentMethod.ALIPAY: Label("Alipay", "支付宝"),
    PaymentMethod.CASH: Label("Cash", "现金"),
    PaymentMethod.CARD: Label("Card", "刷卡"),
    PaymentMethod.OTHER: Label("Other", "其他"),
}
