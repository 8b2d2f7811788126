"""Deletes expired credentials and old notifications."""

from datetime import timedelta

from sqlalchemy import delete, select, union_all, update

from damson.accounts.models import CustomerToken, Session, SignInCode, SignInEvent
from damson.core.clock import get_now, get_today
from damson.core.database import db
from damson.coupons.models import Coupon
from damson.loyalty.models import Campaign
from damson.notifications.models import Notification, NotifiedSubject
from damson.shopping_lists.models import ListInvite

# A day more than a till may report late.
REPLACED_TOKEN_RETENTION = timedelta(days=8)
NOTIFICATION_RETENTION = timedelta(days=90)


def delete_expired_credentials() -> None:
    now = get_now()
    for model in (SignInCode, SignInEvent, Session, ListInvite):
        db.session.execute(delete(model).where(model.expires_at <= now))
    db.session.execute(
        delete(CustomerToken).where(CustomerToken.replaced_at < now - REPLACED_TOKEN_RETENTION)
    )


def delete_old_notifications() -> None:
    now = get_now()
    oldest_day = get_today() - NOTIFICATION_RETENTION
    recent_subject_ids = union_all(
        select(Campaign.id).where(Campaign.valid_to >= oldest_day),
        select(Coupon.id).where(Coupon.valid_to >= oldest_day),
    )
    statements = (
        delete(Notification).where(Notification.created_at < now - NOTIFICATION_RETENTION),
        delete(NotifiedSubject).where(NotifiedSubject.subject_id.not_in(recent_subject_ids)),
        # Keeps the index of undelivered notifications small.
        update(Notification)
        .where(Notification.due_at.is_not(None), Notification.expires_at <= now)
        .values(due_at=None),
    )
    for statement in statements:
        # Synchronising would return every affected key to this process.
        db.session.execute(statement, execution_options={"synchronize_session": False})
