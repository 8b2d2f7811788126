from apiflask import APIBlueprint
from flask import Response

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.core.compressed_body import NOT_MODIFIED_RESPONSE
from damson.offers.listing import get_offers_body
from damson.offers.schemas import OfferCollection, OfferQuery

blueprint = APIBlueprint("offers", __name__)


@blueprint.get("/offers")
@blueprint.auth_required(shopper_auth)
@blueprint.input(OfferQuery, location="query")
@blueprint.output(OfferCollection)
@blueprint.doc(responses=NOT_MODIFIED_RESPONSE)
def list_offers(query_data: OfferQuery) -> Response:
    """List today's offers by category and title"""
    return get_offers_body(get_shopper().content_version, query_data.store_id).build_response()
