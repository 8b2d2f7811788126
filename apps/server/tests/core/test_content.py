import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from damson.coupons.models import Coupon
from damson.loyalty.models import Reward
from tests.support.tills import activate_coupon, build_line, redeem_reward

INSERT_REQUIRED_COLUMNS = """
    INSERT INTO offers (product_ref, store_ids, title, category, regular_price, offer_price, unit_size, unit,
                        valid_from, valid_to)
    VALUES ('4001', '{}', 'Coffee', 'Drinks', 4.99, 3.99, 0.5, 'kg', '2027-01-01', '2027-01-31');
    INSERT INTO coupons (title, type, value, valid_from, valid_to)
    VALUES ('Coffee', 'percent', 10, '2027-01-01', '2027-01-31');
    INSERT INTO campaigns (title, type, bonus_points, valid_from, valid_to)
    VALUES ('Bonus week', 'points', 10, '2027-01-01', '2027-01-31');
    INSERT INTO rewards (title, point_cost, valid_to) VALUES ('Tote bag', 1, '2027-01-31');
"""


@pytest.fixture(autouse=True)
def content_rows(database):
    database.execute(text(INSERT_REQUIRED_COLUMNS))


@pytest.mark.parametrize(
    "assignment",
    [
        "offers SET offer_price = 5",
        "offers SET offer_price = -1",
        "offers SET regular_price = 'NaN'",
        "offers SET unit_size = 0.000001",
        "offers SET unit = 'g'",
        "offers SET title = ' '",
        "offers SET valid_from = '2027-02-01'",
        "offers SET valid_to = 'infinity'",
        "offers SET store_ids = '{NULL}'",
        "offers SET keywords = '{{a},{b}}'",
        "coupons SET value = 100.01",
        "coupons SET type = 'fixed', value = 'NaN'",
        "coupons SET type = 'free'",
        "coupons SET max_uses_per_user = 0",
        "coupons SET product_refs = '{a,NULL}'",
        "campaigns SET type = 'stamps'",
        "campaigns SET goal = 0",
        "campaigns SET bonus_points = -1",
        "campaigns SET min_spend = 'NaN'",
        "rewards SET point_cost = 0",
        "rewards SET value = 1, product_ref = '4001'",
        "rewards SET valid_to = '10000-01-01'",
    ],
)
def test_invalid_value_is_rejected(database, assignment):
    with pytest.raises(DBAPIError, match=r"violates check constraint|multidimensional"):
        database.execute(text(f"UPDATE {assignment}"))


@pytest.mark.parametrize(
    "assignment",
    [
        "offers SET image_url = ''",
        "offers SET offer_price = 0",
        "offers SET regular_price = 999999.99, offer_price = 999999.99, unit_size = 0.00001",
        "offers SET valid_from = '0001-01-01', valid_to = '9999-12-31'",
        "offers SET keywords = '[0:1]={a,b}'",
        "coupons SET value = 100, min_spend = 0",
        "coupons SET type = 'fixed', value = 999999.99, valid_to = '9999-12-31'",
        "campaigns SET bonus_points = 2147483647",
        "campaigns SET type = 'stamps', goal = 1, bonus_points = 0",
        "rewards SET value = 999999.99, valid_to = '9999-12-31'",
    ],
)
def test_extreme_valid_value_breaks_no_route(till, shopper, database, assignment):
    database.execute(text(f"UPDATE {assignment}"))
    responses = [
        till.report(shopper, build_line(499, "5000")),
        activate_coupon(shopper, database.scalar(select(Coupon))),
        redeem_reward(shopper, database.scalar(select(Reward))),
        till.report(shopper, build_line(499), tillTxnId="1"),
        *map(shopper.client.get, ["/offers", "/coupons", "/campaigns", "/rewards", "/me/vouchers"]),
        *map(shopper.client.get, ["/me/points", "/me/savings", "/me/receipts"]),
        till.void("1"),
    ]
    assert {response.status_code for response in responses} == {200}
