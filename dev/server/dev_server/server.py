import logging
import signal
from contextlib import ExitStack

import click
import flask_migrate
import gevent
import psycopg
from flask import Flask
from gevent.event import Event
from gevent.pool import Pool
from gevent.pywsgi import WSGIServer
from sqlalchemy import make_url

from dev_server.application import create_development_app
from dev_server.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev_server.jobs import start_jobs
from dev_server.seed import seed_database


def open_database(exit_stack: ExitStack, is_temporary: bool) -> str:
    database_url = get_database_url()
    try:
        if is_temporary:
            return exit_stack.enter_context(create_temporary_database("damson_temporary"))
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        raise click.ClickException(
            f"Cannot use PostgreSQL at {make_url(database_url)}: {str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/damson_dev "
            "with a user that may create databases."
        ) from error
    return database_url


def serve_until_signal(app: Flask, host: str, port: int) -> None:
    server = WSGIServer((host, port), app, log=None, spawn=Pool())
    try:
        server.start()
    except OSError as error:
        raise click.ClickException(f"Cannot listen on {host}:{port}: {error}. Set API_PORT.") from error
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, stop_requested.set)
    click.echo(f"Damson API is listening on http://{host}:{port}")
    stop_requested.wait()
    server.stop(timeout=0.5)


@click.command()
@click.option("--host", envvar="API_HOST", default="0.0.0.0", help="The default serves phones on the LAN.")
@click.option("--port", envvar="API_PORT", default=8000)
@click.option("--seed/--no-seed", "should_seed", default=True, help="Add sample content and test logins.")
@click.option(
    "--temporary-database", "is_temporary", is_flag=True, help="Use a new database, dropped on exit."
)
def run_server(host: str, port: int, should_seed: bool, is_temporary: bool) -> None:
    """Create, migrate and seed the database that DATABASE_URL names, then serve the API."""
    logging.basicConfig(level=logging.WARNING)
    with ExitStack() as exit_stack:
        app = create_development_app(open_database(exit_stack, is_temporary))
        with app.app_context():
            flask_migrate.upgrade()
            if should_seed:
                seed_database()
        start_jobs(app)
        serve_until_signal(app, host, port)
