"""Customer search. Digits that the viewer sees masked never affect a result."""

from sqlalchemy import ColumnElement, and_, false, or_

from mortise.core.phones import PHONE_LENGTH, strip_phone_formatting
from mortise.core.search import split_grams
from mortise.models.customers import PHONE_GRAM_SIZE, Customer


def match_customer(search_text: str) -> ColumnElement[bool]:
    digits = strip_phone_formatting(search_text)
    if not (digits.isascii() and digits.isdigit()) or len(digits) < PHONE_GRAM_SIZE:
        return Customer.match_text(search_text)
    return or_(
        Customer.match_text(search_text),
        and_(
            Customer.search_grams.contains(split_grams(digits, PHONE_GRAM_SIZE)),
            Customer.phone.contains(digits),
            Customer.can_view_phone,
        ),
        _match_masked_phone(digits),
    )


def _match_masked_phone(digits: str) -> ColumnElement[bool]:
    """Match the last four digits, or the first three and last four of a complete number."""
    if len(digits) not in (4, PHONE_LENGTH):
        return false()
    visible_prefix = digits[:3] if len(digits) == PHONE_LENGTH else ""
    return and_(
        Customer.search_grams.contains([digits[-4:]]),
        Customer.phone.like(f"{visible_prefix}%{digits[-4:]}"),
        ~Customer.can_view_phone,
    )
