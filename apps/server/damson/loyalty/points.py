from uuid import UUID

from sqlalchemy import bindparam, select

from damson.core.clock import get_now
from damson.core.database import db
from damson.core.pagination import Page, fetch_page
from damson.loyalty.models import PointsAccount, PointsEntry
from damson.loyalty.rules import PointsBalance, PointsReason, adjust_balance

SELECT_POINTS = select(PointsAccount.points).where(PointsAccount.user_id == bindparam("user_id"))


def get_balance(user_id: UUID) -> int:
    return db.session.scalar(SELECT_POINTS, {"user_id": user_id}) or 0


def list_entries(user_id: UUID, cursor: str | None) -> Page[PointsEntry]:
    statement = select(PointsEntry).filter_by(user_id=user_id)
    return fetch_page(statement, PointsEntry.created_at, PointsEntry.id, cursor)


def deduct_points(user_id: UUID, points: int, reason: PointsReason, title: str, ref_id: UUID) -> None:
    """Deduct as much of `points` as the balance holds, and record the rest as owed.

    The caller holds the lock on the shopper's row, and the shopper has earned points or made a purchase.
    """
    account = db.session.get_one(PointsAccount, user_id, populate_existing=True)
    balance = adjust_balance(PointsBalance(account.points, account.owed_points), -points)
    if delta := balance.points - account.points:
        entry = PointsEntry(
            user_id=user_id, delta=delta, reason=reason, title=title, ref_id=ref_id, created_at=get_now()
        )
        db.session.add(entry)
    account.points, account.owed_points = balance
