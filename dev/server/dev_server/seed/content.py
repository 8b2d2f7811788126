"""Seeds the content tables."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from damson.content_import.numbers import parse_pack_size
from damson.core.clock import get_today
from damson.core.database import Base, db
from damson.coupons.models import Coupon
from damson.loyalty.models import Campaign, Reward
from damson.media.service import store_image
from damson.offers.models import Offer
from damson.recipes.models import Ingredient, Recipe
from damson.stores.models import Store
from dev_server.seed.files import SEED_DIRECTORY, derive_id, read_entries

REFRESHED_COLUMNS = ("valid_from", "valid_to", "image_url")


class ContentEntry(BaseModel):
    """The declared fields need converting. Every other field is a column, and is written as it is."""

    model_config = ConfigDict(extra="allow")

    def get_columns(self) -> dict[str, object]:
        return dict(self.model_extra or {})


class OfferEntry(ContentEntry):
    product_ref: str
    size: str
    days: tuple[int, int]
    stores: tuple[str, ...] = ()


class PromotionEntry(ContentEntry):
    key: str
    image: str
    days: tuple[int, int]


class RewardEntry(ContentEntry):
    key: str
    image: str
    days_left: int


class RecipeEntry(ContentEntry):
    key: str
    ingredients: list[ContentEntry]


def seed_content() -> None:
    for store in read_entries("stores", "stores", ContentEntry):
        db.session.execute(insert(Store).values(store.get_columns()).on_conflict_do_nothing())
    seed_offers()
    for coupon in read_entries("coupons", "coupons", PromotionEntry):
        write_promotion(Coupon, coupon)
    for campaign in read_entries("loyalty", "campaigns", PromotionEntry):
        write_promotion(Campaign, campaign)
    for reward in read_entries("loyalty", "rewards", RewardEntry):
        columns = {
            "valid_to": get_today() + timedelta(reward.days_left),
            "image_url": store_seed_image("products", reward.image),
        }
        write_row(Reward, reward.key, reward.get_columns() | columns)
    for recipe in read_entries("recipes", "recipes", RecipeEntry):
        write_recipe(recipe)


def seed_offers() -> None:
    for offer in read_entries("offers", "offers", OfferEntry):
        columns = {
            "product_ref": offer.product_ref,
            "store_ids": find_store_ids(offer.stores),
            "image_url": store_seed_image("products", offer.product_ref),
            **parse_pack_size(offer.size)._asdict(),
            **build_period(offer.days),
        }
        write_row(Offer, offer.product_ref, offer.get_columns() | columns)


def write_promotion(model: type[Base], entry: PromotionEntry) -> None:
    columns = {"image_url": store_seed_image("products", entry.image), **build_period(entry.days)}
    write_row(model, entry.key, entry.get_columns() | columns)


def write_recipe(recipe: RecipeEntry) -> None:
    recipe_id = derive_id(Recipe, recipe.key)
    write_row(
        Recipe, recipe.key, recipe.get_columns() | {"image_url": store_seed_image("recipes", recipe.key)}
    )
    if not db.session.scalar(select(Ingredient.id).filter_by(recipe_id=recipe_id).limit(1)):
        db.session.add_all(
            Ingredient(recipe_id=recipe_id, position=position, **ingredient.get_columns())
            for position, ingredient in enumerate(recipe.ingredients, start=1)
        )


def write_row(model: type[Base], key: str, columns: Mapping[str, object]) -> None:
    """Insert the row. If it exists, update only REFRESHED_COLUMNS, so that a developer's edits survive."""
    statement = insert(model).on_conflict_do_update(
        index_elements=["id"],
        set_={name: insert(model).excluded[name] for name in REFRESHED_COLUMNS if name in columns},
    )
    db.session.execute(statement, {"id": derive_id(model, key), **columns})


def find_store_ids(codes: Sequence[str]) -> list[UUID]:
    return list(db.session.scalars(select(Store.id).where(Store.code.in_(codes)))) if codes else []


def build_period(day_offsets: tuple[int, int]) -> dict[str, date]:
    valid_from, valid_to = (get_today() + timedelta(offset) for offset in day_offsets)
    return {"valid_from": valid_from, "valid_to": valid_to}


def store_seed_image(directory_name: str, image_name: str) -> str:
    return store_image(SEED_DIRECTORY / "images" / directory_name / f"{image_name}.webp")
