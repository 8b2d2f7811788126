from uuid import UUID

from sqlalchemy import delete, select, update

from damson.accounts.models import User
from damson.accounts.streams import list_live_session_ids, publish_receipt
from damson.core.clock import get_now
from damson.core.database import db
from damson.core.errors import ApiError
from damson.coupons.models import CouponActivation
from damson.loyalty.campaigns import reverse_campaign_credit
from damson.loyalty.models import RewardVoucher
from damson.loyalty.points import deduct_points
from damson.savings.models import Receipt, Redemption
from damson.savings.rules import DiscountType
from damson.till.keys import Till
from damson.till.models import TillTransaction


def void_basket(till: Till, till_txn_id: str) -> TillTransaction:
    """Reverse the basket `till_txn_id`, unless it is voided already."""
    is_basket = (TillTransaction.store_id == till.store_id) & (TillTransaction.till_txn_id == till_txn_id)
    transaction_id = db.session.scalar(select(TillTransaction.id).where(is_basket))
    if transaction_id is None:
        raise ApiError(404, "transaction_not_found", "this store has not reported tillTxnId")

    # The shopper is locked before any other row, as in a report. There is none after account deletion.
    shopper = select(User.id).join(Receipt).where(Receipt.id == transaction_id)
    user_id = db.session.scalar(shopper.with_for_update(key_share=True, of=User))
    transaction = db.session.get_one(
        TillTransaction, transaction_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if transaction.voided_at is None:
        transaction.voided_at = get_now()
        db.session.execute(delete(Redemption).filter_by(receipt_id=transaction_id))
        if user_id:
            _reverse_receipt(db.session.get_one(Receipt, transaction_id))
    return transaction


def _reverse_receipt(receipt: Receipt) -> None:
    receipt.is_voided = True
    if coupon_ids := _list_source_ids(receipt, "coupon"):
        db.session.execute(
            update(CouponActivation)
            .where(CouponActivation.user_id == receipt.user_id, CouponActivation.coupon_id.in_(coupon_ids))
            .where(CouponActivation.uses_count > 0)
            .values(uses_count=CouponActivation.uses_count - 1)
        )
    if voucher_ids := _list_source_ids(receipt, "voucher"):
        db.session.execute(
            update(RewardVoucher)
            .where(RewardVoucher.id.in_(voucher_ids))
            .values(state="issued", used_at=None)
        )
    bonus_points = sum(
        reverse_campaign_credit(
            receipt.user_id,
            UUID(credit["campaignId"]),
            campaign_type=credit["type"],
            goal=credit["goal"],
            bonus_points=credit["bonusPoints"],
        )
        for credit in receipt.campaigns + receipt.surplus_stamps
    )
    points = receipt.purchase_points + bonus_points
    deduct_points(receipt.user_id, points, "void", receipt.store_name, receipt.id)
    publish_receipt(list_live_session_ids(receipt.user_id), receipt.id)


def _list_source_ids(receipt: Receipt, discount_type: DiscountType) -> list[UUID]:
    return [UUID(item["sourceId"]) for item in receipt.discounts if item["type"] == discount_type]
