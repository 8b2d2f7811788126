from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from damson.core.schemas import Schema
from damson.loyalty.rules import CampaignType
from damson.savings.rules import DiscountType, RedemptionType, UnappliedReason

OmittedIfNone = Annotated[int | SkipJsonSchema[None], Field(exclude_if=lambda value: value is None)]


class Redemption(Schema):
    id: UUID
    receipt_id: UUID
    type: RedemptionType
    coupon_id: UUID | None
    offer_id: UUID | None
    title: str
    store_name: str
    saved_cents: int
    scanned_at: datetime


class SavingsPage(Schema):
    total_cents: int
    items: list[Redemption]
    next_cursor: str | None


class MonthlySaving(Schema):
    month: str = Field(examples=["2027-01"])
    saved_cents: int


class MonthlySavingCollection(Schema):
    items: list[MonthlySaving]


class Discount(Schema):
    type: DiscountType
    source_id: UUID
    title: str
    amount_cents: int
    quantity: float | None = Field(description="For an offer, the quantity of the lines that it matched.")


class UnappliedCoupon(Schema):
    """The two amounts are present when `reason` is `min_spend_not_met`."""

    coupon_id: UUID
    title: str
    reason: UnappliedReason
    shortfall_cents: OmittedIfNone = Field(default_factory=lambda: None)
    min_spend_cents: OmittedIfNone = Field(default_factory=lambda: None)


class CampaignCredit(Schema):
    campaign_id: UUID
    title: str
    type: CampaignType
    count: int
    goal: int | None
    bonus_points: int = Field(description="Paid by this basket.")


class ReceiptLine(Schema):
    product_ref: str
    title: str | None
    quantity: float
    amount_cents: int
    payable_cents: int
    is_eligible: bool


class BasketSummary(Schema):
    total_cents: int
    saved_cents: int = Field(description="Deducted by offers and coupons.")
    voucher_cents: int
    payable_cents: int
    points_earned: int = Field(description="Bonuses included, before any withholding.")
    discounts: list[Discount]


class BasketDetails(BasketSummary):
    lines: list[ReceiptLine]
    unapplied_coupons: list[UnappliedCoupon]
    campaigns: list[CampaignCredit]


class ReceiptSummary(BasketSummary):
    id: UUID
    store_name: str
    scanned_at: datetime
    reported_at: datetime
    is_voided: bool


class Receipt(ReceiptSummary, BasketDetails):
    pass


class ReceiptPage(Schema):
    items: list[ReceiptSummary]
    next_cursor: str | None
