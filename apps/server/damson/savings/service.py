from datetime import datetime, time
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import defer

from damson.core.clock import get_today
from damson.core.database import db
from damson.core.errors import NotFoundError
from damson.core.pagination import Page, fetch_page
from damson.core.settings import get_settings
from damson.savings.models import Receipt, Redemption
from damson.savings.rules import list_month_starts

CHART_MONTH_COUNT = 6


def sum_savings(user_id: UUID) -> int:
    return int(db.session.scalar(select(func.sum(Redemption.saved_cents)).filter_by(user_id=user_id)) or 0)


def list_redemptions(user_id: UUID, cursor: str | None) -> Page[Redemption]:
    statement = select(Redemption).filter_by(user_id=user_id)
    return fetch_page(statement, Redemption.scanned_at, Redemption.id, cursor)


def sum_savings_by_month(user_id: UUID) -> dict[str, int]:
    """Map each recent month of RETAILER_TIMEZONE, as `2027-01` and oldest first, to the cents saved."""
    timezone = get_settings().retailer_timezone
    month_starts = list_month_starts(get_today(), CHART_MONTH_COUNT)
    month = func.to_char(func.timezone(timezone.key, Redemption.scanned_at), "YYYY-MM").label("month")
    rows = db.session.execute(
        select(month, func.sum(Redemption.saved_cents))
        .where(Redemption.user_id == user_id)
        .where(Redemption.scanned_at >= datetime.combine(month_starts[0], time(), timezone))
        .group_by(month)
    )
    sums = {label: int(saved_cents) for label, saved_cents in rows}
    return {f"{start:%Y-%m}": sums.get(f"{start:%Y-%m}", 0) for start in month_starts}


def list_receipts(user_id: UUID, cursor: str | None) -> Page[Receipt]:
    statement = select(Receipt).filter_by(user_id=user_id).options(defer(Receipt.lines))
    return fetch_page(statement, Receipt.scanned_at, Receipt.id, cursor)


def get_receipt(user_id: UUID, receipt_id: UUID) -> Receipt:
    receipt = db.session.scalar(select(Receipt).filter_by(id=receipt_id, user_id=user_id))
    if receipt is None:
        raise NotFoundError("receipt")
    return receipt
