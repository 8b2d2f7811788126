from dataclasses import asdict, fields
from uuid import UUID

from sqlalchemy import func, select

from damson.core.clock import get_now
from damson.core.database import db
from damson.core.errors import ApiError
from damson.shopping_lists.access import lock_list_as_member
from damson.shopping_lists.events import advance_revision
from damson.shopping_lists.merge import ItemEdit, ItemState, apply_edit
from damson.shopping_lists.models import ListItem
from damson.shopping_lists.rules import MAX_ITEMS_PER_LIST


def edit_item(list_id: UUID, item_id: UUID, edit: ItemEdit) -> ListItem:
    """Merge `edit` into the item, creating it if needed. An edit without effect writes nothing."""
    shopping_list = lock_list_as_member(list_id, edit.author_id)
    item = db.session.get(ListItem, (list_id, item_id))
    current_state = _read_state(item) if item else None
    merged_state = apply_edit(current_state, edit, get_now())
    if item and merged_state == current_state:
        return item

    if not merged_state.deleted and (item is None or item.deleted):
        _require_item_capacity(list_id)
    item = item or ListItem(list_id=list_id, id=item_id)
    for name, value in asdict(merged_state).items():
        setattr(item, name, value)
    item.revision = advance_revision(shopping_list)
    db.session.add(item)
    return item


def _read_state(item: ListItem) -> ItemState:
    return ItemState(**{field.name: getattr(item, field.name) for field in fields(ItemState)})


def _require_item_capacity(list_id: UUID) -> None:
    statement = select(func.count()).where(ListItem.list_id == list_id, ~ListItem.deleted)
    if db.session.execute(statement).scalar_one() >= MAX_ITEMS_PER_LIST:
        raise ApiError(409, "list_full", f"a list holds at most {MAX_ITEMS_PER_LIST} items")
