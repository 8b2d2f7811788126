"""Pure coupon rules, shared by the till and the coupon listing."""

from datetime import date
from decimal import Decimal
from typing import Literal

from damson.core.money import convert_to_cents, round_half_up

CouponType = Literal["fixed", "percent"]
CouponState = Literal["available", "activated", "used_up", "expired"]


def calculate_coupon_saving(coupon_type: CouponType, value: Decimal, price_cents: int) -> int:
    """Return the cents saved on `price_cents`. `value` is in euros or percent, by `coupon_type`."""
    if coupon_type == "fixed":
        return min(convert_to_cents(value), price_cents)
    return round_half_up(price_cents * value / 100)


def get_coupon_state(*, uses_count: int | None, max_uses: int, valid_to: date, today: date) -> CouponState:
    """Return the shopper's view of a coupon. `uses_count` is None until it is activated."""
    if valid_to < today:
        return "expired"
    if uses_count is None:
        return "available"
    return "used_up" if uses_count >= max_uses else "activated"
