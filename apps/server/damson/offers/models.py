from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Numeric, Text, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from damson.core.content import (
    Euros,
    TextArray,
    require_flat_array,
    require_non_negative,
    require_not_blank,
    require_positive,
    require_validity_period,
)
from damson.core.database import Base, UuidPrimaryKey
from damson.core.money import convert_to_cents
from damson.offers.rules import Unit, calculate_discount_percent, calculate_unit_price


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        require_not_blank("product_ref"),
        require_not_blank("title"),
        require_not_blank("category"),
        require_positive("regular_price"),
        require_non_negative("offer_price"),
        CheckConstraint("offer_price <= regular_price", name="offer_price_not_above_regular_price"),
        require_positive("unit_size"),
        CheckConstraint("unit IN ('kg', 'l', 'piece')", name="unit_known"),
        *require_validity_period(),
        require_flat_array("store_ids"),
        require_flat_array("keywords"),
    )

    id: Mapped[UuidPrimaryKey]
    product_ref: Mapped[str] = mapped_column(index=True)
    # Empty means every store.
    store_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    title: Mapped[str]
    category: Mapped[str]
    regular_price: Mapped[Euros]
    offer_price: Mapped[Euros]
    unit_size: Mapped[Decimal] = mapped_column(Numeric(11, 5))
    unit: Mapped[Unit] = mapped_column(Text)
    valid_from: Mapped[date]
    valid_to: Mapped[date] = mapped_column(index=True)
    image_url: Mapped[str | None]
    keywords: Mapped[TextArray]

    @property
    def regular_price_cents(self) -> int:
        return convert_to_cents(self.regular_price)

    @property
    def offer_price_cents(self) -> int:
        return convert_to_cents(self.offer_price)

    @property
    def saving_cents(self) -> int:
        return self.regular_price_cents - self.offer_price_cents

    @property
    def discount_percent(self) -> int:
        return calculate_discount_percent(self.regular_price_cents, self.offer_price_cents)

    @property
    def unit_price_cents(self) -> int:
        return calculate_unit_price(self.offer_price_cents, self.unit_size)
