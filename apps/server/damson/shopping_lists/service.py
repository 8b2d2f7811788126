"""Creates, reads, renames and deletes lists."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, selectinload

from damson.accounts.models import User
from damson.accounts.service import lock_user
from damson.core.clock import get_now
from damson.core.database import db
from damson.core.errors import NotFoundError
from damson.shopping_lists.access import lock_list_as_member, require_owner, select_list_ids
from damson.shopping_lists.events import record_list_change
from damson.shopping_lists.members import add_member
from damson.shopping_lists.models import DeletedList, ListMember, ShoppingList


def _select_lists(user_id: UUID) -> Select[ShoppingList]:
    """Lists and their items come from one statement, so `revision` describes exactly those items."""
    return (
        select(ShoppingList)
        .where(ShoppingList.id.in_(select_list_ids(user_id)))
        .options(
            joinedload(ShoppingList.items),
            selectinload(ShoppingList.members).joinedload(ListMember.user).load_only(User.first_name),
        )
        .order_by(ShoppingList.created_at, ShoppingList.id)
        .execution_options(populate_existing=True)
    )


def get_lists(user_id: UUID) -> Sequence[ShoppingList]:
    return db.session.scalars(_select_lists(user_id)).unique().all()


def get_list(list_id: UUID, user_id: UUID) -> ShoppingList:
    shopping_list = db.session.scalars(_select_lists(user_id).filter_by(id=list_id)).unique().one_or_none()
    if shopping_list is None:
        raise NotFoundError("list")
    return shopping_list


def create_list(list_id: UUID, owner_id: UUID, name: str) -> None:
    """Do nothing if `list_id` exists. Raise NotFoundError if it belongs to a deleted list."""
    lock_user(owner_id)
    now = get_now()
    inserted_id = db.session.scalar(
        insert(ShoppingList)
        .values(id=list_id, owner_id=owner_id, name=name, created_at=now, updated_at=now)
        .on_conflict_do_nothing()
        .returning(ShoppingList.id)
    )
    # Checked after the insert, which waits for a concurrent deletion of the same id.
    if db.session.get(DeletedList, list_id):
        raise NotFoundError("list")
    if inserted_id:
        add_member(list_id, owner_id, "owner")


def rename_list(list_id: UUID, user_id: UUID, name: str) -> None:
    shopping_list = lock_list_as_member(list_id, user_id)
    if shopping_list.name != name:
        shopping_list.name = name
        record_list_change(shopping_list)


def delete_list(list_id: UUID, user_id: UUID) -> None:
    """Do nothing if `user_id` has already deleted the list."""
    if db.session.scalar(select(DeletedList).filter_by(id=list_id, owner_id=user_id)):
        return
    shopping_list = lock_list_as_member(list_id, user_id)
    require_owner(shopping_list, user_id)
    record_list_change(shopping_list)
    db.session.delete(shopping_list)
    db.session.add(DeletedList(id=list_id, owner_id=user_id))


def announce_account_deletion(user_id: UUID) -> None:
    """Make the members of the shopper's lists fetch them again. Call it before deleting the account."""
    statement = (
        select(ShoppingList)
        .where(ShoppingList.id.in_(select_list_ids(user_id)))
        .order_by(ShoppingList.id)
        .with_for_update(key_share=True)
    )
    for shopping_list in db.session.scalars(statement).all():
        record_list_change(shopping_list)
