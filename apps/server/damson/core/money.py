from decimal import ROUND_HALF_UP, Decimal


def round_half_up(amount: Decimal) -> int:
    return int(amount.to_integral_value(ROUND_HALF_UP))


def convert_to_cents(euros: Decimal) -> int:
    return round_half_up(euros * 100)
