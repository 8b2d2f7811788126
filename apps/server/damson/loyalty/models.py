from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Text, func, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from damson.core.content import (
    Euros,
    require_calendar_date,
    require_non_negative,
    require_not_blank,
    require_positive,
    require_validity_period,
)
from damson.core.database import Base, UuidPrimaryKey
from damson.core.money import convert_to_cents
from damson.loyalty.rules import CampaignType, PointsReason, VoucherState


class Campaign(Base):
    __tablename__ = "campaigns"
    __table_args__ = (
        require_not_blank("title"),
        CheckConstraint("type IN ('stamps', 'points')", name="type_known"),
        CheckConstraint("bonus_points >= 0", name="bonus_points_not_negative"),
        CheckConstraint("goal > 0", name="goal_positive"),
        CheckConstraint("type <> 'stamps' OR goal IS NOT NULL", name="stamps_have_goal"),
        require_non_negative("min_spend"),
        *require_validity_period(),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    type: Mapped[CampaignType] = mapped_column(Text)
    bonus_points: Mapped[int]
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    goal: Mapped[int | None]
    min_spend: Mapped[Euros | None]
    image_url: Mapped[str | None]

    @property
    def min_spend_cents(self) -> int | None:
        return convert_to_cents(self.min_spend) if self.min_spend else None


class CampaignProgress(Base):
    """See `rules.Progress`. A void needs the row even if the campaign is deleted, hence no foreign key."""

    __tablename__ = "campaign_progress"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    campaign_id: Mapped[UUID] = mapped_column(primary_key=True)
    total: Mapped[int] = mapped_column(BigInteger)
    paid_points: Mapped[int] = mapped_column(BigInteger)


class PointsAccount(Base):
    """`points` is the sum of the shopper's entries. Write both under the lock on the shopper's row."""

    __tablename__ = "points_accounts"
    __table_args__ = (CheckConstraint("points >= 0 AND owed_points >= 0", name="not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    points: Mapped[int] = mapped_column(BigInteger)
    owed_points: Mapped[int] = mapped_column(BigInteger)


class PointsEntry(Base):
    __tablename__ = "points_entries"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    delta: Mapped[int] = mapped_column(BigInteger)
    reason: Mapped[PointsReason] = mapped_column(Text)
    # The name of the store, campaign or reward.
    title: Mapped[str | None]
    # The voucher for a reward, otherwise the till transaction.
    ref_id: Mapped[UUID]
    created_at: Mapped[datetime]


class Reward(Base):
    """A reward with neither `value` nor `product_ref` is a gift that the till hands out."""

    __tablename__ = "rewards"
    __table_args__ = (
        require_not_blank("title"),
        CheckConstraint("point_cost > 0", name="point_cost_positive"),
        require_calendar_date("valid_to"),
        require_positive("value"),
        require_not_blank("product_ref"),
        CheckConstraint("value IS NULL OR product_ref IS NULL", name="value_or_product_ref"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    point_cost: Mapped[int]
    valid_to: Mapped[date]
    value: Mapped[Euros | None]
    product_ref: Mapped[str | None]
    image_url: Mapped[str | None]

    @property
    def value_cents(self) -> int | None:
        return convert_to_cents(self.value) if self.value else None


class RewardVoucher(Base):
    """Copies what the shopper paid for. Only the expiry follows the reward, for as long as that exists."""

    __tablename__ = "reward_vouchers"
    __table_args__ = (
        Index(None, "user_id", "issued_at"),
        Index("ix_reward_vouchers_issued", "id", postgresql_where=text("state = 'issued'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    reward_id: Mapped[UUID | None] = mapped_column(ForeignKey("rewards.id", ondelete="SET NULL"), index=True)
    title: Mapped[str]
    value_cents: Mapped[int | None]
    product_ref: Mapped[str | None]
    image_url: Mapped[str | None]
    state: Mapped[VoucherState] = mapped_column(Text)
    issued_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    original_valid_to: Mapped[date] = mapped_column()

    valid_to: Mapped[date] = column_property(
        func.coalesce(
            select(Reward.valid_to).where(Reward.id == reward_id).correlate_except(Reward).scalar_subquery(),
            original_valid_to,
        )
    )
