"""Revisions, and the events of /lists/:id/stream. Call these functions while holding the list's lock."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from damson.accounts.streams import publish_after_commit
from damson.core.clock import get_now
from damson.shopping_lists.models import ListMember, ShoppingList

NAMESPACE_TEMPLATE = "/lists/{list_id}/stream"


def advance_revision(shopping_list: ShoppingList) -> int:
    shopping_list.revision += 1
    shopping_list.updated_at = get_now()
    return shopping_list.revision


def record_list_change(shopping_list: ShoppingList) -> None:
    """Tell the current members to fetch the list again."""
    advance_revision(shopping_list)
    publish_to_members(shopping_list.id, "list")


def publish_to_members(list_id: UUID, event: str, payload: Mapping[str, object] | None = None) -> None:
    member_ids = select(ListMember.user_id).filter_by(list_id=list_id)
    publish_after_commit(member_ids, NAMESPACE_TEMPLATE.format(list_id=list_id), event, payload)
