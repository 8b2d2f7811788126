"""Per-field last-write-wins merge of list item edits.

Each field keeps the maximum of a total order over (timestamp, value), so the result is independent
of the order in which edits arrive and of how often one is repeated.
"""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

ItemField = Literal["text", "quantity", "ticked", "deleted"]
SourceType = Literal["manual", "offer", "recipe"]

# The timestamp of a field that an edit carries but does not change. Such a value only fills in
# for an item whose creation has not arrived yet.
UNCHANGED_AT = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class ItemEdit:
    """A client's copy of an item. `changed_fields` is None when the client did not name any."""

    text: str
    quantity: str | None
    ticked: bool
    deleted: bool
    source_type: SourceType
    source_id: UUID | None
    updated_at: datetime
    changed_fields: Collection[ItemField] | None
    author_id: UUID


@dataclass(frozen=True)
class ItemState:
    text: str
    text_updated_at: datetime
    quantity: str | None
    quantity_updated_at: datetime
    ticked: bool
    ticked_by: UUID | None
    ticked_updated_at: datetime
    deleted: bool
    deleted_updated_at: datetime
    source_type: SourceType
    source_id: UUID | None
    created_at: datetime
    updated_by: UUID | None
    updated_at: datetime


def apply_edit(current: ItemState | None, edit: ItemEdit, now: datetime) -> ItemState:
    """Return `current` merged with `edit`. An `edit.updated_at` after `now` counts as `now`."""
    edited_at = min(max(edit.updated_at, UNCHANGED_AT), now).astimezone(UTC)
    incoming = _convert_to_state(edit, edited_at)
    return incoming if current is None else _merge_states(current, incoming)


def _get_changed_fields(edit: ItemEdit) -> Collection[ItemField]:
    if edit.changed_fields is not None:
        return edit.changed_fields
    # An edit without changed_fields may delete an item, but never restores a tombstone.
    return ("text", "quantity", "ticked", "deleted") if edit.deleted else ("text", "quantity", "ticked")


def _convert_to_state(edit: ItemEdit, edited_at: datetime) -> ItemState:
    changed_fields = _get_changed_fields(edit)

    def get_timestamp(field: ItemField) -> datetime:
        return edited_at if field in changed_fields else UNCHANGED_AT

    return ItemState(
        text=edit.text,
        text_updated_at=get_timestamp("text"),
        quantity=edit.quantity,
        quantity_updated_at=get_timestamp("quantity"),
        ticked=edit.ticked,
        ticked_by=edit.author_id if edit.ticked and "ticked" in changed_fields else None,
        ticked_updated_at=get_timestamp("ticked"),
        deleted=edit.deleted and "deleted" in changed_fields,
        deleted_updated_at=get_timestamp("deleted"),
        source_type=edit.source_type,
        source_id=edit.source_id,
        created_at=edited_at,
        updated_by=edit.author_id,
        updated_at=edited_at,
    )


def _merge_states(*states: ItemState) -> ItemState:
    # repr() makes optional values comparable. Which value wins a tie is arbitrary but fixed.
    text = max(states, key=lambda state: (state.text_updated_at, state.text))
    quantity = max(states, key=lambda state: (state.quantity_updated_at, repr(state.quantity)))
    tick = max(states, key=lambda state: (state.ticked_updated_at, state.ticked, repr(state.ticked_by)))
    deletion = max(states, key=lambda state: (state.deleted_updated_at, state.deleted))
    earliest = min(states, key=lambda state: (state.created_at, state.source_type, repr(state.source_id)))
    latest = max(states, key=lambda state: (state.updated_at, repr(state.updated_by)))
    return ItemState(
        text=text.text,
        text_updated_at=text.text_updated_at,
        quantity=quantity.quantity,
        quantity_updated_at=quantity.quantity_updated_at,
        ticked=tick.ticked,
        ticked_by=tick.ticked_by,
        ticked_updated_at=tick.ticked_updated_at,
        deleted=deletion.deleted,
        deleted_updated_at=deletion.deleted_updated_at,
        source_type=earliest.source_type,
        source_id=earliest.source_id,
        created_at=earliest.created_at,
        updated_by=latest.updated_by,
        updated_at=latest.updated_at,
    )
