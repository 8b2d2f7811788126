"""Revisions, and the events of /lists/:id/stream. Call these functions while holding the list's lock."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam

from damson.accounts.models import Session
from damson.accounts.streams import SELECT_LIVE_SESSION_IDS, publish_after_commit
from damson.core.clock import get_now
from damson.core.database import db
from damson.shopping_lists.models import ListMember, ShoppingList

NAMESPACE_TEMPLATE = "/lists/{list_id}/stream"

SELECT_MEMBER_SESSION_IDS = SELECT_LIVE_SESSION_IDS.where(
    Session.user_id == ListMember.user_id, ListMember.list_id == bindparam("list_id")
)


def advance_revision(shopping_list: ShoppingList) -> int:
    shopping_list.revision += 1
    shopping_list.updated_at = get_now()
    return shopping_list.revision


def record_list_change(shopping_list: ShoppingList) -> None:
    """Tell the current members to fetch the list again."""
    advance_revision(shopping_list)
    publish_to_members(shopping_list.id, "list")


def publish_to_members(list_id: UUID, event: str, payload: Mapping[str, object] | None = None) -> None:
    session_ids = db.session.scalars(SELECT_MEMBER_SESSION_IDS, {"list_id": list_id, "now": get_now()})
    publish_after_commit(session_ids, NAMESPACE_TEMPLATE.format(list_id=list_id), event, payload)
