"""Runs a job in the scope and the time zone of each company."""

from collections.abc import Callable
from datetime import datetime
from zoneinfo import ZoneInfo

from flask import current_app
from sqlalchemy import select

from mortise.core.clock import get_current_time
from mortise.core.company_scope import set_company_scope
from mortise.core.extensions import db
from mortise.models.companies import Company


def run_for_each_company(job: Callable[[Company], None]) -> None:
    """Each company has its own transaction, so a failure in one does not stop the others."""
    companies = db.session.scalars(select(Company)).all()
    db.session.close()
    for company in companies:
        set_company_scope(company.id)
        try:
            job(company)
            db.session.commit()
        except Exception:
            current_app.logger.exception("%s failed for company_id=%s.", job.__name__, company.id)
        finally:
            db.session.close()


def get_local_time(company: Company) -> datetime:
    return get_current_time().astimezone(ZoneInfo(company.time_zone))
