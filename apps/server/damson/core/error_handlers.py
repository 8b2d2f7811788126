"""Turns every failure into the API's JSON error."""

import logging
import time
from itertools import islice
from typing import cast

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from flask_limiter import RateLimitExceeded
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from damson.core.errors import (
    ApiError,
    FieldError,
    NotFoundError,
    RateLimitedError,
    UnauthorizedError,
    ValidationFailedError,
)
from damson.core.http import MAX_BODY_BYTES
from damson.core.rate_limits import limiter

logger = logging.getLogger(__name__)

MAX_FIELD_ERRORS = 50
HTTP_ERRORS = {
    400: ("malformed_request", "the request is not well-formed HTTP with a UTF-8 JSON body"),
    404: ("not_found", "route not found"),
    405: ("method_not_allowed", "the route does not accept this method"),
    413: ("payload_too_large", f"the request body exceeds {MAX_BODY_BYTES} bytes"),
}


def render_error(error: ApiError) -> Response:
    details = {"details": list(error.details)} if error.details else {}
    response = jsonify({"code": error.code, "message": error.message, **details})
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def handle_apiflask_error(error: HTTPError) -> Response:
    """APIFlask raises HTTPError for a refused credential and for input that fails its schema."""
    if error.status_code == 401:
        return render_error(UnauthorizedError())
    errors_by_location = cast(dict[str, dict[str, list[str]]], error.detail)
    details = (
        FieldError(field=field, message=message)
        for errors in errors_by_location.values()
        for field, messages in errors.items()
        for message in messages
    )
    return render_error(ValidationFailedError(*islice(details, MAX_FIELD_ERRORS)))


def handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    code, message = HTTP_ERRORS.get(status_code, (error.name.lower().replace(" ", "_"), error.name))
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return render_error(ApiError(status_code, code, message, headers=headers))


def handle_rate_limit(_error: RateLimitExceeded) -> Response:
    limit = limiter.current_limit
    return render_error(RateLimitedError(limit.reset_at - int(time.time()) if limit else 1))


def handle_database_outage(error: Exception) -> Response:
    logger.error("database unavailable", exc_info=error)
    message = "the database is unavailable; retry the request"
    return render_error(ApiError(503, "service_unavailable", message, headers={"Retry-After": "2"}))


def handle_unexpected_error(error: Exception) -> Response:
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return handle_database_outage(error)
    if isinstance(error, exc.IntegrityError) and isinstance(error.orig, ForeignKeyViolation):
        # A concurrent request deleted the account, list or content row that this write refers to.
        return render_error(NotFoundError("referenced resource"))
    logger.error("unhandled exception", exc_info=error)
    return render_error(ApiError(500, "internal_error", "internal server error"))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_apiflask_error)
    app.register_error_handler(ApiError, render_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    for outage_type in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(outage_type, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)
