"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from damson.core.database import db
from damson.core.errors import ValidationFailedError
from damson.core.schemas import Schema, Text

PAGE_SIZE = 30

ItemT = TypeVar("ItemT")


class PageQuery(Schema):
    cursor: Text | None = Field(default=None, max_length=200, description="`nextCursor` of the previous page")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(f"{timestamp.isoformat()} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(timestamp), UUID(row_id)
    except ValueError as error:
        raise ValidationFailedError({"field": "cursor", "message": "Not a nextCursor value"}) from error


def fetch_page(
    statement: Select[ItemT],
    timestamp_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> Page[ItemT]:
    """Return the page after `cursor`. `statement` selects one model, which has both columns."""
    if cursor:
        statement = statement.where(tuple_(timestamp_column, id_column) < decode_cursor(cursor))
    statement = statement.order_by(timestamp_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    items = db.session.scalars(statement).all()
    if len(items) <= PAGE_SIZE:
        return Page(items, None)
    last_item = items[PAGE_SIZE - 1]
    next_cursor = encode_cursor(getattr(last_item, timestamp_column.key), getattr(last_item, id_column.key))
    return Page(items[:PAGE_SIZE], next_cursor)
