from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import inspect, select, text

from damson.accounts.models import SignInCode
from damson.accounts.sign_in import sign_in_verified_address
from damson.core.database import db
from damson.savings.models import Redemption
from dev_server.stack.processes import wait_until
from tests.support.schema_scan import find_tables_containing
from tests.support.shoppers import create_client
from tests.support.sign_in import SignInApi
from tests.support.tills import build_line, get_items

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def deleted_shopper(active_shopper):
    assert active_shopper.client.delete("/me").status_code == 204
    return active_shopper


def test_fixture_fills_every_table_that_refers_to_users(active_shopper, engine, database):
    """Fails for a new table until `active_shopper` has a row in it, so that the scan below covers it."""
    referring_tables = {
        table_name
        for (_schema, table_name), foreign_keys in inspect(engine).get_multi_foreign_keys().items()
        if any(key["referred_table"] == "users" for key in foreign_keys)
    }

    assert find_tables_containing(database, active_shopper.id) == referring_tables | {"users"}


def test_no_table_identifies_a_deleted_shopper(active_shopper, database):
    card_token = active_shopper.qr_payload.removeprefix("MKG1:")
    values = [active_shopper.id, active_shopper.email, "Wilhelmina", card_token, "device-token"]
    assert all(find_tables_containing(database, value) for value in values)

    active_shopper.client.delete("/me")

    assert [find_tables_containing(database, value) for value in values] == [set()] * len(values)


def test_redemptions_remain_anonymised(deleted_shopper, database):
    assert database.execute(select(Redemption.user_id, Redemption.saved_cents)).all() == [(None, 100)]


def test_partner_keeps_their_own_list_without_the_authorship(deleted_shopper, partner):
    [shopping_list] = get_items(partner, "/lists")

    assert [member["firstName"] for member in shopping_list["members"]] == ["Ben"]
    assert [(item["text"], item["updatedBy"], item["tickedBy"]) for item in shopping_list["items"]] == [
        ("Crisps", None, None)
    ]


def test_tokens_stop_working(app, deleted_shopper):
    assert deleted_shopper.client.get("/me").status_code == 401
    assert create_client(app, deleted_shopper.refresh_token).post("/auth/refresh").status_code == 401


def test_socket_is_refused(deleted_shopper, open_socket):
    assert open_socket("/me/stream", {"token": deleted_shopper.access_token}).refusal == "unauthorized"


def test_card_stops_working(deleted_shopper, till):
    assert till.report(deleted_shopper, build_line(500)).json["code"] == "customer_not_found"


def test_late_repeat_of_a_till_report_returns_the_totals_and_writes_nothing(
    deleted_shopper, till, record_statements
):
    with record_statements() as statements:
        response = till.report(deleted_shopper, build_line(20_000), tillTxnId="0042-1187")

    assert (response.status_code, response.json["savedCents"], response.json["lines"]) == (200, 100, [])
    assert {statement.split()[0] for statement in statements} == {"SELECT"}


def test_address_can_start_a_new_empty_account(app, mailer, deleted_shopper):
    tokens = SignInApi(app, mailer).sign_in(deleted_shopper.email)

    assert create_client(app, tokens["accessToken"]).get("/me/savings").json["totalCents"] == 0


def test_deletion_does_not_deadlock_with_a_sign_in(app, client, shopper, database):
    client.post("/auth/code/request", json={"email": shopper.email})

    with ThreadPoolExecutor() as executor, app.app_context():
        db.session.get_one(SignInCode, shopper.email, with_for_update=True)
        deletion = executor.submit(shopper.client.delete, "/me")
        wait_until(lambda: database.scalar(COUNT_BLOCKED_CONNECTIONS), "the deletion waits for the code")
        sign_in_verified_address(shopper.email, "a password hash")
        db.session.commit()

    assert deletion.result().status_code == 204
