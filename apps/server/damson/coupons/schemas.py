from datetime import date
from uuid import UUID

from pydantic import Field

from damson.core.schemas import ImageUrl, Schema
from damson.coupons.rules import CouponState, CouponType


class OfferSaving(Schema):
    offer_id: UUID
    pack_saving_cents: int = Field(description="What the coupon saves on one pack, after the offer.")


class Coupon(Schema):
    id: UUID
    title: str
    type: CouponType
    value_cents: int | None
    percent: float | None
    min_spend_cents: int | None
    product_refs: list[str] = Field(description="Empty for a coupon on the whole basket.")
    keywords: list[str]
    image_url: ImageUrl
    is_featured: bool
    valid_from: date
    valid_to: date
    max_uses_per_user: int
    uses_count: int
    state: CouponState
    saved_cents: int
    offer_savings: list[OfferSaving]


class CouponCollection(Schema):
    items: list[Coupon]
