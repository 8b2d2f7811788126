"""Outside the checkout, load this with `gunicorn -c python:damson.gunicorn_config`."""

import os

worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# An open WebSocket counts as one connection.
worker_connections = 5000
# Longer than the usual 60 s idle timeout of a proxy, so that the proxy is the side that closes.
keepalive = 75
graceful_timeout = 10
