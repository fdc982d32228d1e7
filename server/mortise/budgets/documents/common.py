"""What the documents of a budget have in common."""

from collections.abc import Sequence

from mortise.budgets.documents import labels
from mortise.core.clock import get_local_date
from mortise.documents.service import store_company_pdf
from mortise.models.budgets import Budget
from mortise.models.media import Media
from mortise.models.reviews import ReviewState
from mortise.pdf import Block, Content, Label, format_date


def format_subject(budget: Budget) -> str:
    """Return the part of a file name that follows the document's title."""
    return f"{budget.version_label} {budget.project.name}"


def is_unapproved(budget: Budget) -> bool:
    return budget.state != ReviewState.APPROVED


def format_version(budget: Budget) -> Label:
    """The date is that of the version's last change, so a reprint has the same date."""
    day = get_local_date(budget.updated_at, budget.company.time_zone)
    return labels.VERSION.format(version=budget.version, date=format_date(day))


def list_project_facts(budget: Budget) -> list[tuple[Content, Content]]:
    project = budget.project
    customer = project.customer
    return [
        (labels.CUSTOMER, customer.name),
        (labels.PHONE, customer.visible_phone),
        (labels.ADDRESS, customer.address),
        (labels.PROJECT, project.name),
        (labels.AREA, f"{customer.area_m2.normalize():f} m²" if customer.area_m2 else ""),
        (labels.DESIGNER, (project.designer or budget.author).display_name),
    ]


def store_budget_pdf(title: Label, budget: Budget, blocks: Sequence[Block]) -> Media:
    return store_company_pdf(
        title,
        format_subject(budget),
        blocks,
        subtitle=format_version(budget),
        is_draft=is_unapproved(budget),
    )


def format_item_name(name: str, is_owner_supplied: bool) -> Content:
    return labels.OWNER_SUPPLIED_ITEM.format(name=name) if is_owner_supplied else name
