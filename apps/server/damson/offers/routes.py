import gzip

from apiflask import APIBlueprint
from flask import Response, request

from damson.accounts.authentication import shopper_auth
from damson.offers.listing import get_offers_body
from damson.offers.schemas import OfferCollection, OfferQuery

blueprint = APIBlueprint("offers", __name__)


@blueprint.get("/offers")
@blueprint.auth_required(shopper_auth)
@blueprint.input(OfferQuery, location="query")
@blueprint.output(OfferCollection)
@blueprint.doc(responses={304: "`If-None-Match` holds the current ETag"})
def list_offers(query_data: OfferQuery) -> Response:
    """List today's offers by category and title"""
    body = get_offers_body(query_data.store_id)
    # The ETag is weak because both encodings share it.
    headers = {"ETag": f'W/"{body.etag}"', "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
    if request.if_none_match.contains_weak(body.etag):
        return Response(status=304, headers=headers)
    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(body.gzip_bytes, headers=headers, content_type="application/json")
    return Response(gzip.decompress(body.gzip_bytes), headers=headers, content_type="application/json")
