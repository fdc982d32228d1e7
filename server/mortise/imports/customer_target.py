from collections.abc import Iterable

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.activity.service import record_activity
from mortise.core.extensions import db
from mortise.customers.schemas import CustomerCreationSchema
from mortise.imports.fields import FieldName, ImportField, remove_phone_decoration
from mortise.imports.records import Reading, Record, RowIssue
from mortise.imports.target import (
    PREVIEW_ROW_COUNT,
    ImportPlan,
    ImportTarget,
    PreviewRow,
    split_batches,
)
from mortise.models.activity import ActivityVerb
from mortise.models.customers import Customer, CustomerSource

VALIDATORS = CustomerCreationSchema().fields
KEYWORDS_BY_SOURCE = {
    CustomerSource.REFERRAL: ("介绍", "推荐", "referral", "referred"),
    CustomerSource.WALK_IN: ("进店", "到店", "上门", "门店", "walk-in", "walk in", "walkin"),
    CustomerSource.ONLINE: ("线上", "网络", "网上", "网站", "官网", "online", "website"),
}


def find_source(text: str) -> CustomerSource:
    for source, keywords in KEYWORDS_BY_SOURCE.items():
        if any(keyword in text.casefold() for keyword in keywords):
            return source
    return CustomerSource.OTHER


class CustomerTarget(ImportTarget):
    fields = (
        ImportField(
            FieldName.NAME,
            "姓名,客户,业主,客户姓名,客户名称,业主姓名,联系人,name,customer,customer name,client",
            VALIDATORS["name"],
            is_required=True,
        ),
        ImportField(
            FieldName.PHONE,
            "电话,手机,手机号,手机号码,电话号码,联系电话,联系方式,客户电话,"
            "phone,phone number,mobile,telephone,tel",
            VALIDATORS["phone"],
            is_required=True,
            normalize_text=remove_phone_decoration,
        ),
        ImportField(
            FieldName.ADDRESS,
            "地址,小区,楼盘,小区地址,房屋地址,装修地址,address,property address",
            VALIDATORS["address"],
        ),
        ImportField(
            FieldName.AREA_M2,
            "面积,建筑面积,房屋面积,area,area m2,floor area",
            VALIDATORS["area_m2"],
            is_number=True,
        ),
        ImportField(
            FieldName.SOURCE,
            "来源,渠道,客户来源,source,lead source",
            VALIDATORS["source"],
            normalize_text=find_source,
        ),
        ImportField(
            FieldName.BUDGET_RANGE,
            "预算,预算范围,装修预算,budget,budget range",
            VALIDATORS["budget_range"],
        ),
        ImportField(FieldName.NOTE, "备注,需求,说明,note,notes,remarks", VALIDATORS["notes"]),
    )

    def __init__(self) -> None:
        require_company_action(CompanyAction.CREATE_CUSTOMER)

    def plan_import(self, reading: Reading) -> ImportPlan:
        records, duplicate_issues = _remove_duplicates(reading.records)

        def write_records() -> None:
            for batch in split_batches(records):
                _create_customers(batch)

        return ImportPlan(
            created_count=len(records),
            rows=[_create_preview_row(record) for record in records[:PREVIEW_ROW_COUNT]],
            issues=reading.issues + duplicate_issues,
            write_records=write_records,
        )


def _remove_duplicates(records: list[Record]) -> tuple[list[Record], list[RowIssue]]:
    """Only phones that the user sees unmasked count as known, so an import unmasks none."""
    phones = {record.values[FieldName.PHONE] for record in records}
    known_phones = set(
        db.session.scalars(
            select(Customer.phone).where(Customer.phone.in_(phones), Customer.can_view_phone)
        )
    )
    first_records: dict[str, Record] = {}
    issues = []
    for record in records:
        phone = record.values[FieldName.PHONE]
        if phone in known_phones:
            issues.append(RowIssue(record.row_number, "existing_customer", value=phone))
        elif first_record := first_records.get(phone):
            issues.append(
                RowIssue(
                    record.row_number,
                    "duplicate_row",
                    value=phone,
                    other_row_number=first_record.row_number,
                )
            )
        else:
            first_records[phone] = record
    return list(first_records.values()), issues


def _create_preview_row(record: Record) -> PreviewRow:
    return PreviewRow(
        row_number=record.row_number,
        name=record.values[FieldName.NAME],
        details=[record.values[FieldName.PHONE], record.values.get(FieldName.ADDRESS, "")],
    )


def _create_customers(records: Iterable[Record]) -> None:
    customers = [
        Customer(
            owner_id=get_current_user().id,
            name=record.values[FieldName.NAME],
            phone=record.values[FieldName.PHONE],
            address=record.values.get(FieldName.ADDRESS, ""),
            area_m2=record.values.get(FieldName.AREA_M2),
            source=record.values.get(FieldName.SOURCE, CustomerSource.OTHER),
            budget_range=record.values.get(FieldName.BUDGET_RANGE, ""),
            notes=record.values.get(FieldName.NOTE, ""),
        )
        for record in records
    ]
    db.session.add_all(customers)
    db.session.flush()
    for customer in customers:
        record_activity(ActivityVerb.IMPORTED, customer, customer)
