from damson.application import SCHEDULE
from damson.core.jobs import get_celery


def test_every_scheduled_name_is_a_registered_task(app):
    assert set(SCHEDULE) <= set(get_celery(app).tasks)
