"""The languages of text that the server produces."""

from enum import StrEnum
from functools import lru_cache

from flask import request
from werkzeug.datastructures import LanguageAccept
from werkzeug.http import parse_accept_header


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"


def get_request_language() -> Language:
    return _match_language(request.headers.get("Accept-Language"))


@lru_cache
def _match_language(header: str | None) -> Language:
    accepted_languages = parse_accept_header(header, LanguageAccept)
    return Language(accepted_languages.best_match(list(Language), Language.ENGLISH))
