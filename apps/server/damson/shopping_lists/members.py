"""Invites, joining and leaving."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select

from damson.accounts.service import lock_user
from damson.core.clock import get_now
from damson.core.database import db
from damson.core.errors import ApiError, NotFoundError
from damson.shopping_lists.access import is_member, lock_list, lock_list_as_member, require_owner
from damson.shopping_lists.events import record_list_change
from damson.shopping_lists.models import ListInvite, ListMember, MemberRole
from damson.shopping_lists.rules import (
    INVITE_LIFETIME,
    MAX_LISTS_PER_SHOPPER,
    MAX_MEMBERS_PER_LIST,
    generate_invite_code,
    parse_invite_code,
)


class InviteInvalidError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "invite_invalid", "the invite code is unknown, used or expired")


def create_invite(list_id: UUID, user_id: UUID) -> ListInvite:
    require_owner(lock_list_as_member(list_id, user_id), user_id)
    now = get_now()
    db.session.execute(delete(ListInvite).where(ListInvite.list_id == list_id, ListInvite.expires_at <= now))
    invite = ListInvite(code=generate_invite_code(), list_id=list_id, expires_at=now + INVITE_LIFETIME)
    db.session.add(invite)
    return invite


def join_list(typed_code: str, user_id: UUID) -> UUID:
    """Return the list's id. The code stays valid if the join fails or the shopper is a member already."""
    lock_user(user_id)
    list_id = _get_valid_invite(typed_code).list_id
    shopping_list = lock_list(list_id)
    if shopping_list is None:
        raise InviteInvalidError
    # Read again under the lock, because a concurrent join may have consumed the invite.
    invite = _get_valid_invite(typed_code)
    if not is_member(list_id, user_id):
        db.session.delete(invite)
        add_member(list_id, user_id, "member")
        record_list_change(shopping_list)
    return list_id


def add_member(list_id: UUID, user_id: UUID, role: MemberRole) -> None:
    """The caller holds the locks of the user and of the list, which make both limits exact."""
    if _count_memberships(ListMember.list_id == list_id) >= MAX_MEMBERS_PER_LIST:
        raise ApiError(409, "member_limit_reached", f"a list has at most {MAX_MEMBERS_PER_LIST} members")
    if _count_memberships(ListMember.user_id == user_id) >= MAX_LISTS_PER_SHOPPER:
        raise ApiError(409, "list_limit_reached", f"a shopper has at most {MAX_LISTS_PER_SHOPPER} lists")
    db.session.add(ListMember(list_id=list_id, user_id=user_id, role=role, joined_at=get_now()))


def remove_member(list_id: UUID, member_id: UUID, acting_user_id: UUID) -> None:
    shopping_list = lock_list_as_member(list_id, acting_user_id)
    if member_id != acting_user_id:
        require_owner(shopping_list, acting_user_id)
    if member_id == shopping_list.owner_id:
        raise ApiError(409, "owner_cannot_leave", "the owner cannot leave the list, only delete it")
    member = db.session.get(ListMember, (list_id, member_id))
    if member is None:
        raise NotFoundError("member")
    # Recorded before the removal, so that the removed member's phone learns of it too.
    record_list_change(shopping_list)
    db.session.delete(member)


def _get_valid_invite(typed_code: str) -> ListInvite:
    invite = db.session.scalar(
        select(ListInvite).where(
            ListInvite.code == parse_invite_code(typed_code), ListInvite.expires_at > get_now()
        )
    )
    if invite is None:
        raise InviteInvalidError
    return invite


def _count_memberships(condition: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).select_from(ListMember).where(condition)).scalar_one()
