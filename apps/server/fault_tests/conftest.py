"""One production stack for the whole suite. A fixture that injects a fault also ends it."""

import signal
from contextlib import ExitStack, closing
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from types import SimpleNamespace

import pytest
from celery import Celery
from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from damson.core.database import build_engine_url
from damson.recipes.models import Ingredient, Recipe
from damson.stores.models import Store
from dev_server.stack.processes import wait_until
from dev_server.stack.production import run_production_stack
from dev_server.stack.sockets import StreamSocket
from fault_tests.support import api
from fault_tests.support.mail_server import MailServer
from fault_tests.support.proxy import TcpProxy
from fault_tests.support.relay import PushRelay
from tests.support.content import build_campaign, build_coupon, build_offer, build_reward

LOG_LINES_ON_FAILURE = 10

# SIGTERM then runs the teardown like Ctrl+C does, so no child process outlives the suite.
signal.signal(signal.SIGTERM, signal.default_int_handler)


@pytest.fixture(scope="session")
def relay():
    with closing(PushRelay()) as relay:
        yield relay


@pytest.fixture(scope="session")
def stack(relay):
    with run_production_stack("damson_faults") as stack:
        stack.environment.update(
            DATABASE_POOL_SIZE="5",
            DATABASE_POOL_TIMEOUT_SECONDS="30",
            BCRYPT_ROUNDS="4",
            SIGN_IN_REQUESTS_PER_MINUTE="100000",
            PUSH_RELAY_URL=relay.url,
        )
        yield stack


@pytest.fixture(scope="session")
def mail_server(stack):
    server = MailServer(int(stack.environment["MAIL_PORT"]))
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="session")
def celery_worker(stack):
    stack.start_celery_beat()
    return stack.start_celery_worker()


@pytest.fixture
def celery_client(stack, celery_worker):
    with Celery(broker=stack.environment["REDIS_URL"], set_as_current=False) as celery:
        yield celery


@pytest.fixture(scope="session")
def server(stack):
    return stack.start_api()


@pytest.fixture(scope="session")
def database_proxy(stack):
    with closing(TcpProxy(stack.database_url, default_port=5432)) as proxy:
        yield proxy


@pytest.fixture(scope="session")
def redis_proxy(stack):
    with closing(TcpProxy(stack.environment["REDIS_URL"], default_port=6379)) as proxy:
        yield proxy


@pytest.fixture(scope="session")
def proxied_server(stack, database_proxy, redis_proxy):
    """A second server, which reaches PostgreSQL and Redis through the proxies."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setitem(stack.environment, "DATABASE_URL", database_proxy.url)
        patch.setitem(stack.environment, "REDIS_URL", redis_proxy.url)
        return stack.start_api()


@pytest.fixture(scope="session")
def engine(stack):
    return create_engine(
        build_engine_url(stack.database_url), poolclass=NullPool, isolation_level="AUTOCOMMIT"
    )


@pytest.fixture
def database(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture(scope="session")
def content(engine):
    """One row of each kind of content, valid today."""
    today = datetime.now(UTC).date()
    period = {"valid_from": today - timedelta(days=7), "valid_to": today + timedelta(days=7)}
    rows = SimpleNamespace(
        store=Store(code="S1", name="Damson Riverside", city="Ulm", postcode="89073"),
        offer=build_offer(**period),
        coupon=build_coupon(**period),
        campaign=build_campaign(**period),
        reward=build_reward(point_cost=1, valid_to=period["valid_to"]),
        recipe=Recipe(title="Pasta", occasion="quick", minutes=15, servings=2, steps=["Boil."]),
    )
    rows.recipe.ingredients = [Ingredient(position=1, name="pasta", amount=Decimal(200), unit="g")]
    with Session(engine, expire_on_commit=False) as session:
        session.add_all(vars(rows).values())
        session.commit()
    return rows


@pytest.fixture(scope="session")
def till_key(stack, content):
    return stack.run_flask_command("till", "create-key", content.store.code).splitlines()[-1]


@pytest.fixture(scope="session")
def sign_up(server, mail_server, celery_worker):
    def sign_up_shopper():
        email = api.request_code(server)
        return api.verify_code(server, email, mail_server.wait_for_code(email))

    return sign_up_shopper


@pytest.fixture
def owner(sign_up):
    return sign_up()


@pytest.fixture
def member(sign_up):
    return sign_up()


@pytest.fixture
def list_id(server, owner, member):
    list_id = api.create_list(server, owner)
    api.add_member(server, owner, list_id, member)
    return list_id


@pytest.fixture
def open_socket():
    with ExitStack() as cleanup:
        yield lambda server, namespace, shopper: cleanup.enter_context(
            closing(StreamSocket(server.url, namespace, {"token": shopper.access_token}))
        )


@pytest.fixture
def subscribe(open_socket):
    """Like `open_socket`, but reconnects until the server accepts the socket, as the app does."""

    def open_accepted_socket(*arguments):
        socket = open_socket(*arguments)
        return None if socket.refusal == "service_unavailable" else socket

    def subscribe_socket(*arguments):
        socket = wait_until(lambda: open_accepted_socket(*arguments), "the server accepts sockets")
        assert socket.refusal is None
        return socket

    return subscribe_socket


@pytest.hookimpl(wrapper=True)
def pytest_runtest_makereport(item):
    report = yield
    if report.failed and "stack" in item.funcargs:
        for process in item.funcargs["stack"].processes:
            lines = [line for line in process.read_log().splitlines() if '"level":"INFO"' not in line]
            report.sections.append((process.log_path.name, "\n".join(lines[-LOG_LINES_ON_FAILURE:])))
    return report
