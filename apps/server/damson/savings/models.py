"""A shopper's history. Rows copy titles and amounts and hold no foreign key to content or stores,
so that staff edits and deletions never rewrite them."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from damson.core.database import Base, UuidPrimaryKey
from damson.savings.rules import RedemptionType

# In the form of the API, with camelCase keys.
JsonRows = Annotated[list[dict[str, Any]], mapped_column(JSON)]


class BasketTotals:
    total_cents: Mapped[int] = mapped_column(BigInteger)
    saved_cents: Mapped[int] = mapped_column(BigInteger)
    voucher_cents: Mapped[int] = mapped_column(BigInteger)
    payable_cents: Mapped[int] = mapped_column(BigInteger)
    points_earned: Mapped[int] = mapped_column(BigInteger)


class Receipt(BasketTotals, Base):
    """The personal part of a till transaction, whose id it shares. It is deleted with the account."""

    __tablename__ = "receipts"
    __table_args__ = (Index(None, "user_id", "scanned_at", "id"),)

    id: Mapped[UUID] = mapped_column(ForeignKey("till_transactions.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    store_name: Mapped[str]
    scanned_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    is_voided: Mapped[bool]
    purchase_points: Mapped[int]
    discounts: Mapped[JsonRows]
    lines: Mapped[JsonRows]
    unapplied_coupons: Mapped[JsonRows]
    campaigns: Mapped[JsonRows]
    # Stamps on a card that was complete already. They are not shown, but a void reverses them.
    surplus_stamps: Mapped[JsonRows]
    unrecorded_discount_ids: Mapped[list[str]] = mapped_column(JSON)


class Redemption(Base):
    """One offer or coupon in one basket. It outlives the account, without `user_id`."""

    __tablename__ = "redemptions"
    __table_args__ = (Index(None, "user_id", "scanned_at"),)

    id: Mapped[UuidPrimaryKey]
    receipt_id: Mapped[UUID] = mapped_column(ForeignKey("till_transactions.id"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    store_id: Mapped[UUID]
    store_name: Mapped[str]
    type: Mapped[RedemptionType] = mapped_column(Text)
    coupon_id: Mapped[UUID | None]
    offer_id: Mapped[UUID | None]
    title: Mapped[str]
    saved_cents: Mapped[int] = mapped_column(BigInteger)
    scanned_at: Mapped[datetime]
