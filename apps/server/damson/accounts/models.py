from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from damson.core.database import Base, UuidPrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    first_name: Mapped[str | None]
    preferred_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id", ondelete="SET NULL"))
    notify_consent: Mapped[bool] = mapped_column(server_default=false())
    is_setup_complete: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]


class Session(Base):
    """One signed-in phone. Deleting the row revokes its tokens."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The generation number of the newest refresh token.
    generation: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class CustomerToken(Base):
    """The token in a shopper's QR code. Replaced tokens are kept, because a till may report late."""

    __tablename__ = "customer_tokens"
    __table_args__ = (
        Index(
            "uq_customer_tokens_current", "user_id", unique=True, postgresql_where=text("replaced_at IS NULL")
        ),
    )

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    rotated_at: Mapped[datetime]
    replaced_at: Mapped[datetime | None]


class SignInCode(Base):
    """The one valid code of an address. A new request replaces the row."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(unique=True)
    code_digest: Mapped[str]
    # With SECRET_KEY, the mail job derives the code from this value. Null once the mail is sent.
    delivery_nonce: Mapped[str | None]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SignInEvent(Base):
    """An event that counts towards a per-address limit."""

    __tablename__ = "sign_in_events"
    __table_args__ = (Index(None, "email_digest", "kind"),)

    id: Mapped[UuidPrimaryKey]
    email_digest: Mapped[str]
    kind: Mapped[str]
    expires_at: Mapped[datetime]
