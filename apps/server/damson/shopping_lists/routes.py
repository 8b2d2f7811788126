from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, make_response, render_template

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.core.database import db
from damson.core.errors import NotFoundError
from damson.core.rate_limits import limiter
from damson.core.settings import build_public_url
from damson.shopping_lists import items, members, schemas, service
from damson.shopping_lists.events import publish_to_members
from damson.shopping_lists.merge import ItemEdit
from damson.shopping_lists.models import ShoppingList
from damson.shopping_lists.rules import parse_invite_code

JOIN_RATE_LIMIT = "10 per minute; 100 per day"
HTML_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "An HTML page", "content": {"text/html": {"schema": {"type": "string"}}}}
}

blueprint = APIBlueprint("shopping_lists", __name__, template_folder="templates")


def commit_with_list(list_id: UUID) -> ShoppingList:
    """Read the list before committing, so that a failed read cannot follow a successful write."""
    shopping_list = service.get_list(list_id, get_shopper().id)
    db.session.commit()
    return shopping_list


@blueprint.get("/lists")
@blueprint.auth_required(shopper_auth)
@blueprint.output(schemas.ShoppingListCollection)
def list_lists() -> dict[str, object]:
    """List the shopper's lists, oldest first, with their members and items"""
    return {"items": service.get_lists(get_shopper().id)}


@blueprint.post("/lists")
@blueprint.auth_required(shopper_auth)
@blueprint.input(schemas.NewList)
@blueprint.output(schemas.ShoppingList)
def create_list(json_data: schemas.NewList) -> ShoppingList:
    """Create a list

    A repeat changes nothing, and is 404 once the list is deleted. Errors: 409 `list_limit_reached`.
    """
    service.create_list(json_data.id, get_shopper().id, json_data.name)
    return commit_with_list(json_data.id)


@blueprint.get("/lists/<uuid:list_id>")
@blueprint.auth_required(shopper_auth)
@blueprint.output(schemas.ShoppingList)
def get_list(list_id: UUID) -> ShoppingList:
    """Get a list with its members and items"""
    return service.get_list(list_id, get_shopper().id)


@blueprint.patch("/lists/<uuid:list_id>")
@blueprint.auth_required(shopper_auth)
@blueprint.input(schemas.ListChanges)
@blueprint.output(schemas.ShoppingList)
def rename_list(list_id: UUID, json_data: schemas.ListChanges) -> ShoppingList:
    """Rename a list"""
    service.rename_list(list_id, get_shopper().id, json_data.name)
    return commit_with_list(list_id)


@blueprint.delete("/lists/<uuid:list_id>")
@blueprint.auth_required(shopper_auth)
@blueprint.output({}, status_code=204)
def delete_list(list_id: UUID) -> None:
    """Delete a list for all its members

    A repeat changes nothing. Errors: 403 `not_list_owner`.
    """
    service.delete_list(list_id, get_shopper().id)
    db.session.commit()


@blueprint.get("/lists/<uuid:list_id>/items")
@blueprint.auth_required(shopper_auth)
@blueprint.output(schemas.ListItemCollection)
def list_items(list_id: UUID) -> dict[str, object]:
    """List the undeleted items of a list, oldest first"""
    return {"items": service.get_list(list_id, get_shopper().id).items}


@blueprint.put("/lists/<uuid:list_id>/items/<uuid:item_id>")
@blueprint.auth_required(shopper_auth)
@blueprint.input(schemas.ListItemEdit)
@blueprint.output(schemas.ListItem)
def edit_item(list_id: UUID, item_id: UUID, json_data: schemas.ListItemEdit) -> schemas.ListItem:
    """Create, change, delete or restore an item

    Each field keeps the edit with the latest `updatedAt`; a future time counts as the server's.
    Errors: 409 `list_full`.
    """
    edit = ItemEdit(**json_data.model_dump(), author_id=get_shopper().id)
    item = schemas.ListItem.model_validate(items.edit_item(list_id, item_id, edit))
    # A repeated edit is published too: its first request may have died between commit and publication.
    publish_to_members(list_id, "item", item.model_dump(mode="json", by_alias=True))
    db.session.commit()
    return item


@blueprint.delete("/lists/<uuid:list_id>/members/<uuid:user_id>")
@blueprint.auth_required(shopper_auth)
@blueprint.output({}, status_code=204)
def remove_member(list_id: UUID, user_id: UUID) -> None:
    """Leave a list or, as its owner, remove a member

    Errors: 403 `not_list_owner`, 409 `owner_cannot_leave`.
    """
    members.remove_member(list_id, member_id=user_id, acting_user_id=get_shopper().id)
    db.session.commit()


@blueprint.post("/lists/<uuid:list_id>/invites")
@blueprint.auth_required(shopper_auth)
@blueprint.output(schemas.ListInvite)
def create_invite(list_id: UUID) -> schemas.ListInvite:
    """Create a single-use invite that is valid for 48 hours

    Errors: 403 `not_list_owner`.
    """
    invite = members.create_invite(list_id, get_shopper().id)
    db.session.commit()
    url = build_public_url(f"/join/{invite.code}")
    return schemas.ListInvite(code=invite.code, expires_at=invite.expires_at, url=url)


@blueprint.post("/lists/join")
@blueprint.auth_required(shopper_auth)
@limiter.limit(JOIN_RATE_LIMIT, key_func=lambda: str(get_shopper().id))
@blueprint.input(schemas.JoinRequest)
@blueprint.output(schemas.ShoppingList)
def join_list(json_data: schemas.JoinRequest) -> ShoppingList:
    """Join a list with an invite code

    Errors: 404 `invite_invalid`, 409 `member_limit_reached`, 409 `list_limit_reached`, 429 `rate_limited`.
    """
    return commit_with_list(members.join_list(json_data.code, get_shopper().id))


@blueprint.get("/join/<code>")
@blueprint.doc(responses=HTML_RESPONSES)
def show_invite_page(code: str) -> Response:
    """Show an invite code and a link that opens the app

    The page is the same for a valid and an unknown code.
    """
    canonical_code = parse_invite_code(code)
    if canonical_code is None:
        raise NotFoundError("invite page")
    response = make_response(render_template("invite.html", code=canonical_code))
    response.headers["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
    return response
