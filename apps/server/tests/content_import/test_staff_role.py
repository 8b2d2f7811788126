import secrets
import subprocess
import sys
from contextlib import contextmanager

import psycopg
import pytest
from psycopg import sql
from sqlalchemy import make_url

from damson.content_import.staff_role import CONTENT_TABLES
from damson.core.database import db
from dev_server.databases import create_temporary_database
from tests.content_import.documentation import read_code_blocks
from tests.support.content import build_campaign, build_coupon, build_offer, build_reward
from tests.support.tills import TillClient, activate_coupon, build_line, get_items, redeem_reward

HISTORY_PATHS = ("/me/savings", "/me/receipts", "/me/points")


@contextmanager
def create_login(database_url):
    """Yield the name and connection URL of a new role without privileges. The name needs quoting."""
    name, password = f"Damson-test-{secrets.token_hex(6)}", secrets.token_hex(16)
    role = sql.Identifier(name)
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(sql.SQL("CREATE ROLE {} LOGIN PASSWORD {}").format(role, password))
        try:
            connection.execute(sql.SQL("GRANT {} TO CURRENT_USER").format(role))
            url = make_url(database_url).set(username=name, password=password)
            yield name, url.render_as_string(hide_password=False)
        finally:
            connection.execute(sql.SQL("DROP OWNED BY {0} CASCADE; DROP ROLE {0}").format(role))


@pytest.fixture
def run_grant(app):
    return lambda role_name: app.test_cli_runner().invoke(args=["content", "grant", role_name])


@pytest.fixture
def staff_connection(settings, run_grant):
    with create_login(settings.database_url) as (role_name, url):
        assert run_grant(role_name).exit_code == 0
        with psycopg.connect(url, autocommit=True) as connection:
            yield connection


@pytest.fixture
def returning_shopper(app, clock, store, shopper, add_row):
    """A shopper whose history involves the store, an offer, a coupon, a campaign and a reward."""
    add_row(build_offer())
    add_row(build_campaign(goal=1, bonus_points=200))
    activate_coupon(shopper, add_row(build_coupon()))
    TillClient(app, store, clock).report(shopper, build_line(499))
    assert redeem_reward(shopper, add_row(build_reward())).status_code == 200
    assert len(get_items(shopper, "/me/savings")) == 2
    return shopper


def read_history(shopper):
    voucher_titles = [voucher["title"] for voucher in get_items(shopper, "/me/vouchers")]
    return [*(shopper.client.get(path).json for path in HISTORY_PATHS), voucher_titles]


def test_documented_examples_publish_every_kind_of_content(staff_connection, shopper):
    for statement in read_code_blocks("sql"):
        staff_connection.execute(statement)

    for path in ("/stores", "/offers", "/coupons", "/campaigns", "/rewards"):
        assert len(get_items(shopper, path)) == 1, path
    [recipe] = get_items(shopper, "/recipes")
    assert [ingredient["name"] for ingredient in recipe["ingredients"]] == ["tomatoes", "bread", "salt"]


def test_cannot_read_or_delete_from_any_other_table(staff_connection):
    other_tables = db.metadata.tables.keys() - CONTENT_TABLES

    assert "users" in other_tables
    for table in other_tables:
        for statement in ("SELECT FROM {}", "DELETE FROM {}"):
            with pytest.raises(psycopg.errors.InsufficientPrivilege):
                staff_connection.execute(sql.SQL(statement).format(sql.Identifier(table)))


def test_an_edit_shows_on_the_next_request(staff_connection, shopper, add_row):
    add_row(build_offer())
    get_items(shopper, "/offers")

    staff_connection.execute("UPDATE offers SET offer_price = 2.49")

    assert get_items(shopper, "/offers")[0]["offerPriceCents"] == 249


def test_editing_content_does_not_rewrite_history(staff_connection, returning_shopper):
    history = read_history(returning_shopper)

    staff_connection.execute(
        "UPDATE stores SET name = 'Renamed';"
        "UPDATE offers SET title = 'Renamed', offer_price = 0.01;"
        "UPDATE coupons SET title = 'Renamed', value = 9;"
        "UPDATE campaigns SET title = 'Renamed', bonus_points = 1;"
        "UPDATE rewards SET title = 'Renamed', point_cost = 1"
    )

    assert read_history(returning_shopper) == history


def test_deleting_content_does_not_rewrite_history(staff_connection, returning_shopper):
    history = read_history(returning_shopper)

    for table in CONTENT_TABLES:
        staff_connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table)))

    assert get_items(returning_shopper, "/offers") == []
    assert read_history(returning_shopper) == history


def test_refuses_a_missing_role(run_grant):
    assert "does not exist" in run_grant("no such role").output


def test_refuses_a_role_that_can_read_shoppers(run_grant, settings):
    assert "can read" in run_grant(make_url(settings.database_url).username).output


def test_migrating_and_granting_need_no_superuser():
    with (
        create_temporary_database("damson_test") as database_url,
        create_login(database_url) as (owner_name, owner_url),
        create_login(database_url) as (staff_name, staff_url),
    ):
        with psycopg.connect(database_url) as connection:
            connection.execute(
                sql.SQL("GRANT CREATE ON SCHEMA public TO {}").format(sql.Identifier(owner_name))
            )
        factory = f"dev_server.application:create_development_app({owner_url!r})"

        for arguments in (["db", "upgrade"], ["content", "grant", staff_name]):
            subprocess.run([sys.executable, "-m", "flask", "--app", factory, *arguments], check=True)

        with psycopg.connect(staff_url) as connection:
            for statement in read_code_blocks("sql"):
                assert connection.execute(statement).rowcount > 0
