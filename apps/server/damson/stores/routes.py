from apiflask import APIBlueprint
from sqlalchemy import select

from damson.accounts.authentication import shopper_auth
from damson.core.database import db
from damson.stores.models import Store
from damson.stores.schemas import StoreCollection

blueprint = APIBlueprint("stores", __name__)


@blueprint.get("/stores")
@blueprint.auth_required(shopper_auth)
@blueprint.output(StoreCollection)
def list_stores() -> dict[str, object]:
    """List the stores by city and name"""
    return {"items": db.session.scalars(select(Store).order_by(Store.city, Store.name, Store.code)).all()}
