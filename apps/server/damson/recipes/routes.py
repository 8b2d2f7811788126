from uuid import UUID

from apiflask import APIBlueprint

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.core.database import db
from damson.recipes import service
from damson.recipes.schemas import FavouriteCollection, RecipeCollection

blueprint = APIBlueprint("recipes", __name__)


@blueprint.get("/recipes")
@blueprint.auth_required(shopper_auth)
@blueprint.output(RecipeCollection)
def list_recipes() -> dict[str, object]:
    """List the recipes by title, with their ingredients"""
    return {"items": service.get_recipes()}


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
