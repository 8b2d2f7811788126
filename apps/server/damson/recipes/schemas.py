from typing import Literal
from uuid import UUID

from damson.core.schemas import ImageUrl, Schema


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
    image_url: ImageUrl
    steps: list[str]
    ingredients: list[Ingredient]


class RecipeCollection(Schema):
    items: list[Recipe]


class Favourite(Schema):
    recipe_id: UUID


class FavouriteCollection(Schema):
    items: list[Favourite]
