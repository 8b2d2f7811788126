"""gunicorn reads this file from the working directory. The values ship in the package."""

from damson.gunicorn_config import graceful_timeout, keepalive, worker_class, worker_connections, workers

__all__ = ["graceful_timeout", "keepalive", "worker_class", "worker_connections", "workers"]
