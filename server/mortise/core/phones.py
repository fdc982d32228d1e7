"""Phone number normalisation and masking."""

import re
import unicodedata

PHONE_LENGTH = 11


def strip_phone_formatting(text: str) -> str:
    """Remove spaces, hyphens and a leading +86, and convert full-width digits."""
    return re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", text)).removeprefix("+86")


def normalize_phone(text: str) -> str | None:
    """Return the 11 digits of `text`, or None if it is not a phone number."""
    digits = strip_phone_formatting(text)
    return digits if re.fullmatch(rf"[0-9]{{{PHONE_LENGTH}}}", digits) else None


def mask_phone(phone: str) -> str:
    return f"{phone[:3]}****{phone[-4:]}"
