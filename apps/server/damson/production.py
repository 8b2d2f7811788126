"""Builds the application with its real adapters, from the environment."""

from typing import Literal

from apiflask import APIFlask
from flask_mail import Mail
from pydantic import Field, ValidationError

from damson.application import create_app
from damson.core.adapters import Adapters
from damson.core.clock import SystemClock
from damson.core.logs import configure_logging
from damson.core.push_relay import HttpPushRelay
from damson.core.settings import Settings
from damson.core.smtp import SmtpMailer, SmtpSettings
from damson.core.socket_manager import RedisSocketManager


class ProductionSettings(Settings, SmtpSettings):
    public_url: str = Field(pattern=r"^https?://")
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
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
        mailer=SmtpMailer(settings),
        push_relay=HttpPushRelay(settings.push_relay_url) if settings.push_relay_url else None,
        broker_url=settings.redis_url,
        rate_limit_storage_url=settings.redis_url,
        socket_manager=RedisSocketManager(settings.redis_url),
        socket_async_mode="gevent",
    )


def create_production_app() -> APIFlask:
    settings = load_settings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_adapters(settings))
    Mail(app)
    return app
