from dataclasses import dataclass
from typing import TypedDict
from uuid import UUID

import msgspec

from mortise.accounts.authentication import get_current_user
from mortise.core.errors import InvalidFieldError, InvalidInputError, NotFoundError
from mortise.core.extensions import db
from mortise.core.records import add_record, delete_record, lock_record
from mortise.imports.budget_target import BudgetTarget
from mortise.imports.customer_target import CustomerTarget
from mortise.imports.fields import FieldName
from mortise.imports.headers import find_table
from mortise.imports.price_list_target import PriceListTarget
from mortise.imports.proposals import SheetProposal, find_best_sheet_index, propose_mapping
from mortise.imports.records import TableReader
from mortise.imports.target import ImportPlan, ImportTarget
from mortise.models.imports import ImportKind, PendingImport
from mortise.spreadsheets.cells import Sheet
from mortise.spreadsheets.reader import read_sheets


class ColumnChoice(TypedDict):
    field: FieldName
    column_index: int


class ImportOptions(TypedDict):
    sheet_index: int
    columns: list[ColumnChoice]


@dataclass(frozen=True)
class ImportProposal:
    id: UUID
    sheets: list[SheetProposal]
    sheet_index: int


def start_import(kind: ImportKind, budget_id: UUID | None, content: bytes) -> ImportProposal:
    fields = _open_target(kind, budget_id).fields
    # Releases the target's locks and the connection while the parser runs.
    db.session.commit()
    sheets = read_sheets(content)
    pending_import = add_record(
        PendingImport(
            kind=kind,
            uploader_id=get_current_user().id,
            budget_id=budget_id if kind == ImportKind.BUDGET else None,
            encoded_sheets=msgspec.msgpack.encode(sheets),
        )
    )
    proposals = [propose_mapping(sheet, fields) for sheet in sheets]
    return ImportProposal(pending_import.id, proposals, find_best_sheet_index(proposals))


def lock_pending_import(import_id: UUID) -> PendingImport:
    """Only its uploader can use an import, because the file may hold phone numbers."""
    pending_import = lock_record(PendingImport, import_id)
    if pending_import.uploader_id != get_current_user().id:
        raise NotFoundError("PendingImport", import_id)
    return pending_import


def plan_import(pending_import: PendingImport, options: ImportOptions) -> ImportPlan:
    target = _open_target(pending_import.kind, pending_import.budget_id)
    sheets = msgspec.msgpack.decode(pending_import.encoded_sheets, type=list[Sheet])
    if options["sheet_index"] >= len(sheets):
        message = f"sheetIndex={options['sheet_index']}, but the file has {len(sheets)} sheets."
        raise InvalidFieldError("sheetIndex", "too_large", message, len(sheets) - 1)
    sheet = sheets[options["sheet_index"]]

    chosen_indexes = {choice["field"]: choice["column_index"] for choice in options["columns"]}
    for field in target.fields:
        if field.is_required and field.name not in chosen_indexes:
            raise InvalidFieldError("columns", "required", f"field={field.name} has no column.")
    mapping = {
        each.name: chosen_indexes[each.name]
        for each in target.fields
        if each.name in chosen_indexes
    }

    table = find_table(sheet, target.fields)
    reader = TableReader(table, sheet.delimiter, target.fields, mapping, target.section_field_name)
    plan = target.plan_import(reader.read_table())
    plan.issues.sort(key=lambda issue: issue.row_number)
    return plan


def confirm_import(pending_import: PendingImport, options: ImportOptions) -> ImportPlan:
    """Write the readable rows. Deleting `pending_import` keeps a second request from repeating."""
    plan = plan_import(pending_import, options)
    if not plan.rows:
        message = f"sheetIndex={options['sheet_index']} has no importable row."
        raise InvalidInputError("import_has_no_rows", message)
    plan.write_records()
    delete_record(pending_import)
    return plan


def _open_target(kind: ImportKind, budget_id: UUID | None) -> ImportTarget:
    if kind == ImportKind.PRICE_LIST:
        return PriceListTarget()
    if kind == ImportKind.CUSTOMERS:
        return CustomerTarget()
    if budget_id is None:
        raise InvalidFieldError("budgetId", "required", f"kind={kind} requires budgetId.")
    return BudgetTarget(budget_id)
