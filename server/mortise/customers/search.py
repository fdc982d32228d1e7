"""Customer search. Digits that the viewer sees masked never affect a result."""

from sqlalchemy import ColumnElement, and_, bindparam, or_

from mortise.core.phones import PHONE_LENGTH, strip_phone_formatting
from mortise.core.search import create_text_parameters, split_grams
from mortise.models.customers import PHONE_GRAM_SIZE, Customer

_MATCHES_TEXT = Customer.match_text()
_MATCHES_TEXT_OR_PHONE = or_(
    _MATCHES_TEXT,
    and_(
        Customer.search_grams.contains(bindparam("phone_grams")),
        Customer.phone.contains(bindparam("phone_digits")),
        Customer.can_view_phone,
    ),
    and_(
        Customer.search_grams.contains(bindparam("masked_phone_grams")),
        Customer.phone.like(bindparam("masked_phone_pattern")),
        ~Customer.can_view_phone,
    ),
)


def match_customer(search_text: str) -> tuple[ColumnElement[bool], dict[str, object]]:
    """Return a constant condition, and the values of its bind parameters."""
    parameters = create_text_parameters(search_text)
    digits = strip_phone_formatting(search_text)
    if not (digits.isascii() and digits.isdigit()) or len(digits) < PHONE_GRAM_SIZE:
        return _MATCHES_TEXT, parameters
    return _MATCHES_TEXT_OR_PHONE, parameters | {
        "phone_grams": split_grams(digits, PHONE_GRAM_SIZE),
        "phone_digits": digits,
        "masked_phone_grams": [digits[-4:]],
        "masked_phone_pattern": _get_masked_phone_pattern(digits),
    }


def _get_masked_phone_pattern(digits: str) -> str | None:
    """Match the last four digits, or the first three and last four of a complete number."""
    if len(digits) not in (4, PHONE_LENGTH):
        return None
    visible_prefix = digits[:3] if len(digits) == PHONE_LENGTH else ""
    return f"{visible_prefix}%{digits[-4:]}"
