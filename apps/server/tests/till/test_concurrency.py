from decimal import Decimal
from uuid import uuid4

from tests.support.concurrency import run_concurrently
from tests.support.content import build_campaign, build_coupon, build_offer, build_reward
from tests.support.tills import (
    activate_coupon,
    build_line,
    get_balance,
    get_total_saved,
    redeem_reward,
)

INDEXES = range(32)


def test_one_transaction_id_counts_once(till, shopper, add_row):
    add_row(build_offer())
    responses = run_concurrently(lambda _: till.report(shopper, build_line(499), tillTxnId="1"), INDEXES)
    assert [response.json["savedCents"] for response in responses] == [100] * 32
    assert (get_total_saved(shopper), get_balance(shopper)) == (100, 3)


def test_one_transaction_id_counts_once_across_shoppers(till, create_shopper):
    shoppers = [create_shopper() for _ in INDEXES]
    responses = run_concurrently(lambda each: till.report(each, build_line(100), tillTxnId="1"), shoppers)
    assert {response.status_code for response in responses} == {200}
    assert sum(map(get_balance, shoppers)) == 1


def test_single_use_coupon_is_used_once(till, shopper, add_row):
    activate_coupon(shopper, add_row(build_coupon()))
    responses = run_concurrently(lambda _: till.report(shopper, build_line(499)), INDEXES)
    assert sum(response.json["savedCents"] for response in responses) == get_total_saved(shopper) == 100


def test_voucher_is_used_once(till, shopper, add_row):
    till.report(shopper, build_line(10_000))
    redeem_reward(shopper, add_row(build_reward(value=Decimal(2))))
    responses = run_concurrently(lambda _: till.report(shopper, build_line(499)), INDEXES)
    assert sum(response.json["voucherCents"] for response in responses) == 200


def test_stamp_bonus_is_paid_once(till, shopper, add_row):
    add_row(build_campaign(bonus_points=50))
    run_concurrently(lambda _: till.report(shopper, build_line(100)), INDEXES)
    assert get_balance(shopper) == 32 + 50


def test_void_reverses_once(till, shopper):
    till.report(shopper, build_line(10_000))
    till.report(shopper, build_line(100), tillTxnId="1")
    assert set(run_concurrently(lambda _: till.void("1").status_code, INDEXES)) == {200}
    assert get_balance(shopper) == 100


def test_redeems_never_take_the_balance_below_zero(till, shopper, add_row):
    till.report(shopper, build_line(35_000))
    reward = add_row(build_reward(point_cost=100))
    status_codes = run_concurrently(lambda _: redeem_reward(shopper, reward).status_code, INDEXES)
    assert sorted(status_codes) == [200] * 3 + [409] * 29
    assert get_balance(shopper) == 50


def test_retried_redeem_spends_once(till, shopper, add_row):
    till.report(shopper, build_line(35_000))
    reward, voucher_id = add_row(build_reward(point_cost=100)), uuid4()
    assert set(
        run_concurrently(lambda _: redeem_reward(shopper, reward, voucher_id).status_code, INDEXES)
    ) == {200}
    assert get_balance(shopper) == 250
