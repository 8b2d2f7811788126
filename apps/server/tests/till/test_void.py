import pytest
from sqlalchemy import delete, select

from damson.accounts.models import User
from damson.coupons.models import Coupon
from damson.loyalty.models import Campaign
from damson.savings.models import Redemption
from tests.support.content import build_campaign, build_coupon, build_offer, build_reward
from tests.support.tills import (
    TillClient,
    activate_coupon,
    build_line,
    get_balance,
    get_items,
    get_total_saved,
    redeem_reward,
)


def report_baskets(till, shopper, *till_txn_ids):
    for till_txn_id in till_txn_ids:
        till.report(shopper, build_line(100), tillTxnId=till_txn_id)


def test_unknown_transaction_is_not_found(till):
    response = till.void("1")
    assert (response.status_code, response.json["code"]) == (404, "transaction_not_found")


def test_another_store_cannot_void(app, till, shopper, create_store, clock):
    report_baskets(till, shopper, "1")
    assert TillClient(app, create_store(), clock).void("1").status_code == 404


def test_void_after_account_deletion_removes_the_anonymous_redemptions(till, shopper, add_row, database):
    add_row(build_offer())
    till.report(shopper, build_line(499), tillTxnId="1")
    database.execute(delete(User))
    assert till.void("1").status_code == 200
    assert database.scalars(select(Redemption)).all() == []


def test_void_succeeds_after_its_content_is_deleted(till, shopper, add_row, database):
    activate_coupon(shopper, add_row(build_coupon()))
    add_row(build_campaign(goal=1))
    till.report(shopper, build_line(499), tillTxnId="1")
    database.execute(delete(Coupon))
    database.execute(delete(Campaign))
    till.void("1")
    assert (get_total_saved(shopper), get_balance(shopper)) == (0, 0)


@pytest.mark.parametrize("voided_id", ["1", "3"])
def test_bonus_is_taken_back_below_the_goal(till, shopper, add_row, voided_id):
    add_row(build_campaign(goal=3, bonus_points=50))
    report_baskets(till, shopper, "1", "2", "3")
    till.void(voided_id)
    assert get_balance(shopper) == 2


def test_bonus_can_be_earned_again(till, shopper, add_row):
    add_row(build_campaign(goal=1, bonus_points=50))
    report_baskets(till, shopper, "1")
    till.void("1")
    assert till.report(shopper, build_line(100)).json["pointsEarned"] == 51


def test_bonus_is_kept_while_the_remaining_baskets_reach_the_goal(till, shopper, add_row):
    add_row(build_campaign(goal=2, bonus_points=50))
    report_baskets(till, shopper, "1", "2", "3")
    till.void("1")
    assert get_balance(shopper) == 52


def test_points_campaign_is_reversed(till, shopper, add_row):
    add_row(build_campaign(type="points", goal=None, bonus_points=20))
    report_baskets(till, shopper, "1", "2")
    till.void("1")
    assert (get_items(shopper, "/campaigns")[0]["count"], get_balance(shopper)) == (20, 21)


def test_spent_points_are_withheld_from_later_earnings(till, shopper, add_row, clock):
    till.report(shopper, build_line(12_000), tillTxnId="1")
    redeem_reward(shopper, add_row(build_reward(point_cost=100, product_ref="absent")))
    till.void("1")
    clock.advance(minutes=1)
    assert till.report(shopper, build_line(13_000)).json["pointsEarned"] == 130
    page = shopper.client.get("/me/points").json
    assert page["balance"] == 30
    assert [(entry["reason"], entry["delta"]) for entry in page["items"][:2]] == [
        ("withheld", -100),
        ("purchase", 130),
    ]
