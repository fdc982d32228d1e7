"""Base classes and column types of the models."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar, dataclass_transform
from uuid import UUID, uuid4

import msgspec
from sqlalchemy import DateTime, Dialect, Enum, ForeignKey, MetaData, Numeric, Text, TypeDecorator
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedAsDataclass, mapped_column, relationship

from mortise.core.clock import get_current_time

Money = Annotated[Decimal, mapped_column(Numeric(16, 2))]
Rate = Annotated[Decimal, mapped_column(Numeric(5, 4))]


# mypy does not inherit `kw_only=True` from the class arguments.
@dataclass_transform(
    kw_only_default=True, eq_default=False, field_specifiers=(mapped_column, relationship)
)
class Base(MappedAsDataclass, DeclarativeBase, kw_only=True, eq=False, repr=False):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        list[str]: ARRAY(Text()),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        init=False, default_factory=get_current_time, onupdate=get_current_time
    )


class CompanyRecord(Record):
    """A record of one company. `company_scope` filters its queries and sets `company_id`."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("company.id", ondelete="CASCADE"), default=None, sort_order=-1
    )


class TypedJson(TypeDecorator[Any]):
    """A JSONB column that holds `value_type`, such as `list[Room]` of frozen dataclasses.

    Assign a new value to change it: mutation in place is not detected.
    """

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__(none_as_null=True)
        self.value_type = value_type

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return msgspec.to_builtins(value)

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else msgspec.convert(value, self.value_type)
