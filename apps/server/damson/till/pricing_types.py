"""Inputs and result of `price_basket`. Ids are lower-case UUID strings; amounts are cents."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from damson.coupons.rules import CouponType
from damson.loyalty.rules import CampaignTerms, Progress, is_goal_reached
from damson.savings.rules import DiscountType, UnappliedReason


class BasketLine(NamedTuple):
    product_ref: str
    quantity: Decimal
    amount_cents: int
    is_eligible: bool = True
    title: str | None = None


@dataclass(frozen=True, slots=True)
class OfferTerms:
    id: str
    title: str
    regular_price_cents: int
    offer_price_cents: int


@dataclass(frozen=True, slots=True)
class CouponTerms:
    """An empty `product_refs` makes it a basket coupon."""

    id: str
    title: str
    type: CouponType
    value: Decimal
    product_refs: frozenset[str]
    min_spend_cents: int
    valid_to: date


class VoucherTerms(NamedTuple):
    """A voucher with neither `product_ref` nor `value_cents` is a gift that the till hands out."""

    id: str
    title: str
    product_ref: str | None
    value_cents: int | None


@dataclass(slots=True)
class Promotions:
    """What is valid for this shopper, store and date. `vouchers` are ordered oldest first."""

    offers_by_product_ref: Mapping[str, Sequence[OfferTerms]] = field(default_factory=dict)
    coupons: Sequence[CouponTerms] = ()
    vouchers: Sequence[VoucherTerms] = ()
    campaigns: Sequence[CampaignTerms] = ()
    progress_by_campaign_id: Mapping[str, Progress] = field(default_factory=dict)


@dataclass(slots=True)
class AppliedDiscount:
    """`quantity` is that of an offer's matched lines."""

    type: DiscountType
    source_id: str
    title: str
    amount_cents: int
    quantity: Decimal | None = None


class SkippedCoupon(NamedTuple):
    coupon: CouponTerms
    reason: UnappliedReason
    shortfall_cents: int | None = None


class CampaignAdvance(NamedTuple):
    campaign: CampaignTerms
    before: Progress
    after: Progress

    @property
    def bonus_points(self) -> int:
        return self.after.paid_points - self.before.paid_points

    @property
    def is_surplus(self) -> bool:
        """Whether this is a stamp on a card that was complete already."""
        return self.bonus_points == 0 and is_goal_reached(self.before.total, self.campaign.goal)


@dataclass(slots=True)
class PricedBasket:
    """`line_payable_cents` is in request order. `unrecorded_ids` were named by the till but did not apply."""

    total_cents: int
    line_payable_cents: list[int]
    discounts: list[AppliedDiscount]
    skipped_coupons: list[SkippedCoupon]
    unrecorded_ids: list[str]
    purchase_points: int
    campaign_advances: list[CampaignAdvance]

    @property
    def saved_cents(self) -> int:
        return self._sum_discounts("offer", "coupon")

    @property
    def voucher_cents(self) -> int:
        return self._sum_discounts("voucher")

    @property
    def payable_cents(self) -> int:
        return sum(self.line_payable_cents)

    @property
    def points_earned(self) -> int:
        return self.purchase_points + sum(advance.bonus_points for advance in self.campaign_advances)

    def _sum_discounts(self, *types: DiscountType) -> int:
        return sum(discount.amount_cents for discount in self.discounts if discount.type in types)
