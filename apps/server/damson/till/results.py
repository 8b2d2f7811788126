"""Converts a priced basket to the JSON that is both stored on its receipt and returned to the till."""

from collections.abc import Sequence
from typing import Any

from pydantic.alias_generators import to_camel

from damson.loyalty.rules import cap_at_goal
from damson.savings.models import Receipt
from damson.till.models import TillTransaction
from damson.till.pricing_types import BasketLine, CampaignAdvance, PricedBasket, SkippedCoupon

# The JSON of the API's TillResult.
BasketResult = dict[str, Any]

# Each maps the name of a column to that of its JSON field.
TOTAL_FIELDS = {
    name: to_camel(name)
    for name in ("total_cents", "saved_cents", "voucher_cents", "payable_cents", "points_earned")
}
DETAIL_FIELDS = {
    name: to_camel(name)
    for name in ("lines", "discounts", "unapplied_coupons", "campaigns", "unrecorded_discount_ids")
}


def build_result(lines: Sequence[BasketLine], priced: PricedBasket) -> BasketResult:
    return {
        **{field: getattr(priced, name) for name, field in TOTAL_FIELDS.items()},
        "lines": [
            {
                "productRef": line.product_ref,
                "title": line.title,
                "quantity": float(line.quantity),
                "amountCents": line.amount_cents,
                "payableCents": payable_cents,
                "isEligible": line.is_eligible,
            }
            for line, payable_cents in zip(lines, priced.line_payable_cents, strict=True)
        ],
        "discounts": [
            {
                "type": discount.type,
                "sourceId": discount.source_id,
                "title": discount.title,
                "amountCents": discount.amount_cents,
                "quantity": None if discount.quantity is None else float(discount.quantity),
            }
            for discount in priced.discounts
        ],
        "unappliedCoupons": [describe_skipped_coupon(skipped) for skipped in priced.skipped_coupons],
        "campaigns": [
            describe_advance(advance) for advance in priced.campaign_advances if not advance.is_surplus
        ],
        "unrecordedDiscountIds": priced.unrecorded_ids,
    }


def convert_to_columns(result: BasketResult) -> dict[str, object]:
    return {name: result[field] for name, field in (TOTAL_FIELDS | DETAIL_FIELDS).items()}


def restore_result(transaction: TillTransaction, receipt: Receipt | None) -> BasketResult:
    """Return the first response again. `receipt` is None once the account is deleted."""
    totals = {field: getattr(transaction, name) for name, field in TOTAL_FIELDS.items()}
    return totals | {
        field: getattr(receipt, name) if receipt else [] for name, field in DETAIL_FIELDS.items()
    }


def describe_skipped_coupon(skipped: SkippedCoupon) -> dict[str, object]:
    coupon, reason, shortfall_cents = skipped
    fields: dict[str, object] = {"couponId": coupon.id, "title": coupon.title, "reason": reason}
    if shortfall_cents is not None:
        fields.update(shortfallCents=shortfall_cents, minSpendCents=coupon.min_spend_cents)
    return fields


def describe_advance(advance: CampaignAdvance) -> dict[str, object]:
    campaign = advance.campaign
    return {
        "campaignId": campaign.id,
        "title": campaign.title,
        "type": campaign.type,
        "count": cap_at_goal(advance.after.total, campaign.goal),
        "goal": campaign.goal,
        "bonusPoints": advance.bonus_points,
    }
