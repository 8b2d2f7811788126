from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damson.accounts.models import User
from damson.core.database import Base
from damson.shopping_lists.merge import SourceType

MemberRole = Literal["owner", "member"]


class ListItem(Base):
    """The stored form of `merge.ItemState`. A deleted item stays as a tombstone."""

    __tablename__ = "list_items"
    __table_args__ = (Index("ix_list_items_undeleted", "list_id", postgresql_where=text("NOT deleted")),)

    # The key includes list_id, so an item id has no meaning under another list's URL.
    list_id: Mapped[UUID] = mapped_column(
        ForeignKey("shopping_lists.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    text: Mapped[str]
    text_updated_at: Mapped[datetime]
    quantity: Mapped[str | None]
    quantity_updated_at: Mapped[datetime]
    ticked: Mapped[bool]
    ticked_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    ticked_updated_at: Mapped[datetime]
    deleted: Mapped[bool]
    deleted_updated_at: Mapped[datetime]
    source_type: Mapped[SourceType] = mapped_column(Text)
    source_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    updated_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    updated_at: Mapped[datetime]
    # The list's revision at this item's last change.
    revision: Mapped[int] = mapped_column(BigInteger)


class ListMember(Base):
    __tablename__ = "list_members"

    list_id: Mapped[UUID] = mapped_column(
        ForeignKey("shopping_lists.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[MemberRole] = mapped_column(Text)
    joined_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise", viewonly=True)

    @property
    def first_name(self) -> str | None:
        return self.user.first_name


class ShoppingList(Base):
    """Every write to a list, its items or its members first locks this row."""

    __tablename__ = "shopping_lists"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    revision: Mapped[int] = mapped_column(BigInteger, server_default="1")
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    members: Mapped[list[ListMember]] = relationship(
        order_by=(ListMember.role != "owner", ListMember.joined_at, ListMember.user_id),
        lazy="raise",
        viewonly=True,
    )
    items: Mapped[list[ListItem]] = relationship(
        primaryjoin=lambda: and_(ListItem.list_id == ShoppingList.id, ~ListItem.deleted),
        order_by=(ListItem.created_at, ListItem.id),
        lazy="raise",
        viewonly=True,
    )


class DeletedList(Base):
    """The id of a deleted list, kept so that a replayed creation cannot bring the list back."""

    __tablename__ = "deleted_lists"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class ListInvite(Base):
    """An unused invite. A successful join deletes the row."""

    __tablename__ = "list_invites"

    code: Mapped[str] = mapped_column(primary_key=True)
    list_id: Mapped[UUID] = mapped_column(ForeignKey("shopping_lists.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
