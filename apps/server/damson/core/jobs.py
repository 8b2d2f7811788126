from collections.abc import Mapping
from datetime import timedelta
from typing import cast

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app

from damson.core.database import run_after_commit
from damson.core.settings import Settings

# Maps a task's name to its interval, or to a crontab in RETAILER_TIMEZONE.
Schedule = Mapping[str, timedelta | crontab]


def init_jobs(app: Flask, settings: Settings, broker_url: str, schedule: Schedule) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in the stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("damson", task_cls=AppContextTask, broker=broker_url)
    celery.conf.update(
        timezone=settings.retailer_timezone.key,
        beat_schedule={name: {"task": name, "schedule": interval} for name, interval in schedule.items()},
        task_ignore_result=True,
        task_acks_late=True,
        # A request does not wait for an unreachable broker. Periodic jobs pick up what was not enqueued.
        task_publish_retry=False,
        broker_transport_options={
            "socket_connect_timeout": 1,
            "socket_timeout": 5,
            "max_retries": 0,
            # With the emulation, a worker that holds a delayed job exits when it loses Redis.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def get_celery(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])


def enqueue_after_commit(task_name: str, *args: str) -> None:
    task = get_celery(current_app).tasks[task_name]
    run_after_commit(lambda: task.delay(*args))
