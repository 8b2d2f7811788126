"""The interfaces to everything outside the process, except PostgreSQL."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol, cast

from flask import current_app
from socketio import Manager


class DeliveryError(Exception):
    """A mail server or push relay did not accept a message. The error text holds no personal data."""


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time in UTC."""


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Hand `email` to the mail server, or raise DeliveryError."""


class PushRelay(Protocol):
    def send_notification(self, idempotency_key: str, payload: Mapping[str, object]) -> None:
        """Hand `payload` to the relay, or raise DeliveryError."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    mailer: Mailer
    push_relay: PushRelay | None
    broker_url: str
    rate_limit_storage_url: str
    socket_manager: Manager
    socket_async_mode: Literal["gevent", "threading"]


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])
