from uuid import UUID

from apiflask import APIBlueprint

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.core.database import db
from damson.core.pagination import PageQuery
from damson.loyalty import campaigns, points, rewards
from damson.loyalty.schemas import (
    CampaignCollection,
    PointsPage,
    RedeemRequest,
    RewardCollection,
    Voucher,
    VoucherCollection,
)

blueprint = APIBlueprint("loyalty", __name__)


@blueprint.get("/me/points")
@blueprint.auth_required(shopper_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(PointsPage)
def list_points(query_data: PageQuery) -> dict[str, object]:
    """Get the balance and a page of points entries, newest first"""
    user_id = get_shopper().id
    page = points.list_entries(user_id, query_data.cursor)
    return {"balance": points.get_balance(user_id), "items": page.items, "next_cursor": page.next_cursor}


@blueprint.get("/campaigns")
@blueprint.auth_required(shopper_auth)
@blueprint.output(CampaignCollection)
def list_campaigns() -> dict[str, object]:
    """List the running campaigns with the shopper's progress"""
    return {"items": campaigns.list_campaigns_with_progress(get_shopper().id)}


@blueprint.get("/rewards")
@blueprint.auth_required(shopper_auth)
@blueprint.output(RewardCollection)
def list_rewards() -> dict[str, object]:
    """List the valid rewards, cheapest first"""
    return {"items": rewards.list_rewards()}


@blueprint.post("/rewards/<uuid:reward_id>/redeem")
@blueprint.auth_required(shopper_auth)
@blueprint.input(RedeemRequest)
@blueprint.output(Voucher)
def redeem_reward(reward_id: UUID, json_data: RedeemRequest) -> dict[str, object]:
    """Exchange points for a voucher

    A repeat spends nothing. Errors: 409 `insufficient_points`, `reward_expired` or `voucher_id_conflict`.
    """
    voucher = rewards.redeem_reward(get_shopper().id, reward_id, json_data.voucher_id)
    db.session.commit()
    return rewards.describe_voucher(voucher)


@blueprint.get("/me/vouchers")
@blueprint.auth_required(shopper_auth)
@blueprint.output(VoucherCollection)
def list_vouchers() -> dict[str, object]:
    """List the issued vouchers, and those used or expired in the last 30 days"""
    vouchers = rewards.list_vouchers(get_shopper().id)
    return {"items": [rewards.describe_voucher(voucher) for voucher in vouchers]}
