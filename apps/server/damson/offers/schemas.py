from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from damson.core.schemas import ImageUrl, Schema
from damson.offers.rules import Unit


class OfferQuery(Schema):
    store_id: Annotated[UUID | None, BeforeValidator(lambda value: value or None)] = Field(
        default=None, description="Without it, the offers of all stores are listed."
    )


class Offer(Schema):
    id: UUID
    product_ref: str
    title: str
    category: str
    image_url: ImageUrl
    regular_price_cents: int
    offer_price_cents: int
    saving_cents: int
    discount_percent: int
    unit_size: float
    unit: Unit
    unit_price_cents: int
    valid_from: date
    valid_to: date
    keywords: list[str]


class OfferCollection(Schema):
    items: list[Offer]
