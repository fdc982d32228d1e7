"""The languages of text that the server produces."""

from enum import StrEnum

from flask import request


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"


def get_request_language() -> Language:
    return Language(request.accept_languages.best_match(list(Language), Language.ENGLISH))
