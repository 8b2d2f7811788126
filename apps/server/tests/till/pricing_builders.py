"""Short constructors for the inputs of `price_basket`."""

from collections import defaultdict
from datetime import date
from decimal import Decimal

from damson.loyalty.rules import CampaignTerms
from damson.till.pricing import price_basket
from damson.till.pricing_types import BasketLine, CouponTerms, OfferTerms, Promotions, VoucherTerms


def build_line(amount_cents, product_ref="A", quantity="1", *, is_eligible=True):
    return BasketLine(product_ref, Decimal(quantity), amount_cents, is_eligible)


def build_offer(regular_price_cents, offer_price_cents, product_ref="A", source_id="offer"):
    return product_ref, OfferTerms(source_id, "Offer", regular_price_cents, offer_price_cents)


def build_coupon(coupon_type, value, product_refs=(), source_id="coupon", min_spend_cents=0, last_day=31):
    valid_to = date(2027, 1, last_day)
    return CouponTerms(
        source_id, "Coupon", coupon_type, Decimal(value), frozenset(product_refs), min_spend_cents, valid_to
    )


def build_voucher(source_id="voucher", product_ref=None, value_cents=None):
    return VoucherTerms(source_id, "Voucher", product_ref, value_cents)


def build_campaign(campaign_type, goal, bonus_points, min_spend_cents=0):
    return CampaignTerms("campaign", "Campaign", campaign_type, goal, bonus_points, min_spend_cents)


def price_lines(lines, *, offers=(), applied_ids=None, **promotions):
    offers_by_product_ref = defaultdict(list)
    for product_ref, offer in offers:
        offers_by_product_ref[product_ref].append(offer)
    return price_basket(lines, Promotions(offers_by_product_ref, **promotions), applied_ids)


def get_amounts(priced):
    return {discount.source_id: discount.amount_cents for discount in priced.discounts}


def get_reasons(priced):
    return {skipped.coupon.id: skipped.reason for skipped in priced.skipped_coupons}
