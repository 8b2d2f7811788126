"""Outside the checkout, load this with `gunicorn -c python:damson.gunicorn_config`."""

import os

worker_class = "gevent"
# At most 8 by default, so that the connection pools fit PostgreSQL's default of 100 connections.
workers = int(os.environ.get("WEB_CONCURRENCY") or min(os.cpu_count() or 1, 8))
# An open WebSocket counts as one connection.
worker_connections = 5000
# Longer than the usual 60 s idle timeout of a proxy, so that the proxy is the side that closes.
keepalive = 75
graceful_timeout = 10
