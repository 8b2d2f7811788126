"""The two delivery routes: the retailer's relay, and a phone that claims its notifications."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select, tuple_, update

from damson.accounts.models import Session, User
from damson.core.adapters import DeliveryError, PushRelay, get_adapters
from damson.core.clock import get_now
from damson.core.database import db
from damson.notifications.models import Notification, PushToken

logger = logging.getLogger(__name__)

BATCH_SIZE = 64
CONCURRENT_REQUESTS = 16
RETRY_DELAY = timedelta(seconds=20)

QueuePosition = tuple[datetime | None, UUID]


@dataclass(frozen=True)
class BatchResult:
    delivered_count: int
    last_position: QueuePosition | None


def build_deliverable_filter() -> ColumnElement[bool]:
    """Consent is checked again here, because it can be withdrawn after a notification is written."""
    return and_(
        Notification.due_at.is_not(None),
        Notification.expires_at > get_now(),
        select(User.id).where(User.id == Notification.user_id, User.notify_consent).exists(),
    )


def select_live_tokens() -> Select[UUID, str, str]:
    return (
        select(Session.user_id, PushToken.token, PushToken.platform)
        .join_from(PushToken, Session)
        .where(Session.expires_at > get_now())
    )


def build_push_token_filter() -> ColumnElement[bool]:
    return select_live_tokens().where(Session.user_id == Notification.user_id).exists()


def claim_notifications(user_id: UUID) -> list[Notification]:
    """Mark as delivered, and return, the notifications that the relay will not deliver."""
    statement = update(Notification).where(Notification.user_id == user_id, build_deliverable_filter())
    if get_adapters().push_relay:
        statement = statement.where(~build_push_token_filter())
    claimed = db.session.scalars(statement.values(due_at=None).returning(Notification))
    return sorted(claimed, key=lambda notification: notification.created_at)


def lock_due_notifications(after: QueuePosition | None) -> Sequence[Notification]:
    statement = select(Notification).where(
        Notification.due_at <= get_now(), build_deliverable_filter(), build_push_token_filter()
    )
    if after:
        statement = statement.where(tuple_(Notification.due_at, Notification.id) > after)
    statement = statement.order_by(Notification.due_at, Notification.id).limit(BATCH_SIZE)
    return db.session.scalars(statement.with_for_update(skip_locked=True, of=Notification)).all()


def load_tokens_by_user(user_ids: set[UUID]) -> dict[UUID, list[dict[str, str]]]:
    tokens_by_user = defaultdict(list)
    for user_id, token, platform in db.session.execute(
        select_live_tokens().where(Session.user_id.in_(user_ids))
    ):
        tokens_by_user[user_id].append({"token": token, "platform": platform})
    return tokens_by_user


def post_notification(relay: PushRelay, notification: Notification, tokens: list[dict[str, str]]) -> bool:
    notification_id = str(notification.id)
    payload = {
        "idempotencyKey": notification_id,
        "tokens": tokens,
        "title": notification.title,
        "body": notification.body,
        "data": {"id": notification_id, "kind": notification.kind, "path": notification.path},
        "expiresAt": notification.expires_at.isoformat(),
    }
    try:
        relay.send_notification(notification_id, payload)
    except DeliveryError as error:
        logger.warning("notification %s not delivered: %s", notification_id, error)
        return False
    return True


def relay_batch(relay: PushRelay, after: QueuePosition | None) -> BatchResult:
    """Post the next due notifications after `after`. One that fails moves to the end of the queue."""
    notifications = lock_due_notifications(after)
    if not notifications:
        return BatchResult(0, after)
    last_position = (notifications[-1].due_at, notifications[-1].id)
    tokens_by_user = load_tokens_by_user({notification.user_id for notification in notifications})
    with ThreadPoolExecutor(CONCURRENT_REQUESTS) as executor:
        outcomes = list(
            executor.map(
                lambda item: post_notification(relay, item, tokens_by_user[item.user_id]), notifications
            )
        )
    for notification, is_delivered in zip(notifications, outcomes, strict=True):
        notification.due_at = None if is_delivered else get_now() + RETRY_DELAY
    return BatchResult(sum(outcomes), last_position)
