from celery import shared_task
from celery.schedules import crontab

from damson.core.database import db
from damson.core.jobs import Schedule
from damson.privacy import retention


@shared_task
def delete_expired_rows() -> None:
    retention.delete_expired_credentials()
    db.session.commit()
    retention.delete_old_notifications()
    db.session.commit()


SCHEDULE: Schedule = {"damson.privacy.tasks.delete_expired_rows": crontab(minute=30, hour=3)}
