"""A shopper's inbox and push tokens."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from damson.core.database import db
from damson.core.pagination import Page, fetch_page
from damson.notifications.models import Notification, PushToken


def get_inbox_page(user_id: UUID, cursor: str | None) -> Page[Notification]:
    statement = select(Notification).filter_by(user_id=user_id)
    return fetch_page(statement, Notification.created_at, Notification.id, cursor)


def count_unread(user_id: UUID) -> int:
    statement = select(func.count()).where(Notification.user_id == user_id, ~Notification.is_read)
    return db.session.execute(statement).scalar_one()


def mark_read(user_id: UUID, notification_ids: Sequence[UUID]) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.id.in_(notification_ids))
        .values(is_read=True, due_at=None)
    )


def remove_push_token(session_id: UUID) -> None:
    db.session.execute(delete(PushToken).filter_by(session_id=session_id))


def register_push_token(session_id: UUID, token: str, platform: str) -> None:
    """Replace the session's token. A token that another session holds moves to this one."""
    remove_push_token(session_id)
    values = {"session_id": session_id, "platform": platform}
    db.session.execute(
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
