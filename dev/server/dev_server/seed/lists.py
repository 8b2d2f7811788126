"""Seeds the shopping lists of the test logins."""

from collections.abc import Collection, Mapping
from datetime import timedelta
from uuid import UUID, uuid4

from damson.core.clock import get_now
from damson.recipes.models import Recipe
from damson.shopping_lists.items import edit_item
from damson.shopping_lists.members import add_member
from damson.shopping_lists.merge import ItemEdit
from damson.shopping_lists.service import create_list
from dev_server.seed.clock import build_past_time, use_fixed_time
from dev_server.seed.files import Entry, derive_id, read_entries


class ItemEntry(Entry):
    text: str
    quantity: str | None = None
    recipe: str | None = None
    ticked_by: str | None = None


class ListEntry(Entry):
    name: str
    owner: str
    days_ago: int
    members: tuple[str, ...] = ()
    items: list[ItemEntry]


def seed_lists(owner_names: Collection[str], user_ids: Mapping[str, UUID]) -> None:
    """Create the lists that belong to `owner_names`. `user_ids` is keyed by first name."""
    for entry in read_entries("shoppers", "lists", ListEntry):
        if entry.owner in owner_names:
            with use_fixed_time(build_past_time(entry.days_ago)):
                write_list(entry, user_ids)


def write_list(entry: ListEntry, user_ids: Mapping[str, UUID]) -> None:
    list_id = uuid4()
    create_list(list_id, user_ids[entry.owner], entry.name)
    for name in entry.members:
        add_member(list_id, user_ids[name], "member")
    for index, item in enumerate(entry.items):
        edit = ItemEdit(
            text=item.text,
            quantity=item.quantity,
            ticked=item.ticked_by is not None,
            deleted=False,
            source_type="recipe" if item.recipe else "manual",
            source_id=derive_id(Recipe, item.recipe) if item.recipe else None,
            # Items are listed in the order of their first edit.
            updated_at=get_now() - timedelta(minutes=len(entry.items) - index),
            changed_fields=None,
            author_id=user_ids[item.ticked_by or entry.owner],
        )
        edit_item(list_id, uuid4(), edit)
