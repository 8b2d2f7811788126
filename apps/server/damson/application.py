from pathlib import Path

from apiflask import APIFlask
from flask_migrate import Migrate

from damson.accounts import routes as account_routes
from damson.accounts import sign_in_routes
from damson.accounts import sockets as account_sockets
from damson.accounts import tasks as account_tasks
from damson.accounts.tokens import init_tokens
from damson.content_import.commands import commands as content_commands
from damson.core import health
from damson.core.adapters import Adapters
from damson.core.database import db, init_database
from damson.core.error_handlers import register_error_handlers
from damson.core.http import init_http
from damson.core.jobs import init_jobs
from damson.core.openapi import init_openapi
from damson.core.rate_limits import init_rate_limits
from damson.core.realtime import init_realtime
from damson.core.settings import Settings
from damson.coupons import routes as coupon_routes
from damson.loyalty import routes as loyalty_routes
from damson.loyalty import tasks as loyalty_tasks
from damson.media import routes as media_routes
from damson.media.commands import commands as media_commands
from damson.media.service import init_media
from damson.notifications import routes as notification_routes
from damson.notifications import tasks as notification_tasks
from damson.offers import routes as offer_routes
from damson.privacy import routes as privacy_routes
from damson.privacy import tasks as privacy_tasks
from damson.recipes import routes as recipe_routes
from damson.savings import routes as savings_routes
from damson.shopping_lists import routes as list_routes
from damson.shopping_lists import sockets as list_sockets
from damson.stores import routes as store_routes
from damson.till import routes as till_routes
from damson.till.commands import commands as till_commands

BLUEPRINTS = (
    health.blueprint,
    sign_in_routes.blueprint,
    account_routes.blueprint,
    store_routes.blueprint,
    offer_routes.blueprint,
    coupon_routes.blueprint,
    savings_routes.blueprint,
    loyalty_routes.blueprint,
    list_routes.blueprint,
    recipe_routes.blueprint,
    media_routes.blueprint,
    till_routes.blueprint,
    notification_routes.blueprint,
    privacy_routes.blueprint,
)
SCHEDULE = {
    **account_tasks.SCHEDULE,
    **loyalty_tasks.SCHEDULE,
    **notification_tasks.SCHEDULE,
    **privacy_tasks.SCHEDULE,
}


def create_api() -> APIFlask:
    """Return the routes alone, which is enough to write the OpenAPI file."""
    app = APIFlask(
        "damson",
        title="Damson API",
        version="1.0.0",
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]  # Flask accepts None, which removes the route.
    )
    init_openapi(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def create_app(settings: Settings, adapters: Adapters) -> APIFlask:
    app = create_api()
    app.extensions.update(settings=settings, adapters=adapters)
    init_http(app)
    register_error_handlers(app)
    init_database(app, settings)
    Migrate(app, db, directory=str(Path(__file__).with_name("migrations")))
    init_tokens(app, settings)
    init_rate_limits(app, adapters.rate_limit_storage_url)
    init_jobs(app, settings, adapters.broker_url, SCHEDULE)
    init_media(app, settings.media_directory)
    socketio = init_realtime(app, adapters)
    account_sockets.register_handlers(socketio)
    list_sockets.register_handlers(socketio)
    app.cli.add_command(till_commands)
    app.cli.add_command(content_commands)
    app.cli.add_command(media_commands)
    return app
