"""Valid content rows, in which a test overrides only the columns that it is about."""

from datetime import date
from decimal import Decimal

from damson.coupons.models import Coupon
from damson.loyalty.models import Campaign, Reward
from damson.offers.models import Offer

PERIOD = {"valid_from": date(2027, 1, 1), "valid_to": date(2027, 1, 31)}


def build_offer(**columns):
    defaults = {
        "product_ref": "4001",
        "title": "Ground coffee",
        "category": "Drinks",
        "regular_price": Decimal("4.99"),
        "offer_price": Decimal("3.99"),
        "unit_size": Decimal("0.5"),
        "unit": "kg",
    }
    return Offer(**defaults | PERIOD | columns)


def build_coupon(**columns):
    return Coupon(**{"title": "Your weekly shop", "type": "fixed", "value": Decimal(1)} | PERIOD | columns)


def build_campaign(**columns):
    defaults = {"title": "Winter stamps", "type": "stamps", "goal": 3, "bonus_points": 50}
    return Campaign(**defaults | PERIOD | columns)


def build_reward(**columns):
    return Reward(**{"title": "Tote bag", "point_cost": 100, "valid_to": PERIOD["valid_to"]} | columns)
