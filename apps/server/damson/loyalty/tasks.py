from celery import shared_task
from celery.schedules import crontab

from damson.core.database import db
from damson.core.jobs import Schedule
from damson.loyalty import rewards


@shared_task
def expire_vouchers() -> None:
    rewards.expire_vouchers()
    db.session.commit()


SCHEDULE: Schedule = {"damson.loyalty.tasks.expire_vouchers": crontab(hour=0, minute=5)}
