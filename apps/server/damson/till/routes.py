from typing import cast

from apiflask import APIBlueprint, HTTPTokenAuth
from flask import Response, jsonify

from damson.core.clock import get_now
from damson.core.database import db
from damson.till import service, voiding
from damson.till.keys import Till, find_till
from damson.till.models import TillTransaction
from damson.till.pricing_types import BasketLine
from damson.till.schemas import TillBasket, TillResult, VoidRequest, VoidResult

blueprint = APIBlueprint("till", __name__)

till_auth = HTTPTokenAuth(name="TillKey", description="A till's key, which decides the store.")
till_auth.verify_token(find_till)


def get_till() -> Till:
    return cast(Till, till_auth.current_user)


def convert_basket(body: TillBasket) -> service.Basket:
    applied_ids = body.applied_discount_ids
    return service.Basket(
        till_txn_id=body.till_txn_id,
        qr_payload=body.qr_payload,
        scanned_at=body.scanned_at,
        lines=[
            BasketLine(line.product_ref, line.quantity, line.amount_cents, line.is_eligible, line.title)
            for line in body.lines
        ],
        applied_ids=None if applied_ids is None else {str(source_id) for source_id in applied_ids},
    )


@blueprint.post("/till/quote")
@blueprint.auth_required(till_auth)
@blueprint.input(TillBasket)
@blueprint.output(TillResult)
def quote_basket(json_data: TillBasket) -> Response:
    """Price a basket without recording it

    Errors: 404 `customer_not_found`.
    """
    result = service.quote_basket(get_till(), convert_basket(json_data), get_now())
    # Nothing was written, but a rollback would make psycopg discard its prepared statements.
    db.session.commit()
    return jsonify(result)


@blueprint.post("/till/report")
@blueprint.auth_required(till_auth)
@blueprint.input(TillBasket)
@blueprint.output(TillResult)
def report_basket(json_data: TillBasket) -> Response:
    """Price and record a paid basket

    A repeated `tillTxnId` returns the first response and changes nothing. Errors: 404 `customer_not_found`.
    """
    result = service.report_basket(get_till(), convert_basket(json_data), get_now())
    db.session.commit()
    return jsonify(result)


@blueprint.post("/till/void")
@blueprint.auth_required(till_auth)
@blueprint.input(VoidRequest)
@blueprint.output(VoidResult)
def void_basket(json_data: VoidRequest) -> TillTransaction:
    """Reverse a reported basket

    A repeat changes nothing. Errors: 404 `transaction_not_found`.
    """
    transaction = voiding.void_basket(get_till(), json_data.till_txn_id)
    db.session.commit()
    return transaction
