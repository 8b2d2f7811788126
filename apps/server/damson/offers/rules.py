from decimal import Decimal
from typing import Literal

from damson.core.money import round_half_up

Unit = Literal["kg", "l", "piece"]


def calculate_discount_percent(regular_price_cents: int, offer_price_cents: int) -> int:
    """Round down, so that the figure never promises more than the till gives."""
    return (regular_price_cents - offer_price_cents) * 100 // regular_price_cents


def calculate_unit_price(offer_price_cents: int, unit_size: Decimal) -> int:
    return round_half_up(offer_price_cents / unit_size)
