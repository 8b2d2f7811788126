from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import delete, select, text

from damson.accounts.models import User
from damson.core.realtime import get_socketio
from damson.savings.models import Receipt
from tests.support.content import build_campaign, build_coupon, build_offer
from tests.support.tills import TillClient, activate_coupon, build_line, get_balance, get_total_saved


def test_repeat_returns_the_first_response_and_changes_nothing(till, shopper, add_row):
    add_row(build_offer())
    first = till.report(shopper, build_line(499), tillTxnId="1")
    repeat = till.report(shopper, build_line(998, quantity=2), tillTxnId="1")
    assert (repeat.status_code, repeat.json) == (200, first.json)
    assert (get_total_saved(shopper), get_balance(shopper)) == (100, 3)


def test_repeat_succeeds_after_its_token_is_rotated_and_its_window_has_closed(till, shopper, clock):
    scanned_at = clock.now.isoformat()
    first = till.report(shopper, build_line(499), tillTxnId="1")
    shopper.client.post("/me/token/rotate")
    clock.advance(days=8)
    assert till.report(shopper, build_line(499), tillTxnId="1", scannedAt=scanned_at).json == first.json


def test_repeat_after_account_deletion_returns_the_totals_only(till, shopper, add_row, database):
    add_row(build_offer())
    first = till.report(shopper, build_line(499), tillTxnId="1").json
    database.execute(delete(User))
    repeat = till.report(shopper, build_line(499), tillTxnId="1").json
    assert repeat == first | {"lines": [], "discounts": []}


def test_transaction_id_is_unique_per_store(app, till, shopper, create_store, clock):
    till.report(shopper, build_line(100), tillTxnId="1")
    TillClient(app, create_store(), clock).report(shopper, build_line(200), tillTxnId="1")
    assert get_balance(shopper) == 3


def test_key_decides_which_offers_apply(app, till, store, shopper, create_store, clock, add_row):
    add_row(build_offer(store_ids=[store.id]))
    tills = [till, TillClient(app, create_store(), clock)]
    assert [each.quote(shopper, build_line(499)).json["savedCents"] for each in tills] == [100, 0]


def test_staff_edit_applies_to_the_next_quote(till, shopper, add_row, database):
    add_row(build_offer())
    till.quote(shopper, build_line(499))
    database.execute(text("UPDATE offers SET offer_price = 2.99"))
    assert till.quote(shopper, build_line(499)).json["savedCents"] == 200


def test_coupon_applies_only_once_activated(till, shopper, add_row):
    add_row(build_coupon())
    result = till.report(shopper, build_line(499)).json
    assert (result["discounts"], result["unappliedCoupons"]) == ([], [])


def test_coupon_applies_up_to_its_use_limit(till, shopper, add_row):
    activate_coupon(shopper, add_row(build_coupon(max_uses_per_user=2)))
    assert [till.report(shopper, build_line(499)).json["savedCents"] for _ in range(3)] == [100, 100, 0]


@pytest.mark.parametrize(("scanned_at", "saved_cents"), [("21:59:59Z", 200), ("22:00:00Z", 0)])
def test_validity_ends_at_local_midnight_when_the_clocks_change(
    till, shopper, add_row, clock, scanned_at, saved_cents
):
    add_row(build_offer(valid_to=date(2027, 3, 28)))
    activate_coupon(shopper, add_row(build_coupon(valid_to=date(2027, 3, 28))))
    clock.now = datetime(2027, 3, 30, tzinfo=UTC)
    result = till.report(shopper, build_line(499), scannedAt=f"2027-03-28T{scanned_at}")
    assert result.json["savedCents"] == saved_cents


@pytest.mark.parametrize(("seconds_from_rotation", "status_code"), [(-1, 200), (0, 404)])
def test_token_counts_if_it_was_current_at_the_scan(till, shopper, clock, seconds_from_rotation, status_code):
    clock.advance(hours=1)
    shopper.client.post("/me/token/rotate")
    scanned_at = clock.now + timedelta(seconds=seconds_from_rotation)
    assert till.report(shopper, build_line(100), scannedAt=scanned_at.isoformat()).status_code == status_code


def test_lines_are_returned_in_request_order(till, shopper, add_row):
    add_row(build_offer(regular_price=Decimal("2.99"), offer_price=Decimal("1.99")))
    lines = [build_line(-25, "9", isEligible=False), build_line(219, quantity=0.734), build_line(0, "1", 0)]
    assert [line["payableCents"] for line in till.report(shopper, *lines).json["lines"]] == [-25, 146, 0]


def test_basket_at_every_limit_is_recorded(till, shopper, add_row):
    add_row(build_offer())
    result = till.report(shopper, *[build_line(10_000_000, quantity=10_000)] * 1000).json
    assert (result["totalCents"], get_total_saved(shopper)) == (10**10, 10**9)


@pytest.mark.parametrize("path", ["/till/quote", "/till/report"])
def test_statement_count_is_independent_of_the_line_count(till, shopper, add_row, record_statements, path):
    lines = [
        build_line(499, add_row(build_offer(product_ref=str(index))).product_ref) for index in range(160)
    ]
    activate_coupon(shopper, add_row(build_coupon(max_uses_per_user=9)))
    add_row(build_campaign())
    till.quote(shopper)
    with record_statements() as small:
        till.post_basket(path, shopper, lines[:5])
    with record_statements() as large:
        result = till.post_basket(path, shopper, lines)
    assert len(result.json["discounts"]) == 161
    assert len(small) == len(large) <= 4


class TestReceiptEvent:
    @pytest.fixture
    def events(self, app, database, monkeypatch):
        """Each event, with the `is_voided` that another connection could read when it was emitted."""
        events = []

        def record_event(name, payload, **_options):
            events.append(
                (name, database.scalar(select(Receipt.is_voided).filter_by(id=payload["receiptId"])))
            )

        with app.app_context():
            monkeypatch.setattr(get_socketio(), "emit", record_event)
        return events

    def test_follows_the_commit_of_a_report_and_of_a_void(self, till, shopper, events):
        till.report(shopper, build_line(100), tillTxnId="1")
        till.void("1")
        assert events == [("receipt", False), ("receipt", True)]

    def test_is_not_sent_for_a_repeat(self, till, shopper, events):
        for _ in range(2):
            till.report(shopper, build_line(100), tillTxnId="1")
        assert len(events) == 1
