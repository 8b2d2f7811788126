from collections.abc import Mapping, Sequence
from typing import TypedDict


class FieldError(TypedDict):
    field: str
    message: str


class ApiError(Exception):
    """Ends the request with `status_code` and the body `{code, message, details?}`."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        details: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.details = details
        self.headers = dict(headers or {})


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "the bearer token is missing, malformed, expired or revoked"
        super().__init__(401, "unauthorized", message, headers={"WWW-Authenticate": "Bearer"})


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"{resource_name} not found")


class ValidationFailedError(ApiError):
    def __init__(self, *details: FieldError) -> None:
        super().__init__(422, "validation_failed", "the request has invalid fields", details=details)


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        headers = {"Retry-After": str(max(retry_after_seconds, 1))}
        super().__init__(429, "rate_limited", "too many requests", headers=headers)
