"""Pure rules for points, campaign progress and voucher states."""

from dataclasses import dataclass
from datetime import date
from typing import Literal, NamedTuple

CampaignType = Literal["stamps", "points"]
PointsReason = Literal["purchase", "campaign", "reward", "void", "withheld"]
VoucherState = Literal["issued", "used", "expired"]


@dataclass(frozen=True, slots=True)
class CampaignTerms:
    id: str
    title: str
    type: CampaignType
    goal: int | None
    bonus_points: int
    min_spend_cents: int


class Progress(NamedTuple):
    """A shopper's stamps or points in one campaign, and the bonus points that it has paid them.

    Stamps keep counting beyond the goal, so that a void withdraws the bonus only when the
    remaining baskets no longer reach it.
    """

    total: int = 0
    paid_points: int = 0


class PointsBalance(NamedTuple):
    """`owed_points` were spent before their basket was voided, and are withheld from later earnings."""

    points: int = 0
    owed_points: int = 0


def advance_progress(campaign: CampaignTerms, progress: Progress) -> Progress:
    """Return `progress` after one more qualifying basket."""
    if campaign.type == "stamps":
        total = progress.total + 1
        is_bonus_due = progress.paid_points == 0 and is_goal_reached(total, campaign.goal)
        return Progress(total, campaign.bonus_points if is_bonus_due else progress.paid_points)
    bonus_points = campaign.bonus_points
    if campaign.goal is not None:
        bonus_points = max(0, min(bonus_points, campaign.goal - progress.total))
    return Progress(progress.total + bonus_points, progress.paid_points + bonus_points)


def reverse_progress(
    progress: Progress, *, campaign_type: CampaignType, goal: int | None, bonus_points: int
) -> Progress:
    """Return `progress` without one basket, which had paid `bonus_points`."""
    if campaign_type == "stamps":
        total = progress.total - 1
        return Progress(total, progress.paid_points if is_goal_reached(total, goal) else 0)
    return Progress(progress.total - bonus_points, progress.paid_points - bonus_points)


def is_goal_reached(total: int, goal: int | None) -> bool:
    return goal is not None and total >= goal


def cap_at_goal(total: int, goal: int | None) -> int:
    return total if goal is None else min(total, goal)


def adjust_balance(balance: PointsBalance, delta: int) -> PointsBalance:
    """Apply earned (`delta` > 0) or voided (`delta` < 0) points without going below zero."""
    net_points = balance.points - balance.owed_points + delta
    return PointsBalance(max(net_points, 0), max(-net_points, 0))


def get_voucher_state(stored_state: VoucherState, valid_to: date, today: date) -> VoucherState:
    """Derive expiry from `valid_to`, so that the result does not depend on when the nightly job ran."""
    if stored_state == "used":
        return "used"
    return "expired" if valid_to < today else "issued"
