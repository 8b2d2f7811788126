"""JSON logs that hold no token, code or address."""

import logging
import re
import traceback
from datetime import UTC, datetime

import orjson
import psycopg
from flask import g, has_app_context

# Redacted from the messages of libraries: e-mail addresses and URL credentials, JWTs, card codes,
# and the client address and request line that gunicorn reports for invalid HTTP.
SENSITIVE_PATTERN = re.compile(r"[^\s'\"<(/]+@[^\s'\">),]+|eyJ[\w.-]+|MKG1:\w+|\bip=.*")


def describe_exception(error: BaseException) -> dict[str, object]:
    """Describe `error` without its message, which can quote SQL parameters or request fields."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description.update(sqlstate=error.sqlstate, constraint=error.diag.constraint_name)
    if error.__cause__:
        description["cause"] = describe_exception(error.__cause__)
    return description


def build_message(record: logging.LogRecord, error: BaseException | None) -> str:
    """Interpolate the arguments of `record`, except where one may be the text of `error`."""
    if error is None:
        return record.getMessage()
    # Celery's report of a failed task names its arguments, and `exc` is the exception's text.
    if isinstance(record.args, dict) and "exc" in record.args:
        return str(record.msg) % (record.args | {"exc": type(error).__name__})
    return str(record.msg)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": SENSITIVE_PATTERN.sub("[redacted]", build_message(record, error)),
            "request_id": g.get("request_id") if has_app_context() else None,
            **getattr(record, "fields", {}),
        }
        if error:
            entry["exception"] = describe_exception(error)
        return orjson.dumps(entry).decode()


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.handlers.clear()
    gunicorn_logger.propagate = True
    # Flask-Limiter logs client addresses, and httpx logs the relay's URL, which can hold a credential.
    for logger_name in ("flask-limiter", "httpx"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
