"""Entry point of `celery -A damson.worker worker` and `celery -A damson.worker beat`."""

from damson.core.jobs import get_celery
from damson.production import create_production_app

app = get_celery(create_production_app())
