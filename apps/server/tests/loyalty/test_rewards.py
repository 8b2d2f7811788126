from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update

from damson.loyalty.models import Reward, RewardVoucher
from damson.loyalty.tasks import expire_vouchers
from tests.support.content import build_reward
from tests.support.tills import build_line, get_balance, get_items, redeem_reward


@pytest.fixture(autouse=True)
def initial_points(till, shopper):
    till.report(shopper, build_line(10_000))


def get_states(shopper):
    return [voucher["state"] for voucher in get_items(shopper, "/me/vouchers")]


def get_error(response):
    return response.status_code, response.json["code"]


def test_catalogue_lists_valid_rewards_cheapest_first(shopper, add_row):
    for point_cost, last_day in [(300, 31), (200, 11), (100, 10)]:
        add_row(build_reward(point_cost=point_cost, valid_to=date(2027, 1, last_day)))
    assert [reward["pointCost"] for reward in get_items(shopper, "/rewards")] == [200, 300]


def test_redeem_spends_the_cost_and_issues_a_voucher(till, shopper, add_row):
    till.report(shopper, build_line(6000))
    redeem_reward(shopper, add_row(build_reward(point_cost=150)))
    assert (get_balance(shopper), get_states(shopper)) == (10, ["issued"])


def test_redeem_below_the_cost_writes_nothing(shopper, add_row):
    response = redeem_reward(shopper, add_row(build_reward(point_cost=101)))
    assert get_error(response) == (409, "insufficient_points")
    assert (get_balance(shopper), get_states(shopper)) == (100, [])


def test_expired_reward_is_refused(shopper, add_row):
    response = redeem_reward(shopper, add_row(build_reward(valid_to=date(2027, 1, 10))))
    assert get_error(response) == (409, "reward_expired")


def test_unknown_reward_is_not_found(shopper):
    assert redeem_reward(shopper, build_reward(id=uuid4())).status_code == 404


def test_retry_returns_the_first_voucher(shopper, add_row):
    reward, voucher_id = add_row(build_reward()), uuid4()
    first = redeem_reward(shopper, reward, voucher_id)
    assert redeem_reward(shopper, reward, voucher_id).json == first.json


def test_voucher_id_of_another_shopper_is_refused(shopper, create_shopper, add_row):
    reward, voucher_id = add_row(build_reward()), uuid4()
    redeem_reward(shopper, reward, voucher_id)
    assert get_error(redeem_reward(create_shopper(), reward, voucher_id)) == (409, "voucher_id_conflict")


def test_voucher_that_cannot_apply_stays_issued(till, shopper, add_row):
    redeem_reward(shopper, add_row(build_reward(value=Decimal(5))))
    till.report(shopper, build_line(499))
    assert get_states(shopper) == ["issued"]


def test_oldest_voucher_applies_first(till, shopper, add_row, clock):
    reward = add_row(build_reward(point_cost=50, value=Decimal(3)))
    for _ in range(2):
        clock.advance(minutes=1)
        redeem_reward(shopper, reward)
    till.report(shopper, build_line(499))
    assert get_states(shopper) == ["issued", "used"]


def test_voucher_outlives_its_reward(till, shopper, add_row, database):
    redeem_reward(shopper, add_row(build_reward(value=Decimal(2))))
    database.execute(delete(Reward))
    assert till.report(shopper, build_line(499)).json["voucherCents"] == 200


def test_expiry_is_effective_before_the_nightly_job(till, shopper, add_row, database):
    redeem_reward(shopper, add_row(build_reward()))
    database.execute(update(Reward).values(valid_to=date(2027, 1, 10)))
    assert (till.report(shopper, build_line(499)).json["discounts"], get_states(shopper)) == ([], ["expired"])


def test_nightly_job_expires_only_overdue_unused_vouchers(till, shopper, add_row, clock, database):
    for product_ref, last_day in [("bought", 11), ("overdue", 11), ("valid", 12)]:
        reward = build_reward(point_cost=1, product_ref=product_ref, valid_to=date(2027, 1, last_day))
        redeem_reward(shopper, add_row(reward))
    till.report(shopper, build_line(100, "bought"))
    clock.advance(days=1)
    expire_vouchers.delay()
    states = dict(database.execute(select(RewardVoucher.product_ref, RewardVoucher.state)).all())
    assert states == {"bought": "used", "overdue": "expired", "valid": "issued"}


def test_late_report_uses_a_voucher_that_has_expired_since_the_scan(till, shopper, add_row, clock):
    redeem_reward(shopper, add_row(build_reward(valid_to=date(2027, 1, 11))))
    scanned_at = clock.now.isoformat()
    clock.advance(days=1)
    expire_vouchers.delay()
    till.report(shopper, build_line(100), scannedAt=scanned_at)
    assert get_states(shopper) == ["used"]


def test_used_voucher_is_hidden_after_30_days(till, shopper, add_row, clock):
    redeem_reward(shopper, add_row(build_reward()))
    till.report(shopper, build_line(100))
    clock.advance(days=31)
    assert get_states(shopper) == []
