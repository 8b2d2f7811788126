from datetime import date
from typing import Literal

RedemptionType = Literal["offer", "coupon"]
DiscountType = Literal["offer", "coupon", "voucher"]
UnappliedReason = Literal[
    "min_spend_not_met", "product_not_in_basket", "better_discount_applied", "not_applied_by_till"
]


def list_month_starts(today: date, month_count: int) -> list[date]:
    """Return the first days of the last `month_count` months, ending with the month of `today`."""
    current_index = today.year * 12 + today.month - 1
    indexes = range(current_index - month_count + 1, current_index + 1)
    return [date(index // 12, index % 12 + 1, 1) for index in indexes]
