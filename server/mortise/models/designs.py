from sqlalchemy.orm import Mapped, mapped_column

from mortise.models.reviews import ReviewableRecord, create_review_constraints


class Design(ReviewableRecord):
    __tablename__ = "design"
    __table_args__ = create_review_constraints("design")

    title: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    files: Mapped[list[str]] = mapped_column(default_factory=list)
