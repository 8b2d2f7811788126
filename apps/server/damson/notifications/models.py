from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from damson.core.database import Base, UuidPrimaryKey


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("kind IN ('campaign_started', 'coupons_expiring')", name="kind"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_undelivered", "due_at", "id", postgresql_where=text("due_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    is_read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]
    # The time of the next delivery attempt. Null once the notification is delivered or read.
    due_at: Mapped[datetime | None]
    # When the subject ends. After that the notification is only shown in the inbox.
    expires_at: Mapped[datetime]


class NotifiedSubject(Base):
    """A campaign or coupon that a shopper has been told about. The primary key prevents a second message."""

    __tablename__ = "notified_subjects"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)


class PushToken(Base):
    """Belongs to a session, so it is removed when the session ends."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"), index=True)
    platform: Mapped[str]
