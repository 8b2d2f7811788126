from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, select, update
from sqlalchemy.dialects.postgresql import insert

from damson.accounts.service import lock_user
from damson.core.clock import get_now, get_today
from damson.core.database import db
from damson.core.errors import ApiError, NotFoundError
from damson.loyalty.models import Reward, RewardVoucher
from damson.loyalty.points import deduct_points, get_balance
from damson.loyalty.rules import get_voucher_state

CLOSED_VOUCHER_VISIBILITY = timedelta(days=30)


class VoucherIdConflictError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "voucher_id_conflict", "voucherId belongs to a different redemption")


def list_rewards() -> Sequence[Reward]:
    return db.session.scalars(
        select(Reward).where(Reward.valid_to >= get_today()).order_by(Reward.point_cost, Reward.title)
    ).all()


def redeem_reward(user_id: UUID, reward_id: UUID, voucher_id: UUID) -> RewardVoucher:
    """Spend the points and issue the voucher. A repeated `voucher_id` returns the first voucher."""
    lock_user(user_id)
    if voucher := db.session.get(RewardVoucher, voucher_id):
        if voucher.user_id != user_id or voucher.reward_id not in (reward_id, None):
            raise VoucherIdConflictError
        return voucher

    reward = db.session.get(Reward, reward_id)
    if reward is None:
        raise NotFoundError("reward")
    if reward.valid_to < get_today():
        raise ApiError(409, "reward_expired", f"the reward was valid until {reward.valid_to}")
    if (balance := get_balance(user_id)) < reward.point_cost:
        message = f"the reward costs {reward.point_cost} points and the balance is {balance}"
        raise ApiError(409, "insufficient_points", message)

    _insert_voucher(user_id, reward, voucher_id)
    deduct_points(user_id, reward.point_cost, "reward", reward.title, voucher_id)
    return db.session.get_one(RewardVoucher, voucher_id)


def _insert_voucher(user_id: UUID, reward: Reward, voucher_id: UUID) -> None:
    statement = insert(RewardVoucher).values(
        id=voucher_id,
        user_id=user_id,
        reward_id=reward.id,
        title=reward.title,
        value_cents=reward.value_cents,
        product_ref=reward.product_ref,
        image_url=reward.image_url,
        state="issued",
        issued_at=get_now(),
        original_valid_to=reward.valid_to,
    )
    # The shopper's lock does not cover another shopper who sends the same id at the same time.
    if db.session.scalar(statement.on_conflict_do_nothing().returning(RewardVoucher.id)) is None:
        raise VoucherIdConflictError


def list_vouchers(user_id: UUID) -> Sequence[RewardVoucher]:
    """Return the issued vouchers and the recently used or expired ones, newest first."""
    is_visible = case(
        (RewardVoucher.state == "used", RewardVoucher.used_at >= get_now() - CLOSED_VOUCHER_VISIBILITY),
        else_=RewardVoucher.valid_to >= get_today() - CLOSED_VOUCHER_VISIBILITY,
    )
    return db.session.scalars(
        select(RewardVoucher)
        .where(RewardVoucher.user_id == user_id, is_visible)
        .order_by(RewardVoucher.issued_at.desc(), RewardVoucher.id)
    ).all()


def describe_voucher(voucher: RewardVoucher) -> dict[str, object]:
    return {
        "id": voucher.id,
        "reward_id": voucher.reward_id,
        "title": voucher.title,
        "image_url": voucher.image_url,
        "state": get_voucher_state(voucher.state, voucher.valid_to, get_today()),
        "issued_at": voucher.issued_at,
        "valid_to": voucher.valid_to,
    }


def expire_vouchers() -> None:
    # Skipping the rows that a till is writing avoids a deadlock; the next run covers them.
    overdue_ids = (
        select(RewardVoucher.id)
        .where(RewardVoucher.state == "issued", RewardVoucher.valid_to < get_today())
        .with_for_update(skip_locked=True)
    )
    db.session.execute(
        update(RewardVoucher).where(RewardVoucher.id.in_(overdue_ids)).values(state="expired"),
        execution_options={"synchronize_session": False},
    )
