"""Builds the application with stand-ins for SMTP and Redis."""

import os
from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from pydantic import SecretStr
from socketio import Manager

from damson.application import create_app
from damson.core.adapters import Adapters
from damson.core.clock import SystemClock
from damson.core.settings import Settings
from dev_server import routes, stub_till
from dev_server.mailer import ConsoleMailer

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parents[3] / ".output" / "media"


def create_development_app(database_url: str) -> APIFlask:
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr(os.environ.get("SECRET_KEY", "development-only-secret-key")),
        public_url=os.environ.get("PUBLIC_URL", ""),
        media_directory=Path(os.environ.get("MEDIA_DIRECTORY", DEFAULT_MEDIA_DIRECTORY)),
        bcrypt_rounds=8,
        # The end-to-end tests all sign in from one address.
        sign_in_requests_per_minute=100_000,
    )
    mailer = ConsoleMailer()
    adapters = Adapters(
        clock=SystemClock(),
        mailer=mailer,
        push_relay=None,
        broker_url="memory://localhost/",
        rate_limit_storage_url="memory://",
        socket_manager=Manager(),
        socket_async_mode="gevent",
    )
    app = create_app(settings, adapters)
    app.register_blueprint(routes.create_blueprint(mailer))
    app.register_blueprint(stub_till.blueprint)
    # The browser preview is served from Expo's port.
    CORS(app, expose_headers=["Server-Time", "Retry-After", "ETag"], max_age=600)
    return app
