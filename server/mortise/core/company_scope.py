"""Restricts every ORM statement on a `CompanyRecord` to one company.

Without a scope, such a statement matches no row. A statement that must see every company
sets the execution option `all_companies=True`. Core tables and `text()` are not filtered.
"""

from uuid import UUID
from weakref import WeakKeyDictionary

from sqlalchemy import Executable, Uuid, bindparam, event
from sqlalchemy.orm import ORMExecuteState, Session, with_loader_criteria

from mortise.core.database import CompanyRecord
from mortise.core.extensions import db

NO_COMPANY_ID = UUID(int=0)


def set_company_scope(company_id: UUID) -> None:
    """Scope the current app context's session to `company_id`."""
    db.session.info["company_id"] = company_id


def _get_company_scope() -> UUID:
    company_id: UUID = db.session.info.get("company_id", NO_COMPANY_ID)
    return company_id


# Evaluated at each execution, so one scoped statement serves every company.
_COMPANY_ID = bindparam("scope_company_id", callable_=_get_company_scope, type_=Uuid)
_COMPANY_CRITERIA = with_loader_criteria(
    CompanyRecord, lambda model: model.company_id == _COMPANY_ID, include_aliases=True
)
# A statement computes its cache key once, so a reused statement keeps its scoped copy.
_scoped_statements: WeakKeyDictionary[Executable, Executable] = WeakKeyDictionary()


@event.listens_for(db.session, "do_orm_execute")
def _filter_by_company(state: ORMExecuteState) -> None:
    if state.is_column_load or state.is_insert or state.execution_options.get("all_companies"):
        return
    if state.statement not in _scoped_statements:
        _scoped_statements[state.statement] = state.statement.options(_COMPANY_CRITERIA)
    state.statement = _scoped_statements[state.statement]


@event.listens_for(db.session, "transient_to_pending")
def _assign_company(session: Session, record: object) -> None:
    if not isinstance(record, CompanyRecord):
        return
    company_id = session.info.get("company_id")
    if company_id is None or record.company_id not in (None, company_id):
        raise RuntimeError(
            f"Cannot insert {type(record).__name__} with company_id={record.company_id} "
            f"in the scope of company_id={company_id}."
        )
    record.company_id = company_id
