"""Substring search over Chinese and Latin text, and over the pinyin of names.

A GIN index on each record's 1- and 2-grams finds the candidates, because pg_trgm cannot
index the one- and two-character queries that are usual in Chinese.
"""

import re
import unicodedata
from collections.abc import Iterable

from sqlalchemy import ColumnElement, Index, and_, bindparam
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.database import CompanyRecord
from mortise.core.pinyin import get_pinyin_terms

LIKE_SPECIAL_CHARACTER_PATTERN = re.compile(r"[\\%_]")


class SearchableRecord(CompanyRecord):
    __abstract__ = True

    search_text: Mapped[str] = mapped_column(init=False, default="", deferred=True)
    search_grams: Mapped[list[str]] = mapped_column(init=False, default_factory=list, deferred=True)

    def index_text(self, name: str, *other_texts: str, extra_grams: Iterable[str] = ()) -> None:
        """Make `name`, its pinyin and initials, and `other_texts` searchable."""
        terms = [_normalize_text(text) for text in (name, *get_pinyin_terms(name), *other_texts)]
        self.search_text = "\n".join(terms)
        grams = {gram for term in terms for size in (1, 2) for gram in split_grams(term, size)}
        self.search_grams = sorted(grams.union(extra_grams))

    @classmethod
    def match_text(cls) -> ColumnElement[bool]:
        """`create_text_parameters` gives the values of the bind parameters."""
        return and_(
            cls.search_grams.contains(bindparam("text_grams")),
            cls.search_text.like(bindparam("text_pattern")),
        )


def create_text_parameters(search_text: str) -> dict[str, object]:
    term = _normalize_text(search_text)
    escaped_term = LIKE_SPECIAL_CHARACTER_PATTERN.sub(r"\\\g<0>", term)
    return {
        "text_grams": split_grams(term, 2) or list(term),
        # A term of one gram needs no second check, which would skew the planner's row estimate.
        "text_pattern": f"%{escaped_term}%" if len(term) > 2 else "%",
    }


def create_search_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_search_grams", "search_grams", postgresql_using="gin")


def split_grams(text: str, size: int) -> list[str]:
    return [text[index : index + size] for index in range(len(text) - size + 1)]


def _normalize_text(text: str) -> str:
    return "".join(unicodedata.normalize("NFKC", text).casefold().split())
