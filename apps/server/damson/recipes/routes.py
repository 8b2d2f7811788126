from datetime import date
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.core.clock import get_today
from damson.core.compressed_body import NOT_MODIFIED_RESPONSE, CompressedBody
from damson.core.content import ContentCache
from damson.core.database import db
from damson.recipes import service
from damson.recipes.schemas import FavouriteCollection, RecipeCollection

blueprint = APIBlueprint("recipes", __name__)


def build_recipes_body(_today: date) -> CompressedBody:
    collection = RecipeCollection.model_validate({"items": service.get_recipes()})
    return CompressedBody(collection.model_dump_json(by_alias=True).encode())


_recipe_bodies = ContentCache(build_recipes_body, max_entries=1)


@blueprint.get("/recipes")
@blueprint.auth_required(shopper_auth)
@blueprint.output(RecipeCollection)
@blueprint.doc(responses=NOT_MODIFIED_RESPONSE)
def list_recipes() -> Response:
    """List the recipes by title, with their ingredients"""
    return _recipe_bodies.get(get_shopper().content_version, get_today()).build_response()


@blueprint.get("/me/favourites")
@blueprint.auth_required(shopper_auth)
@blueprint.output(FavouriteCollection)
def list_favourites() -> dict[str, object]:
    """List the shopper's favourite recipes"""
    return {"items": service.get_favourites(get_shopper().id)}


@blueprint.put("/me/favourites/<uuid:recipe_id>")
@blueprint.auth_required(shopper_auth)
@blueprint.output({}, status_code=204)
def add_favourite(recipe_id: UUID) -> None:
    """Mark a recipe as a favourite (idempotent)"""
    service.add_favourite(get_shopper().id, recipe_id)
    db.session.commit()


@blueprint.delete("/me/favourites/<uuid:recipe_id>")
@blueprint.auth_required(shopper_auth)
@blueprint.output({}, status_code=204)
def remove_favourite(recipe_id: UUID) -> None:
    """Unmark a favourite recipe (idempotent)"""
    service.remove_favourite(get_shopper().id, recipe_id)
    db.session.commit()
