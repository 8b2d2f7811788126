from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from damson.core.database import db
from damson.core.errors import NotFoundError
from damson.recipes.models import Favourite, Recipe


def get_recipes() -> Sequence[Recipe]:
    statement = select(Recipe).options(selectinload(Recipe.ingredients)).order_by(Recipe.title, Recipe.id)
    return db.session.scalars(statement).all()


def get_favourites(user_id: UUID) -> Sequence[Favourite]:
    return db.session.scalars(
        select(Favourite).filter_by(user_id=user_id).order_by(Favourite.recipe_id)
    ).all()


def add_favourite(user_id: UUID, recipe_id: UUID) -> None:
    if db.session.get(Recipe, recipe_id) is None:
        raise NotFoundError("recipe")
    db.session.execute(
        insert(Favourite).values(user_id=user_id, recipe_id=recipe_id).on_conflict_do_nothing()
    )


def remove_favourite(user_id: UUID, recipe_id: UUID) -> None:
    db.session.execute(delete(Favourite).filter_by(user_id=user_id, recipe_id=recipe_id))
