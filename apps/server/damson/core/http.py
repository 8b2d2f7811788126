"""What every request and response has in common."""

import logging
import re
import secrets
import time

import orjson
from flask import Flask, Response, g, request
from flask.json.provider import JSONProvider
from werkzeug.exceptions import RequestEntityTooLarge

from damson.core.clock import get_now

logger = logging.getLogger("damson.access")

MAX_BODY_BYTES = 1024 * 1024
REQUEST_ID_PATTERN = re.compile(r"[0-9a-fA-F-]{16,64}")


class OrjsonProvider(JSONProvider):
    """orjson is fast, and refuses NaN, lone surrogates and nesting deeper than 1,024 levels."""

    def dumps(self, obj: object, **_options: object) -> str:
        return orjson.dumps(obj, option=orjson.OPT_UTC_Z).decode()

    def loads(self, s: str | bytes, **_options: object) -> object:
        return orjson.loads(s)


def start_request() -> None:
    forwarded_id = request.headers.get("X-Request-Id", "")
    g.request_id = forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else secrets.token_hex(16)
    g.start_time = time.perf_counter()


def read_body() -> None:
    """Read the body before authentication, so that a slow upload holds no database connection."""
    if request.method != "GET" and len(request.get_data()) > MAX_BODY_BYTES:
        raise RequestEntityTooLarge


def finish_request(response: Response) -> Response:
    response.headers.add("Server-Time", str(int(get_now().timestamp() * 1000)))
    response.headers.add("X-Request-Id", g.request_id)
    response.headers.add("X-Content-Type-Options", "nosniff")
    response.headers.setdefault("Cache-Control", "no-store")
    fields = {
        "method": request.method,
        # The route template, because a path can hold an invite code.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response


def init_http(app: Flask) -> None:
    app.json = OrjsonProvider(app)
    # Werkzeug truncates a chunked body at this length without an error. The extra byte reveals that.
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1
    app.before_request(start_request)
    app.before_request(read_body)
    app.after_request(finish_request)
