"""One scan that applies an offer, a coupon, a voucher and a stamp."""

from decimal import Decimal

import pytest

from damson.till.schemas import TillResult
from tests.support.content import build_campaign, build_coupon, build_offer, build_reward
from tests.support.tills import (
    activate_coupon,
    build_line,
    get_balance,
    get_items,
    get_total_saved,
    redeem_reward,
)

LINES = (build_line(998, quantity=2, title="Coffee 500 g"), build_line(1000, "5000"))


def read_account(shopper):
    return {
        "saved_cents": get_total_saved(shopper),
        "coupon": get_items(shopper, "/coupons")[0]["state"],
        "voucher": get_items(shopper, "/me/vouchers")[0]["state"],
        "stamps": get_items(shopper, "/campaigns")[0]["count"],
        "points": get_balance(shopper),
    }


BEFORE = {"saved_cents": 0, "coupon": "activated", "voucher": "issued", "stamps": 0, "points": 0}
AFTER = {"saved_cents": 300, "coupon": "used_up", "voucher": "used", "stamps": 1, "points": 11}


@pytest.fixture(autouse=True)
def promotions(till, shopper, add_row):
    till.report(shopper, build_line(10_000))
    redeem_reward(shopper, add_row(build_reward(value=Decimal(5))))
    activate_coupon(shopper, add_row(build_coupon()))
    add_row(build_offer())
    add_row(build_campaign())


def test_response_lists_each_discount(till, shopper):
    result = till.report(shopper, *LINES).json
    assert [(item["type"], item["amountCents"]) for item in result["discounts"]] == [
        ("offer", 200),
        ("coupon", 100),
        ("voucher", 500),
    ]
    totals = [result[name] for name in ("totalCents", "savedCents", "voucherCents", "payableCents")]
    assert totals == [1998, 300, 500, 1198]


def test_report_records_all_four(till, shopper):
    till.report(shopper, *LINES)
    assert read_account(shopper) == AFTER


def test_void_undoes_all_four(till, shopper):
    till.report(shopper, *LINES, tillTxnId="1")
    till.void("1")
    assert read_account(shopper) == BEFORE


def test_second_void_reverses_nothing(till, shopper):
    till.report(shopper, *LINES, tillTxnId="1")
    first_void = till.void("1")
    till.report(shopper, *LINES, tillTxnId="2")
    assert till.void("1").json == first_void.json
    assert read_account(shopper) == AFTER


def test_repeat_of_a_voided_report_records_nothing(till, shopper):
    first = till.report(shopper, *LINES, tillTxnId="1")
    till.void("1")
    assert till.report(shopper, *LINES, tillTxnId="1").json == first.json
    assert read_account(shopper) == BEFORE


def test_quote_records_nothing(till, shopper):
    till.quote(shopper, *LINES)
    assert read_account(shopper) == BEFORE


def test_two_quotes_and_a_report_cost_one_use(till, shopper):
    quotes = [till.quote(shopper, *LINES).json for _ in range(2)]
    assert quotes == [till.report(shopper, *LINES).json] * 2
    assert get_items(shopper, "/coupons")[0]["usesCount"] == 1


def test_offline_till_records_points_and_stamps_only(till, shopper):
    till.report(shopper, *LINES, appliedDiscountIds=[])
    assert read_account(shopper) == BEFORE | {"stamps": 1, "points": 19}


def test_discount_used_since_the_quote_is_named(till, shopper):
    offer_id, *single_use_ids = [item["sourceId"] for item in till.quote(shopper, *LINES).json["discounts"]]
    till.report(shopper, *LINES)
    result = till.report(shopper, *LINES, appliedDiscountIds=[offer_id, *single_use_ids]).json
    assert (result["savedCents"], result["unrecordedDiscountIds"]) == (200, sorted(single_use_ids))


def test_response_conforms_to_its_schema(till, shopper, add_row):
    activate_coupon(shopper, add_row(build_coupon(min_spend=Decimal(40))))
    result = till.report(shopper, *LINES).json
    assert TillResult.model_validate(result).model_dump(mode="json", by_alias=True) == result
