"""A stand-in for a store's till."""

import random
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from apiflask import APIBlueprint
from flask import Response, current_app
from sqlalchemy import select

from damson.accounts.models import User
from damson.accounts.service import get_qr_payload
from damson.core.clock import get_now, get_retailer_date
from damson.core.database import db
from damson.core.errors import NotFoundError
from damson.core.schemas import Schema, Text
from damson.offers.service import list_valid_offers
from damson.stores.models import Store
from damson.till import service
from damson.till.catalogue import catalogues
from damson.till.keys import Till, create_key
from damson.till.pricing_types import BasketLine
from damson.till.results import BasketResult
from damson.till.shopper_state import get_shopper_id, read_shopper_state

blueprint = APIBlueprint("stub_till", __name__)

OFFER_LINE_COUNT = 4
UNKNOWN_PRICE_CENTS = 449
REGULAR_LINES = (
    BasketLine("STUB-1", Decimal("0.734"), 219, title="Loose tomatoes"),
    BasketLine("STUB-2", Decimal(1), 129, title="Red onions"),
    BasketLine("STUB-3", Decimal(2), 178, title="Chopped tomatoes"),
    BasketLine("STUB-4", Decimal(1), 249, title="Basmati rice"),
    BasketLine("STUB-5", Decimal(1), 159, title="Porridge oats"),
    BasketLine("STUB-6", Decimal(1), 89, title="Cucumber"),
)
DEPOSIT_LINE = BasketLine("STUB-DEPOSIT", Decimal(2), 50, is_eligible=False, title="Bottle deposit")


class Checkout(Schema):
    qr_payload: Text
    # Passed on unchecked, so that /till/report is the one to validate them.
    lines: list[Any] | None = None
    till_txn_id: Text | None = None


def build_basket_lines(user_id: UUID, store: Store, scanned_at: datetime) -> list[BasketLine]:
    """Return some offers, a product for each activated coupon and voucher, and a few regular goods."""
    generator = random.Random(scanned_at.timestamp())
    scan_date = get_retailer_date(scanned_at)
    offers = {
        offer.product_ref: offer
        for offer in list_valid_offers(scan_date)
        if not offer.store_ids or store.id in offer.store_ids
    }
    state = read_shopper_state(user_id, scan_date)
    coupons = catalogues.get(state.content_version, scan_date).find_coupons(state.coupon_ids)
    titles = {min(coupon.product_refs): coupon.title for coupon in coupons if coupon.product_refs}
    titles |= {voucher.product_ref: voucher.title for voucher in state.vouchers if voucher.product_ref}

    lines = [
        BasketLine(product_ref, Decimal(1), UNKNOWN_PRICE_CENTS, title=title)
        for product_ref, title in titles.items()
        if product_ref not in offers
    ]
    sampled_refs = generator.sample(list(offers), min(OFFER_LINE_COUNT, len(offers)))
    for product_ref in dict.fromkeys([*titles, *sampled_refs]):
        if offer := offers.get(product_ref):
            quantity = generator.choice((1, 1, 2))
            amount_cents = offer.regular_price_cents * quantity
            lines.append(BasketLine(product_ref, Decimal(quantity), amount_cents, title=offer.title))
    return [*lines, *generator.sample(REGULAR_LINES, 3), DEPOSIT_LINE]


def report_past_basket(
    user_id: UUID, store: Store, scanned_at: datetime, lines: list[BasketLine] | None = None
) -> BasketResult:
    """Record a basket as if it had been reported at `scanned_at`, however long ago. The caller commits."""
    db.session.flush()
    lines = build_basket_lines(user_id, store, scanned_at) if lines is None else lines
    basket = service.Basket(uuid4().hex, get_qr_payload(user_id), scanned_at, lines)
    return service.report_basket(Till(store.id, store.name), basket, now=scanned_at)


@cache
def get_till_key(store_id: UUID) -> str:
    key = create_key(store_id, "Stub till")
    db.session.commit()
    return key


def choose_store(user_id: UUID) -> Store:
    """Return the shopper's preferred store, or else the first."""
    preferred_id = db.session.get_one(User, user_id).preferred_store_id
    store = db.session.scalar(select(Store).order_by(Store.id != preferred_id, Store.code).limit(1))
    if store is None:
        raise NotFoundError("store")
    return store


@blueprint.post("/dev/checkout")
@blueprint.input(Checkout)
def check_out(json_data: Checkout) -> Response:
    """Report a basket through /till/report and return its response"""
    now = get_now()
    user_id = get_shopper_id(json_data.qr_payload, now, lock=False)
    store = choose_store(user_id)
    lines = json_data.lines
    if lines is None:
        basket_lines = build_basket_lines(user_id, store, now)
        lines = [line._asdict() | {"quantity": float(line.quantity)} for line in basket_lines]
    headers = {"Authorization": f"Bearer {get_till_key(store.id)}"}
    body = {
        "tillTxnId": json_data.till_txn_id or uuid4().hex,
        "qrPayload": json_data.qr_payload,
        "scannedAt": now.isoformat(),
        "lines": lines,
    }
    # Returns the connection to the pool. The new context gives the inner request its own session.
    db.session.commit()
    with current_app.app_context():
        response = current_app.test_client().post("/till/report", json=body, headers=headers)
    return Response(response.data, response.status_code, content_type="application/json")
