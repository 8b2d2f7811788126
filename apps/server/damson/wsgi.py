"""Entry point of `gunicorn damson.wsgi:app` and `flask --app damson.wsgi`."""

from damson.production import create_production_app

app = create_production_app()
