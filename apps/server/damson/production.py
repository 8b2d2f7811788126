"""Builds the application with its real adapters, from the environment."""

from typing import Literal

from apiflask import APIFlask
from pydantic import Field, SecretStr, ValidationError

from damson.application import create_app
from damson.core.adapters import Adapters
from damson.core.clock import SystemClock
from damson.core.logs import configure_logging
from damson.core.settings import Settings
from damson.core.smtp import SmtpMailer
from damson.core.socket_manager import RedisSocketManager


class ProductionSettings(Settings):
    public_url: str = Field(pattern=r"^https?://")
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    mail_server: str
    mail_port: int
    mail_use_tls: bool
    mail_default_sender: str
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    push_relay_url: str | None = Field(default=None, pattern=r"^https?://", repr=False)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = "".join(f"\n  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Missing or invalid environment variables:{problems}") from None


def create_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        mailer=SmtpMailer({}),
        push_relay=None,
        broker_url=settings.redis_url,
        rate_limit_storage_url=settings.redis_url,
        socket_manager=RedisSocketManager(settings.redis_url),
        socket_async_mode="gevent",
    )


def create_production_app() -> APIFlask:
    settings = load_settings()
    configure_logging(settings.log_level)
    return create_app(settings, create_adapters(settings))
