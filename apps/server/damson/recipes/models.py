from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damson.core.content import require_not_blank
from damson.core.database import Base, UuidPrimaryKey


class Ingredient(Base):
    __tablename__ = "ingredients"
    __table_args__ = (
        UniqueConstraint("recipe_id", "position"),
        require_not_blank("name"),
        # The upper bound also rejects NaN and Infinity.
        CheckConstraint("amount > 0 AND amount < 1000000", name="amount_in_range"),
    )

    id: Mapped[UuidPrimaryKey]
    recipe_id: Mapped[UUID] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"))
    position: Mapped[int]
    name: Mapped[str]
    amount: Mapped[Decimal | None]
    unit: Mapped[str | None]


class Recipe(Base):
    __tablename__ = "recipes"
    __table_args__ = (
        require_not_blank("title"),
        CheckConstraint("occasion IN ('quick', 'everyday', 'special')", name="occasion_known"),
        CheckConstraint("minutes > 0", name="minutes_positive"),
        CheckConstraint("servings > 0", name="servings_positive"),
        CheckConstraint(
            "cardinality(steps) > 0 AND array_position(steps, NULL) IS NULL", name="steps_present"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    occasion: Mapped[str]
    minutes: Mapped[int]
    servings: Mapped[int]
    image_url: Mapped[str | None]
    steps: Mapped[list[str]] = mapped_column(ARRAY(Text))

    ingredients: Mapped[list[Ingredient]] = relationship(
        order_by=Ingredient.position, lazy="raise", passive_deletes="all"
    )


class Favourite(Base):
    __tablename__ = "favourites"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    recipe_id: Mapped[UUID] = mapped_column(
        ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True, index=True
    )
