from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from damson.core.clock import get_today
from damson.core.database import db
from damson.loyalty.models import Campaign, CampaignProgress
from damson.loyalty.rules import CampaignType, Progress, cap_at_goal, is_goal_reached, reverse_progress

SELECT_RUNNING = (
    select(Campaign)
    .where(Campaign.valid_from <= bindparam("on_date"), Campaign.valid_to >= bindparam("on_date"))
    .order_by(Campaign.valid_to, Campaign.title, Campaign.id)
)
SELECT_RUNNING_WITH_PROGRESS = SELECT_RUNNING.add_columns(CampaignProgress.total).outerjoin(
    CampaignProgress,
    (CampaignProgress.campaign_id == Campaign.id) & (CampaignProgress.user_id == bindparam("user_id")),
)


def list_running_campaigns(on_date: date) -> Sequence[Campaign]:
    return db.session.scalars(SELECT_RUNNING, {"on_date": on_date}).all()


def list_campaigns_with_progress(user_id: UUID) -> list[dict[str, object]]:
    rows = db.session.execute(SELECT_RUNNING_WITH_PROGRESS, {"on_date": get_today(), "user_id": user_id})
    return [
        {
            "id": campaign.id,
            "title": campaign.title,
            "type": campaign.type,
            "goal": campaign.goal,
            "bonus_points": campaign.bonus_points,
            "min_spend_cents": campaign.min_spend_cents,
            "image_url": campaign.image_url,
            "valid_from": campaign.valid_from,
            "valid_to": campaign.valid_to,
            "count": cap_at_goal(total or 0, campaign.goal),
            "is_completed": is_goal_reached(total or 0, campaign.goal),
        }
        for campaign, total in rows
    ]


def reverse_campaign_credit(
    user_id: UUID, campaign_id: UUID, *, campaign_type: CampaignType, goal: int | None, bonus_points: int
) -> int:
    """Remove one basket from the shopper's progress, and return the bonus points to take back."""
    row = db.session.get_one(CampaignProgress, (user_id, campaign_id), populate_existing=True)
    before = Progress(row.total, row.paid_points)
    after = reverse_progress(before, campaign_type=campaign_type, goal=goal, bonus_points=bonus_points)
    row.total, row.paid_points = after
    return before.paid_points - after.paid_points
