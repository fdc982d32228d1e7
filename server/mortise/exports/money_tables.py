from sqlalchemy import Numeric, Text, select, true

from mortise.exports.project_tables import PROJECT_COLUMNS, select_by_project
from mortise.exports.tables import (
    ExportTable,
    define_column,
    define_money_column,
    define_number_column,
    define_wide_column,
    unnest_documents,
)
from mortise.models.budgets import Budget
from mortise.models.catalog import PriceItem
from mortise.models.contracts import ChangeOrder, Contract
from mortise.models.costs import Cost
from mortise.models.instalments import Instalment
from mortise.models.payments import Payment
from mortise.models.reviews import ReviewState
from mortise.pdf import Label

_lines = unnest_documents(
    Budget.lines,
    group_name=Text,
    category=Text,
    name=Text,
    unit=Text,
    qty=Numeric,
    unit_price=Numeric,
    amount=Numeric,
)

BUDGET_TABLE = ExportTable(
    Label("Budgets", "预算"),
    select_by_project(Budget, Budget.version),
    [
        *PROJECT_COLUMNS,
        define_column("Version", "版本", Budget.version),
        define_column("Status", "状态", Budget.state),
        define_money_column("Direct cost", "直接费", Budget.subtotal),
        define_money_column("Management fee", "管理费", Budget.fee),
        define_money_column("Tax", "税金", Budget.tax),
        define_money_column("Total", "合计", Budget.total),
        define_money_column("Discount", "优惠", Budget.discount),
    ],
)

BUDGET_LINE_TABLE = ExportTable(
    Label("Approved budget lines", "已通过预算明细"),
    select_by_project(Budget, Budget.version)
    .join(_lines, true())
    .where(Budget.state == ReviewState.APPROVED),
    [
        *PROJECT_COLUMNS,
        define_column("Version", "版本", Budget.version),
        define_column("Room", "房间", _lines.c.group_name),
        define_column("Category", "类别", _lines.c.category),
        define_wide_column("Item", "项目名称", _lines.c.name),
        define_column("Unit", "单位", _lines.c.unit),
        define_number_column("Quantity", "数量", _lines.c.qty),
        define_money_column("Unit price", "单价", _lines.c.unit_price),
        define_money_column("Amount", "金额", _lines.c.amount),
    ],
)

CONTRACT_TABLE = ExportTable(
    Label("Contracts", "合同"),
    select_by_project(Contract, Contract.created_at),
    [
        *PROJECT_COLUMNS,
        define_money_column("Original amount", "原合同金额", Contract.amount),
        define_column("Signing date", "签约日期", Contract.signing_date),
        define_column("Duration (days)", "工期（天）", Contract.duration_days),
        define_column("Signed", "签字时间", Contract.signed_at),
        define_column("Voided", "作废时间", Contract.voided_at),
    ],
)

CHANGE_ORDER_TABLE = ExportTable(
    Label("Change orders", "增减项"),
    select_by_project(ChangeOrder, ChangeOrder.version),
    [
        *PROJECT_COLUMNS,
        define_column("Number", "编号", ChangeOrder.version),
        define_wide_column("Reason", "原因", ChangeOrder.reason),
        define_money_column("Amount", "金额", ChangeOrder.amount),
        define_column("Added days", "增加工期（天）", ChangeOrder.added_days),
        define_column("Status", "状态", ChangeOrder.state),
        define_column("Signed", "签字时间", ChangeOrder.signed_at),
        define_column("Voided", "作废时间", ChangeOrder.voided_at),
    ],
)

INSTALMENT_TABLE = ExportTable(
    Label("Instalments", "期款"),
    select_by_project(Instalment, Instalment.order),
    [
        *PROJECT_COLUMNS,
        define_column("Instalment", "期款", Instalment.name),
        define_money_column("Amount", "应收", Instalment.amount),
        define_money_column("Paid", "已收", Instalment.paid_amount),
        define_column("Due", "到期日", Instalment.due_on),
    ],
)

PAYMENT_TABLE = ExportTable(
    Label("Payments", "收付款"),
    select_by_project(Payment, Payment.paid_on),
    [
        *PROJECT_COLUMNS,
        define_column("Date", "日期", Payment.paid_on),
        define_column("Kind", "类型", Payment.kind),
        define_money_column("Amount", "金额", Payment.signed_amount),
        define_column("Method", "方式", Payment.method),
        define_wide_column("Note", "备注", Payment.note),
        define_column("Voided", "作废时间", Payment.voided_at),
    ],
)

COST_TABLE = ExportTable(
    Label("Costs", "成本"),
    select_by_project(Cost, Cost.incurred_on),
    [
        *PROJECT_COLUMNS,
        define_column("Date", "日期", Cost.incurred_on),
        define_column("Kind", "类型", Cost.kind),
        define_column("Category", "类别", Cost.category),
        define_money_column("Amount", "金额", Cost.amount),
        define_column("Payee", "收款方", Cost.payee),
        define_wide_column("Note", "备注", Cost.note),
    ],
)

PRICE_LIST_TABLE = ExportTable(
    Label("Price list", "价格表"),
    select(PriceItem).order_by(PriceItem.category, PriceItem.name, PriceItem.id),
    [
        define_column("Category", "类别", PriceItem.category),
        define_wide_column("Item", "项目名称", PriceItem.name),
        define_column("Unit", "单位", PriceItem.unit),
        define_money_column("Unit price", "单价", PriceItem.unit_price),
        define_wide_column("Workmanship note", "工艺说明", PriceItem.note),
        define_number_column("Wastage rate", "损耗率", PriceItem.wastage_rate),
        define_number_column("Coverage per unit", "每单位覆盖量", PriceItem.coverage_per_unit),
    ],
)

TABLES = (
    BUDGET_TABLE,
    BUDGET_LINE_TABLE,
    CONTRACT_TABLE,
    CHANGE_ORDER_TABLE,
    INSTALMENT_TABLE,
    PAYMENT_TABLE,
    COST_TABLE,
    PRICE_LIST_TABLE,
)
