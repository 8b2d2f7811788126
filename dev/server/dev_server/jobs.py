"""Runs Celery jobs inside the development server's process."""

import gevent
from celery.beat import Scheduler
from flask import Flask

from damson.core.jobs import get_celery


def run_scheduler(scheduler: Scheduler) -> None:
    while True:
        gevent.sleep(scheduler.tick())


def start_jobs(app: Flask) -> None:
    """Run each enqueued job at once, and each periodic job now and then on its schedule."""
    celery = get_celery(app)
    celery.conf.task_always_eager = True
    for task_name in celery.conf.beat_schedule:
        celery.tasks[task_name].delay()
    gevent.spawn(run_scheduler, Scheduler(celery))
