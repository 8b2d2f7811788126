from contextlib import ExitStack, closing, contextmanager
from dataclasses import replace
from datetime import timedelta
from itertools import count
from threading import Thread

import flask_migrate
import pytest
from hypothesis import settings as hypothesis_settings
from socketio import Manager
from sqlalchemy import event
from sqlalchemy.orm import Session
from werkzeug.serving import make_server

from damson.accounts.service import create_user, get_qr_payload
from damson.accounts.sessions import start_session
from damson.accounts.tokens import issue_tokens
from damson.application import create_app
from damson.core.adapters import Adapters
from damson.core.database import db
from damson.core.jobs import get_celery
from damson.core.rate_limits import limiter
from damson.core.settings import Settings
from damson.stores.models import Store
from dev_server.databases import create_temporary_database
from dev_server.stack.sockets import StreamSocket
from tests.support.fakes import FakeClock, RecordingMailer
from tests.support.shoppers import SignedInShopper, create_client
from tests.support.tills import TillClient

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database("damson_test") as database_url:
        yield Settings(
            database_url=database_url,
            secret_key="a-secret-key-for-the-test-suite-only",
            public_url="https://damson.example",
            media_directory=tmp_path_factory.mktemp("media"),
            retailer_timezone="Europe/Berlin",
            database_pool_timeout_seconds=60,
            bcrypt_rounds=4,
        )


@pytest.fixture(scope="session")
def adapters():
    return Adapters(
        clock=FakeClock(),
        mailer=RecordingMailer(),
        push_relay=None,
        broker_url="memory://",
        rate_limit_storage_url="memory://",
        socket_manager=Manager(),
        socket_async_mode="threading",
    )


@pytest.fixture(scope="session")
def migrated_app(settings, adapters):
    app = create_app(settings, adapters)
    get_celery(app).conf.task_always_eager = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def app(migrated_app, settings, adapters, clock, mailer):
    """The application with empty tables. No context is pushed, so each request has its own transaction."""
    migrated_app.extensions.update(settings=settings, adapters=replace(adapters, clock=clock, mailer=mailer))
    get_celery(migrated_app).set_current()
    with migrated_app.app_context():
        limiter.reset()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    return migrated_app


@pytest.fixture
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture
def database(engine):
    """An autocommit session for arranging and inspecting rows, separate from the application's."""
    with Session(engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False) as session:
        yield session


@pytest.fixture
def add_row(database):
    def add(row):
        database.add(row)
        database.commit()
        database.expunge(row)
        return row

    return add


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_store(add_row):
    numbers = count(1)

    def create(**fields):
        defaults = {
            "code": f"S{next(numbers)}",
            "name": "Damson Riverside",
            "city": "Ulm",
            "postcode": "89073",
        }
        return add_row(Store(**defaults | fields))

    return create


@pytest.fixture
def store(create_store):
    return create_store()


@pytest.fixture
def create_shopper(app):
    """Create a signed-in shopper. `fields` are columns of User."""
    numbers = count(1)

    def create(email=None, **fields):
        with app.app_context():
            user = create_user(email or f"shopper{next(numbers)}@example.com")
            for name, value in fields.items():
                setattr(user, name, value)
            session = start_session(user.id)
            # Keeps the shopper signed in however far a test advances the clock.
            session.expires_at += timedelta(days=3650)
            db.session.commit()
            tokens = issue_tokens(session)
            return SignedInShopper(
                id=user.id,
                email=user.email,
                access_token=tokens.access_token,
                refresh_token=tokens.refresh_token,
                qr_payload=get_qr_payload(user.id),
                client=create_client(app, tokens.access_token),
            )

    return create


@pytest.fixture
def shopper(create_shopper):
    return create_shopper()


@pytest.fixture
def record_statements(engine):
    """`with record_statements() as statements` collects the SQL that runs inside the block."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture
def till(app, store, clock):
    return TillClient(app, store, clock)


@pytest.fixture(scope="session")
def server_url(migrated_app):
    server = make_server("127.0.0.1", 0, migrated_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def open_socket(app, server_url):
    """`open_socket(namespace, auth)` returns a StreamSocket that is closed after the test."""
    with ExitStack() as cleanup:
        yield lambda namespace, auth: cleanup.enter_context(
            closing(StreamSocket(server_url, namespace, auth))
        )
