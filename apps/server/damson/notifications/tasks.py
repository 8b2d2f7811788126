import time
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy.exc import DBAPIError

from damson.core.adapters import get_adapters
from damson.core.database import db
from damson.core.jobs import Schedule
from damson.notifications.creation import create_notification_batch
from damson.notifications.delivery import relay_batch

RELAY_INTERVAL = timedelta(seconds=30)


# A shopper who is deleted during a batch fails it with a foreign key violation.
@shared_task(autoretry_for=(DBAPIError,), max_retries=5, retry_backoff=True)
def create_notifications() -> None:
    last_user_id: UUID | None = UUID(int=0)
    while last_user_id:
        last_user_id = create_notification_batch(last_user_id)
        db.session.commit()


@shared_task
def relay_notifications() -> None:
    """Post due notifications until none is left or a whole batch fails. The next run retries failures."""
    relay = get_adapters().push_relay
    if relay is None:
        return
    # Ending when the next run starts keeps the other worker processes free for sign-in mail.
    deadline = time.monotonic() + RELAY_INTERVAL.total_seconds()
    position = None
    while time.monotonic() < deadline:
        result = relay_batch(relay, position)
        db.session.commit()
        if result.delivered_count == 0:
            return
        position = result.last_position


SCHEDULE: Schedule = {
    # Only in the daytime, so that no phone rings when a campaign starts at midnight.
    "damson.notifications.tasks.create_notifications": crontab(minute=0, hour="9-19"),
    "damson.notifications.tasks.relay_notifications": RELAY_INTERVAL,
}
