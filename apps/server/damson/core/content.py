"""What the tables that staff edit in SQL have in common: column types, constraints and a cache."""

from collections.abc import Callable
from datetime import date
from decimal import Decimal
from functools import lru_cache
from threading import Lock
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Numeric, Text, select, true
from sqlalchemy.orm import Mapped, mapped_column

from damson.core.database import Base, execute_plain

Euros = Annotated[Decimal, mapped_column(Numeric(8, 2))]
TextArray = Annotated[list[str], mapped_column(ARRAY(Text), server_default="{}")]

ValueT = TypeVar("ValueT")


def require_not_blank(column: str) -> CheckConstraint:
    return CheckConstraint(f"btrim({column}) <> ''", name=f"{column}_not_blank")


def require_positive(column: str) -> CheckConstraint:
    """For a `numeric` column, in which NaN compares greater than every number."""
    return CheckConstraint(f"{column} > 0 AND {column} <> 'NaN'", name=f"{column}_positive")


def require_non_negative(column: str) -> CheckConstraint:
    return CheckConstraint(f"{column} >= 0 AND {column} <> 'NaN'", name=f"{column}_not_negative")


def require_calendar_date(column: str) -> CheckConstraint:
    """PostgreSQL also stores infinity and years that Python's `date` cannot hold."""
    return CheckConstraint(f"{column} BETWEEN '0001-01-01' AND '9999-12-31'", name=f"{column}_is_date")


def require_validity_period() -> tuple[CheckConstraint, ...]:
    return (
        require_calendar_date("valid_from"),
        require_calendar_date("valid_to"),
        CheckConstraint("valid_from <= valid_to", name="valid_from_not_after_valid_to"),
    )


def require_flat_array(column: str) -> CheckConstraint:
    """`array_position` also refuses an array of several dimensions, by raising an error."""
    return CheckConstraint(f"array_position({column}, NULL) IS NULL", name=f"{column}_without_null")


class ContentVersion(Base):
    """One row, whose `version` a trigger replaces on every write to a table whose content is cached.

    It is random rather than a counter, so that no value recurs after a backup is restored.
    """

    __tablename__ = "content_versions"
    __table_args__ = (CheckConstraint("is_singleton", name="singleton"),)

    is_singleton: Mapped[bool] = mapped_column(primary_key=True, server_default=true())
    version: Mapped[UUID]


SELECT_CONTENT_VERSION = select(ContentVersion.version)


def get_content_version() -> UUID | None:
    """Return None until the first content is written."""
    return execute_plain(SELECT_CONTENT_VERSION).scalar()


class ContentCache(Generic[ValueT]):
    """Keeps the results of `load(date)` in this process, by content version and date.

    The caller reads the version before `load` reads the content, so an entry is never older than its key.
    """

    def __init__(self, load: Callable[[date], ValueT], max_entries: int) -> None:
        # Two versions, because requests that started before an edit still ask for the previous one.
        self._get_loader = lru_cache(2)(lambda _version: lru_cache(max_entries)(load))
        # Concurrent requests after an edit wait for one load instead of each running their own.
        self._lock = Lock()

    def get(self, version: UUID | None, on_date: date) -> ValueT:
        with self._lock:
            return self._get_loader(version)(on_date)
