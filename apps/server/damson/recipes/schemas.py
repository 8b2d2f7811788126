from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator

from damson.core.schemas import Schema
from damson.core.settings import build_public_url


class Ingredient(Schema):
    name: str
    amount: float | None
    unit: str | None


class Recipe(Schema):
    id: UUID
    title: str
    occasion: Literal["quick", "everyday", "special"]
    minutes: int
    servings: int
    image_url: Annotated[str, AfterValidator(build_public_url)] | None
    steps: list[str]
    ingredients: list[Ingredient]


class RecipeCollection(Schema):
    items: list[Recipe]


class Favourite(Schema):
    recipe_id: UUID


class FavouriteCollection(Schema):
    items: list[Favourite]
