from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from tests.support.content import build_coupon, build_offer
from tests.support.tills import activate_coupon, build_line, get_items


def get_states(shopper):
    return [coupon["state"] for coupon in get_items(shopper, "/coupons")]


def test_state_follows_activation_and_use(till, shopper, add_row):
    coupon = add_row(build_coupon())
    assert get_states(shopper) == ["available"]
    assert activate_coupon(shopper, coupon).json["state"] == "activated"
    till.report(shopper, build_line(499))
    assert get_states(shopper) == ["used_up"]


def test_activation_belongs_to_one_shopper(shopper, create_shopper, add_row):
    activate_coupon(shopper, add_row(build_coupon()))
    assert get_states(create_shopper()) == ["available"]


def test_repeated_activation_keeps_the_use_count(till, shopper, add_row):
    coupon = add_row(build_coupon())
    activate_coupon(shopper, coupon)
    till.report(shopper, build_line(499))
    assert activate_coupon(shopper, coupon).json["usesCount"] == 1


@pytest.mark.parametrize(
    ("days_since_expiry", "states"), [(0, ["available"]), (1, ["expired"]), (14, ["expired"]), (15, [])]
)
def test_expired_coupon_stays_visible_for_14_days(shopper, add_row, clock, days_since_expiry, states):
    add_row(build_coupon(valid_to=date(2027, 1, 11)))
    clock.advance(days=days_since_expiry)
    assert get_states(shopper) == states


def test_upcoming_coupon_is_not_listed(shopper, add_row):
    add_row(build_coupon(valid_from=date(2027, 1, 12)))
    assert get_states(shopper) == []


@pytest.mark.parametrize(
    ("period", "code"),
    [
        ({"valid_to": date(2027, 1, 10)}, "coupon_expired"),
        ({"valid_from": date(2027, 1, 12)}, "coupon_not_started"),
    ],
)
def test_activation_needs_a_valid_coupon(shopper, add_row, period, code):
    response = activate_coupon(shopper, add_row(build_coupon(**period)))
    assert (response.status_code, response.json["code"]) == (409, code)


def test_unknown_coupon_is_not_found(shopper):
    assert shopper.client.post(f"/coupons/{uuid4()}/activate").status_code == 404


def test_saved_cents_counts_this_coupon_alone(till, shopper, add_row):
    add_row(build_offer())
    activate_coupon(shopper, add_row(build_coupon(value=Decimal("0.75"), max_uses_per_user=2)))
    for _ in range(2):
        till.report(shopper, build_line(499))
    assert get_items(shopper, "/coupons")[0]["savedCents"] == 150


def test_offer_saving_is_what_the_till_gives_on_one_pack(till, shopper, add_row):
    offer = add_row(build_offer())
    coupon = add_row(
        build_coupon(type="percent", value=Decimal("12.5"), product_refs=["4001", "4001", "5000"])
    )
    savings = activate_coupon(shopper, coupon).json["offerSavings"]
    till_saving = till.quote(shopper, build_line(499)).json["discounts"][1]["amountCents"]
    assert savings == [{"offerId": str(offer.id), "packSavingCents": till_saving}]
