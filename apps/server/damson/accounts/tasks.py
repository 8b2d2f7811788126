from datetime import timedelta
from uuid import UUID

from celery import shared_task

from damson.accounts import codes
from damson.core.adapters import DeliveryError
from damson.core.database import db
from damson.core.jobs import Schedule, enqueue_after_commit


@shared_task(autoretry_for=(DeliveryError,), max_retries=3, retry_backoff=2)
def send_sign_in_code(code_id: str) -> None:
    codes.send_code_email(UUID(code_id))
    db.session.commit()


@shared_task
def enqueue_unsent_codes() -> None:
    """Pick up the codes whose job never reached the broker or has exhausted its retries."""
    for code_id in codes.list_unsent_code_ids():
        enqueue_after_commit(send_sign_in_code.name, str(code_id))
    db.session.commit()


SCHEDULE: Schedule = {"damson.accounts.tasks.enqueue_unsent_codes": timedelta(seconds=20)}
