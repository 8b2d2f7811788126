from decimal import Decimal
from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from damson.loyalty.models import PointsEntry
from tests.support.content import build_campaign, build_reward
from tests.support.tills import build_line, get_balance, get_items, redeem_reward

STAMP_GOAL, STAMP_BONUS = 2, 25
POINTS_GOAL, POINTS_BONUS = 10, 4
REWARD_COST = 15

# Few distinct indexes, so that repeats of reports, voids and redeems are frequent.
operations = st.lists(
    st.tuples(st.sampled_from(["report", "report", "void", "redeem"]), st.integers(0, 4)),
    min_size=6,
    max_size=20,
)


def test_ledger_is_consistent_after_any_sequence(till, create_shopper, add_row, database):
    add_row(build_campaign(goal=STAMP_GOAL, bonus_points=STAMP_BONUS))
    add_row(build_campaign(type="points", goal=POINTS_GOAL, bonus_points=POINTS_BONUS))
    reward = add_row(build_reward(point_cost=REWARD_COST, value=Decimal(2)))

    @settings(max_examples=20)
    @given(operations)
    def check_sequence(sequence):
        shopper = create_shopper()
        ids = [str(uuid4()) for _ in range(5)]
        results, voided_ids = {}, set()
        for operation, index in sequence:
            if operation == "report":
                result = till.report(shopper, build_line(500 * (index + 1)), tillTxnId=ids[index]).json
                assert results.setdefault(ids[index], result) == result
            elif operation == "void" and till.void(ids[index]).status_code == 200:
                voided_ids.add(ids[index])
            elif operation == "redeem":
                assert redeem_reward(shopper, reward, ids[index]).status_code in (200, 409)
            deltas = database.scalars(select(PointsEntry.delta).filter_by(user_id=shopper.id))
            assert get_balance(shopper) == sum(deltas) >= 0
        assert_paid_once(shopper, [result for key, result in results.items() if key not in voided_ids])

    check_sequence()


def assert_paid_once(shopper, standing_results):
    """Check the vouchers and the balance against the baskets that have not been voided."""
    vouchers = get_items(shopper, "/me/vouchers")
    paid_voucher_ids = [item["sourceId"] for result in standing_results for item in result["discounts"]]
    assert sorted(paid_voucher_ids) == sorted(item["id"] for item in vouchers if item["state"] == "used")

    credits_paid = [credit for result in standing_results for credit in result["campaigns"]]
    campaign_points = sum(credit["bonusPoints"] for credit in credits_paid if credit["type"] == "points")
    assert campaign_points <= POINTS_GOAL
    stamp_points = STAMP_BONUS if len(standing_results) >= STAMP_GOAL else 0
    purchase_points = sum(result["payableCents"] // 100 for result in standing_results)
    net_points = purchase_points + campaign_points + stamp_points - REWARD_COST * len(vouchers)
    assert get_balance(shopper) == max(net_points, 0)
