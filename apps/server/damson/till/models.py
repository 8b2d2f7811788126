from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from damson.core.database import Base, UuidPrimaryKey
from damson.savings.models import BasketTotals


class TillKey(Base):
    __tablename__ = "till_keys"

    id: Mapped[UuidPrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id", ondelete="CASCADE"))
    key_hash: Mapped[str] = mapped_column(unique=True)
    label: Mapped[str]
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class TillTransaction(BasketTotals, Base):
    """The anonymous record of a basket, which outlives the account so that a repeat still counts once."""

    __tablename__ = "till_transactions"
    __table_args__ = (UniqueConstraint("store_id", "till_txn_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # No foreign key: history outlives a store, and every report would take a lock on the store's row.
    store_id: Mapped[UUID]
    till_txn_id: Mapped[str]
    reported_at: Mapped[datetime]
    voided_at: Mapped[datetime | None]
