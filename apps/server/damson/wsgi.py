"""Entry point of `gunicorn damson.wsgi:app` and `flask --app damson.wsgi`."""

import logging
import os

from gevent import monkey

from damson.core.realtime import refuse_sockets
from damson.production import create_production_app

app = create_production_app()

if os.environ.get("SERVER_SOFTWARE", "").startswith("gunicorn") and not monkey.is_module_patched("socket"):
    refuse_sockets(app)
    logging.getLogger(__name__).error(
        "WebSockets are disabled without gevent workers: use -c python:damson.gunicorn_config, no --preload"
    )
