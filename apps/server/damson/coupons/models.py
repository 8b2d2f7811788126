from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text, false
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
from damson.coupons.rules import CouponType


class Coupon(Base):
    __tablename__ = "coupons"
    __table_args__ = (
        require_not_blank("title"),
        CheckConstraint("type IN ('fixed', 'percent')", name="type_known"),
        require_positive("value"),
        CheckConstraint("type <> 'percent' OR value <= 100", name="percentage_not_above_100"),
        require_non_negative("min_spend"),
        CheckConstraint("max_uses_per_user > 0", name="max_uses_per_user_positive"),
        *require_validity_period(),
        require_flat_array("product_refs"),
        require_flat_array("keywords"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    type: Mapped[CouponType] = mapped_column(Text)
    # Euros for a fixed coupon, percent otherwise.
    value: Mapped[Euros]
    valid_from: Mapped[date]
    valid_to: Mapped[date] = mapped_column(index=True)
    # Empty means the whole basket.
    product_refs: Mapped[TextArray]
    min_spend: Mapped[Euros | None]
    max_uses_per_user: Mapped[int] = mapped_column(server_default="1")
    external_ref: Mapped[str | None] = mapped_column(unique=True)
    is_featured: Mapped[bool] = mapped_column(server_default=false())
    image_url: Mapped[str | None]
    keywords: Mapped[TextArray]

    @property
    def min_spend_cents(self) -> int | None:
        return convert_to_cents(self.min_spend) if self.min_spend else None


class CouponActivation(Base):
    __tablename__ = "coupon_activations"
    __table_args__ = (CheckConstraint("uses_count >= 0", name="uses_count_not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    coupon_id: Mapped[UUID] = mapped_column(
        ForeignKey("coupons.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    activated_at: Mapped[datetime]
    uses_count: Mapped[int] = mapped_column(server_default="0")
