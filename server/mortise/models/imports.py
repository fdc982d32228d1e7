from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.database import CompanyRecord


class ImportKind(StrEnum):
    PRICE_LIST = auto()
    BUDGET = auto()
    CUSTOMERS = auto()


class PendingImport(CompanyRecord):
    """An uploaded spreadsheet, kept until its import is confirmed or it expires."""

    __tablename__ = "pending_import"
    __table_args__ = (Index(None, "company_id", "created_at"),)

    kind: Mapped[ImportKind]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    budget_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("budget.id", ondelete="CASCADE"), index=True
    )
    encoded_sheets: Mapped[bytes]
    """The parsed sheets as MessagePack."""
