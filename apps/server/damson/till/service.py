"""Quote and report. A report runs three statements whatever the basket's size: lock, read and write."""

from collections.abc import Sequence, Set
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from damson.accounts.streams import publish_receipt
from damson.core.clock import get_retailer_date
from damson.core.database import db
from damson.core.errors import ApiError, ValidationFailedError
from damson.savings.models import Receipt
from damson.till.catalogue import catalogues
from damson.till.keys import Till
from damson.till.models import TillTransaction
from damson.till.pricing import price_basket
from damson.till.pricing_types import BasketLine, PricedBasket, Promotions
from damson.till.recording import record_basket
from damson.till.results import (
    BasketResult,
    build_result,
    convert_to_columns,
    describe_advance,
    restore_result,
)
from damson.till.shopper_state import ShopperState, get_shopper_id, read_shopper_state

MAX_REPORT_DELAY = timedelta(days=7)
MAX_CLOCK_SKEW = timedelta(minutes=5)


class Basket(NamedTuple):
    till_txn_id: str
    qr_payload: str
    scanned_at: datetime
    lines: Sequence[BasketLine]
    applied_ids: Set[str] | None = None


def quote_basket(till: Till, basket: Basket, now: datetime) -> BasketResult:
    _check_scan_time(basket.scanned_at, now)
    user_id = get_shopper_id(basket.qr_payload, _convert_to_utc(basket.scanned_at), lock=False)
    priced, _ = _price_for_shopper(till, basket, user_id)
    return build_result(basket.lines, priced)


def report_basket(till: Till, basket: Basket, now: datetime) -> BasketResult:
    """Record `basket`, or return the first response if its `till_txn_id` has been reported before."""
    try:
        return _record_new_basket(till, basket, now)
    except ApiError:
        # A repeat succeeds even if its token or its scan time would be refused by now.
        if first_result := _find_first_result(till, basket.till_txn_id):
            return first_result
        raise


def _record_new_basket(till: Till, basket: Basket, now: datetime) -> BasketResult:
    _check_scan_time(basket.scanned_at, now)
    scanned_at = _convert_to_utc(basket.scanned_at)
    user_id = get_shopper_id(basket.qr_payload, scanned_at, lock=True)
    priced, state = _price_for_shopper(till, basket, user_id)
    result = build_result(basket.lines, priced)
    receipt_id = uuid4()
    receipt = convert_to_columns(result) | {
        "id": receipt_id,
        "user_id": user_id,
        "store_name": till.store_name,
        "scanned_at": scanned_at,
        "reported_at": now,
        "is_voided": False,
        "purchase_points": priced.purchase_points,
        "surplus_stamps": [describe_advance(item) for item in priced.campaign_advances if item.is_surplus],
    }
    if not record_basket(till, basket.till_txn_id, receipt, priced, state.balance):
        raise ApiError(409, "transaction_repeated", "tillTxnId has been reported before")
    publish_receipt(state.session_ids, receipt_id)
    return result


def _check_scan_time(scanned_at: datetime, now: datetime) -> None:
    if not now - MAX_REPORT_DELAY <= scanned_at <= now + MAX_CLOCK_SKEW:
        message = f"Must be at most 7 days before and 5 minutes after the server's time, {now.isoformat()}"
        raise ValidationFailedError({"field": "scannedAt", "message": message})


def _convert_to_utc(timestamp: datetime) -> datetime:
    """PostgreSQL refuses offsets beyond 15:59 hours, which ISO 8601 allows."""
    return timestamp.astimezone(UTC)


def _price_for_shopper(till: Till, basket: Basket, user_id: UUID) -> tuple[PricedBasket, ShopperState]:
    scan_date = get_retailer_date(basket.scanned_at)
    state = read_shopper_state(user_id, scan_date)
    catalogue = catalogues.get(state.content_version, scan_date)
    promotions = Promotions(
        offers_by_product_ref=catalogue.find_offers(till.store_id, basket.lines),
        coupons=catalogue.find_coupons(state.coupon_ids),
        vouchers=state.vouchers,
        campaigns=catalogue.campaigns,
        progress_by_campaign_id=state.progress_by_campaign_id,
    )
    return price_basket(basket.lines, promotions, basket.applied_ids), state


def _find_first_result(till: Till, till_txn_id: str) -> BasketResult | None:
    row = db.session.execute(
        select(TillTransaction, Receipt)
        .outerjoin(Receipt)
        .where(TillTransaction.store_id == till.store_id, TillTransaction.till_txn_id == till_txn_id)
    ).first()
    return restore_result(*row) if row else None
