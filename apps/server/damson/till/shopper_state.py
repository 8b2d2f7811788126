"""Finds the shopper behind a QR code and reads all that pricing needs of them in one statement."""

from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, or_, select, text

from damson.accounts.models import CustomerToken, User
from damson.accounts.rules import QR_PAYLOAD_PREFIX
from damson.core.clock import get_now
from damson.core.database import execute_plain
from damson.core.errors import ApiError
from damson.loyalty.rules import PointsBalance, Progress
from damson.till.pricing_types import VoucherTerms

SELECT_SHOPPER = (
    select(User.id)
    .join(CustomerToken)
    .where(
        CustomerToken.token == bindparam("token"),
        or_(CustomerToken.replaced_at.is_(None), CustomerToken.replaced_at > bindparam("scanned_at")),
    )
)
# FOR NO KEY UPDATE, as in `lock_user`.
LOCK_SHOPPER = SELECT_SHOPPER.with_for_update(key_share=True, of=User)

SELECT_STATE = text("""
    SELECT
        (SELECT version FROM content_versions),
        (SELECT json_build_array(points, owed_points) FROM points_accounts WHERE user_id = :user_id),
        (SELECT json_agg(coupon_id ORDER BY valid_to, coupon_id)
         FROM coupon_activations JOIN coupons ON coupons.id = coupon_id
         WHERE user_id = :user_id AND valid_to >= :on_date AND uses_count < max_uses_per_user),
        (SELECT json_agg(json_build_array(voucher.id, voucher.title, voucher.product_ref, value_cents)
                         ORDER BY issued_at, voucher.id)
         FROM reward_vouchers AS voucher LEFT JOIN rewards ON rewards.id = reward_id
         WHERE user_id = :user_id AND state <> 'used' AND coalesce(valid_to, original_valid_to) >= :on_date),
        (SELECT json_object_agg(campaign_id, json_build_array(total, paid_points))
         FROM campaign_progress WHERE user_id = :user_id),
        (SELECT json_agg(id) FROM sessions WHERE user_id = :user_id AND expires_at > :now)
""")


class ShopperState(NamedTuple):
    """`coupon_ids` are activated and have uses left. `vouchers` are unused and ordered oldest first."""

    content_version: UUID | None
    balance: PointsBalance
    coupon_ids: list[str]
    vouchers: list[VoucherTerms]
    progress_by_campaign_id: dict[str, Progress]
    # The addressees of the receipt event.
    session_ids: list[str]


def get_shopper_id(qr_payload: str, scanned_at: datetime, *, lock: bool) -> UUID:
    """Return the shopper whose token was current at `scanned_at`.

    The lock needs a statement of its own: a statement that waited for it still reads its earlier snapshot.
    """
    if qr_payload.startswith(QR_PAYLOAD_PREFIX):
        parameters = {"token": qr_payload.removeprefix(QR_PAYLOAD_PREFIX), "scanned_at": scanned_at}
        user_id: UUID | None = execute_plain(LOCK_SHOPPER if lock else SELECT_SHOPPER, parameters).scalar()
        if user_id:
            return user_id
    raise ApiError(404, "customer_not_found", "customer not found")


def read_shopper_state(user_id: UUID, on_date: date) -> ShopperState:
    row = execute_plain(SELECT_STATE, {"user_id": user_id, "on_date": on_date, "now": get_now()}).one()
    content_version, balance, coupon_ids, vouchers, progress, session_ids = row
    return ShopperState(
        content_version=content_version,
        balance=PointsBalance(*balance or ()),
        coupon_ids=coupon_ids or [],
        vouchers=[VoucherTerms(*voucher) for voucher in vouchers or ()],
        progress_by_campaign_id={key: Progress(*values) for key, values in (progress or {}).items()},
        session_ids=session_ids or [],
    )
