"""Converts a priced basket to the JSON that is both stored on its receipt and returned to the till."""

from collections.abc import Sequence
from typing import Any

from damson.loyalty.rules import cap_at_goal
from damson.savings.models import Receipt
from damson.till.models import TillTransaction
from damson.till.pricing_types import BasketLine, CampaignAdvance, PricedBasket, SkippedCoupon

# The fields of the API's TillResult, each of which is also a column of `receipts`.
BasketResult = dict[str, Any]

TOTAL_FIELDS = ("total_cents", "saved_cents", "voucher_cents", "payable_cents", "points_earned")
DETAIL_FIELDS = ("lines", "discounts", "unapplied_coupons", "campaigns", "unrecorded_discount_ids")


def build_result(lines: Sequence[BasketLine], priced: PricedBasket) -> BasketResult:
    return {
        **{name: getattr(priced, name) for name in TOTAL_FIELDS},
        "lines": [
            {
                "product_ref": line.product_ref,
                "title": line.title,
                "quantity": float(line.quantity),
                "amount_cents": line.amount_cents,
                "payable_cents": payable_cents,
                "is_eligible": line.is_eligible,
            }
            for line, payable_cents in zip(lines, priced.line_payable_cents, strict=True)
        ],
        "discounts": [
            {
                "type": discount.type,
                "source_id": discount.source_id,
                "title": discount.title,
                "amount_cents": discount.amount_cents,
                "quantity": None if discount.quantity is None else float(discount.quantity),
            }
            for discount in priced.discounts
        ],
        "unapplied_coupons": [describe_skipped_coupon(skipped) for skipped in priced.skipped_coupons],
        "campaigns": [
            describe_advance(advance) for advance in priced.campaign_advances if not advance.is_surplus
        ],
        "unrecorded_discount_ids": priced.unrecorded_ids,
    }


def restore_result(transaction: TillTransaction, receipt: Receipt | None) -> BasketResult:
    """Return the first response again. `receipt` is None once the account is deleted."""
    totals = {name: getattr(transaction, name) for name in TOTAL_FIELDS}
    return totals | {name: getattr(receipt, name) if receipt else [] for name in DETAIL_FIELDS}


def describe_skipped_coupon(skipped: SkippedCoupon) -> dict[str, object]:
    coupon, reason, shortfall_cents = skipped
    fields: dict[str, object] = {"coupon_id": coupon.id, "title": coupon.title, "reason": reason}
    if shortfall_cents is not None:
        fields.update(shortfall_cents=shortfall_cents, min_spend_cents=coupon.min_spend_cents)
    return fields


def describe_advance(advance: CampaignAdvance) -> dict[str, object]:
    campaign = advance.campaign
    return {
        "campaign_id": campaign.id,
        "title": campaign.title,
        "type": campaign.type,
        "count": cap_at_goal(advance.after.total, campaign.goal),
        "goal": campaign.goal,
        "bonus_points": advance.bonus_points,
    }
