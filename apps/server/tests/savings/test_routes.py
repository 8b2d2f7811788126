from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import delete, select

from damson.accounts.models import User
from damson.core.pagination import PAGE_SIZE
from damson.offers.models import Offer
from damson.savings.models import Receipt, Redemption
from damson.stores.models import Store
from tests.support.content import build_coupon, build_offer
from tests.support.tills import activate_coupon, build_line, get_items


@pytest.fixture(autouse=True)
def offer(add_row):
    return add_row(build_offer(valid_from=date(2026, 1, 1), valid_to=date(2027, 12, 31)))


def get_receipt(shopper):
    return shopper.client.get(f"/me/receipts/{get_items(shopper, '/me/receipts')[0]['id']}").json


def test_new_account_has_saved_nothing(shopper):
    assert shopper.client.get("/me/savings").json == {"totalCents": 0, "items": [], "nextCursor": None}


@pytest.mark.parametrize("path", ["/me/savings", "/me/receipts", "/me/points"])
def test_pages_hold_every_row_once(till, shopper, path):
    for _ in range(PAGE_SIZE + 2):
        till.report(shopper, build_line(499))
    first = shopper.client.get(path).json
    second = shopper.client.get(path, query_string={"cursor": first["nextCursor"]}).json
    assert len({item["id"] for item in first["items"] + second["items"]}) == PAGE_SIZE + 2
    assert second["nextCursor"] is None


def test_late_report_is_ordered_by_its_scan_time(till, shopper):
    till.report(shopper, build_line(499))
    till.report(shopper, build_line(998, quantity=2), scannedAt="2027-01-10T10:00:00Z")
    assert [item["savedCents"] for item in get_items(shopper, "/me/savings")] == [100, 200]


def test_deleting_content_does_not_rewrite_history(till, shopper, database):
    till.report(shopper, build_line(499))
    before = get_items(shopper, "/me/savings")
    database.execute(delete(Offer))
    database.execute(delete(Store))
    assert get_items(shopper, "/me/savings") == before != []


def test_months_follow_the_retailer_timezone(till, shopper, clock):
    clock.now = datetime(2026, 12, 31, 22, 59, tzinfo=UTC)
    till.report(shopper, build_line(499))
    clock.advance(minutes=1)
    till.report(shopper, build_line(998, quantity=2))
    months = [(item["month"], item["savedCents"]) for item in get_items(shopper, "/me/savings/months")]
    assert months == [
        ("2026-08", 0),
        ("2026-09", 0),
        ("2026-10", 0),
        ("2026-11", 0),
        ("2026-12", 100),
        ("2027-01", 200),
    ]


def test_receipt_repeats_the_till_response(till, shopper):
    result = till.report(shopper, build_line(499, title='Café "Crème" \\ 🌍')).json
    del result["unrecordedDiscountIds"]
    assert get_receipt(shopper).items() >= result.items()


def test_receipt_explains_a_missed_minimum_spend(till, shopper, add_row):
    activate_coupon(shopper, add_row(build_coupon(min_spend=Decimal(40))))
    till.report(shopper, build_line(3920, "5000"))
    [coupon] = get_receipt(shopper)["unappliedCoupons"]
    assert (coupon["reason"], coupon["shortfallCents"], coupon["minSpendCents"]) == (
        "min_spend_not_met",
        80,
        4000,
    )


def test_other_reasons_carry_no_amounts(till, shopper, add_row):
    activate_coupon(shopper, add_row(build_coupon(product_refs=["5000"])))
    till.report(shopper, build_line(499))
    assert get_receipt(shopper)["unappliedCoupons"][0].keys() == {"couponId", "title", "reason"}


def test_voided_receipt_is_marked(till, shopper):
    till.report(shopper, build_line(499), tillTxnId="1")
    till.void("1")
    assert get_receipt(shopper)["isVoided"] is True


def test_receipt_is_visible_only_to_its_shopper(till, shopper, create_shopper):
    till.report(shopper, build_line(499))
    other = create_shopper()
    assert get_items(other, "/me/receipts") == []
    assert other.client.get(f"/me/receipts/{get_receipt(shopper)['id']}").status_code == 404


def test_account_deletion_removes_receipts_and_anonymises_redemptions(till, shopper, database):
    till.report(shopper, build_line(499))
    database.execute(delete(User))
    assert database.scalars(select(Receipt)).all() == []
    assert database.execute(select(Redemption.user_id, Redemption.saved_cents)).all() == [(None, 100)]
