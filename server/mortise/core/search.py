"""Substring search over Chinese and Latin text, and over the pinyin of names.

A GIN index on each record's 1- and 2-grams finds the candidates, because pg_trgm cannot
index the one- and two-character queries that are usual in Chinese.
"""

import re
import unicodedata
from collections.abc import Iterable

from pypinyin import lazy_pinyin, pinyin
from pypinyin.constants import Style
from sqlalchemy import ColumnElement, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.database import CompanyRecord

HAN_CHARACTER_PATTERN = re.compile("[\u3400-\u9fff]")


class SearchableRecord(CompanyRecord):
    __abstract__ = True

    search_text: Mapped[str] = mapped_column(init=False, default="", deferred=True)
    search_grams: Mapped[list[str]] = mapped_column(init=False, default_factory=list, deferred=True)

    def index_text(self, name: str, *other_texts: str, extra_grams: Iterable[str] = ()) -> None:
        """Make `name`, its pinyin and initials, and `other_texts` searchable."""
        terms = [_normalize_text(text) for text in (name, *_get_pinyin_terms(name), *other_texts)]
        self.search_text = "\n".join(terms)
        grams = {gram for term in terms for size in (1, 2) for gram in split_grams(term, size)}
        self.search_grams = sorted(grams.union(extra_grams))

    @classmethod
    def match_text(cls, search_text: str) -> ColumnElement[bool]:
        term = _normalize_text(search_text)
        return and_(
            cls.search_grams.contains(split_grams(term, 2) or list(term)),
            cls.search_text.contains(term, autoescape=True),
        )


def create_search_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_search_grams", "search_grams", postgresql_using="gin")


def split_grams(text: str, size: int) -> list[str]:
    return [text[index : index + size] for index in range(len(text) - size + 1)]


def _normalize_text(text: str) -> str:
    return "".join(unicodedata.normalize("NFKC", text).casefold().split())


def _get_pinyin_terms(name: str) -> list[str]:
    """Return the pinyin and initials of `name`, with every reading of its first character.

    A surname such as 曾 or 单 is not read as the same character is in ordinary words.
    """
    if not HAN_CHARACTER_PATTERN.search(name):
        return []
    syllables = lazy_pinyin(name)
    first_readings = syllables[:1]
    if HAN_CHARACTER_PATTERN.match(name):
        first_readings = pinyin(name[0], style=Style.NORMAL, heteronym=True)[0]
    terms = []
    for first_reading in first_readings:
        reading = [first_reading, *syllables[1:]]
        terms += ["".join(reading), "".join(syllable[0] for syllable in reading)]
    return terms
