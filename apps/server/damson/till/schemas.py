from datetime import datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    StrictBool,
    StrictInt,
    WithJsonSchema,
    model_validator,
)

from damson.core.schemas import Schema, Text
from damson.savings.schemas import BasketDetails

MAX_LINE_COUNT = 1000
MAX_LINE_CENTS = 10_000_000
MAX_TITLE_LENGTH = 200
MAX_QUANTITY = 100_000

Reference = Annotated[Text, Field(min_length=1, max_length=100)]
Quantity = Annotated[
    Decimal,
    Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY, decimal_places=3),
    WithJsonSchema(
        {
            "type": "number",
            "minimum": -MAX_QUANTITY,
            "maximum": MAX_QUANTITY,
            "description": "At most 3 decimals. Only an ineligible line may be negative.",
        }
    ),
]


def clean_title(title: str) -> str | None:
    """A title is only displayed, so it is never a reason to refuse a paid basket."""
    return title.replace("\x00", "").strip()[:MAX_TITLE_LENGTH] or None


class TillLine(Schema):
    product_ref: Reference
    title: Annotated[str, AfterValidator(clean_title)] | None = Field(
        default=None, description="Truncated to 200 characters."
    )
    quantity: Quantity
    amount_cents: StrictInt = Field(
        ge=-MAX_LINE_CENTS,
        le=MAX_LINE_CENTS,
        description="The line's total before discounts. Only an ineligible line may be negative.",
    )
    is_eligible: StrictBool = Field(default=True, description="False for deposits, tobacco and gift cards.")

    @model_validator(mode="after")
    def check_sign(self) -> Self:
        if self.is_eligible and (self.amount_cents < 0 or self.quantity < 0):
            raise ValueError("a negative amountCents or quantity requires isEligible: false")
        return self


class TillBasket(Schema):
    till_txn_id: Reference = Field(description="Unique within the store.")
    qr_payload: Text = Field(max_length=4296, description="The scanned text.")
    scanned_at: AwareDatetime = Field(description="At most 7 days old and 5 minutes ahead.")
    lines: list[TillLine] = Field(max_length=MAX_LINE_COUNT)
    applied_discount_ids: list[UUID] | None = Field(
        default=None,
        max_length=5000,
        description="The `sourceId` of each discount that the till deducted. Default: all that apply.",
    )


class TillResult(BasketDetails):
    unrecorded_discount_ids: list[UUID] = Field(description="The `appliedDiscountIds` that do not apply.")


class VoidRequest(Schema):
    till_txn_id: Reference


class VoidResult(Schema):
    till_txn_id: str
    voided_at: datetime
