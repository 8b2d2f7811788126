"""Who may read and write a list. A list of other shoppers is indistinguishable from a missing one."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select

from damson.core.database import db
from damson.core.errors import ApiError, NotFoundError
from damson.shopping_lists.models import ListMember, ShoppingList

SELECT_MEMBER_ROLE = select(ListMember.role).filter_by(
    list_id=bindparam("list_id"), user_id=bindparam("user_id")
)


def select_list_ids(user_id: UUID) -> Select[UUID]:
    return select(ListMember.list_id).filter_by(user_id=user_id)


def is_member(list_id: UUID, user_id: UUID) -> bool:
    return bool(db.session.scalar(SELECT_MEMBER_ROLE, {"list_id": list_id, "user_id": user_id}))


def require_member(list_id: UUID, user_id: UUID) -> None:
    if not is_member(list_id, user_id):
        raise NotFoundError("list")


def require_owner(shopping_list: ShoppingList, user_id: UUID) -> None:
    if shopping_list.owner_id != user_id:
        raise ApiError(403, "not_list_owner", "only the owner of the list may do this")


def lock_list(list_id: UUID) -> ShoppingList | None:
    """Serialise the writes to a list until the transaction ends. Lock a user, if at all, before a list."""
    return db.session.get(ShoppingList, list_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_list_as_member(list_id: UUID, user_id: UUID) -> ShoppingList:
    shopping_list = lock_list(list_id)
    # A separate statement sees a removal that committed while this transaction waited for the lock.
    if shopping_list is None or not is_member(list_id, user_id):
        raise NotFoundError("list")
    return shopping_list
