from collections.abc import Iterator
from itertools import groupby

from mortise import pdf
from mortise.budgets.documents import labels
from mortise.budgets.documents.common import format_item_name, list_project_facts, store_budget_pdf
from mortise.budgets.take_off import TakeOffItem, calculate_take_off
from mortise.core.localization import Language
from mortise.models.budgets import Budget
from mortise.models.media import Media

COLUMNS = [
    pdf.Column(labels.ITEM, 40),
    pdf.Column(labels.QUANTITY, 12, is_numeric=True),
    pdf.Column(labels.UNIT, 8),
    pdf.Column(labels.QUANTITY_BY_ROOM, 40),
]


def store_take_off_pdf(budget: Budget) -> Media:
    """The sheet has no prices and no customer phone, so that it can go to a supplier."""
    facts = [fact for fact in list_project_facts(budget) if fact[0] != labels.PHONE]
    table = pdf.Table(COLUMNS, list(_create_rows(budget)))
    return store_budget_pdf(labels.TAKE_OFF, budget, [pdf.Facts(facts), table])


def _create_rows(budget: Budget) -> Iterator[pdf.Row]:
    for category, items in groupby(calculate_take_off(budget.lines), lambda item: item.category):
        yield pdf.GroupRow(category or labels.OTHER_CATEGORY)
        for item in items:
            yield [
                pdf.Cell(format_item_name(item.name, item.is_owner_supplied), note=item.note),
                pdf.Cell(pdf.format_number(item.qty), is_bold=True),
                item.unit,
                pdf.Cell(_format_rooms(item, budget.company.language), tone=pdf.Tone.MUTED),
            ]


def _format_rooms(item: TakeOffItem, language: Language) -> str:
    whole_home = labels.WHOLE_HOME.translate(language)
    return "\n".join(
        f"{line.group_name or whole_home} {pdf.format_number(line.qty)}" for line in item.lines
    )
