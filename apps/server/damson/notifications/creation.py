"""Writes notifications inside PostgreSQL, one range of shoppers at a time, so the job's memory stays flat."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert

from damson.accounts.models import User
from damson.core.clock import get_now, get_retailer_date, get_today
from damson.core.database import db
from damson.core.settings import get_settings
from damson.coupons.models import Coupon, CouponActivation
from damson.loyalty.models import Campaign
from damson.notifications.models import Notification, NotifiedSubject

SHOPPERS_PER_BATCH = 2000
EXPIRY_WARNING_PERIOD = timedelta(hours=48)
MAX_NAMED_COUPONS = 3
# A day and month identify no later date, and staff write 9999-12-31 for a campaign without an end.
MAX_NAMED_END_DISTANCE = timedelta(days=364)


def format_day(day: SQLColumnExpression[date]) -> ColumnElement[str]:
    return func.to_char(day, "FMDD Mon")


def compute_end_of_day(day: SQLColumnExpression[date]) -> ColumnElement[datetime]:
    return func.timezone(get_settings().retailer_timezone.key, cast(day + 1, DateTime))


def record_new_subjects(candidates: Select[UUID, UUID]) -> CTE:
    """Insert the (user_id, subject_id) pairs of `candidates`, and return those that were not there yet."""
    return (
        insert(NotifiedSubject)
        .from_select(["user_id", "subject_id"], candidates)
        .on_conflict_do_nothing()
        .returning(NotifiedSubject.user_id, NotifiedSubject.subject_id)
        .cte("new_subjects")
    )


def insert_notifications(kind: str, rows: Select[UUID, str, str, str, datetime]) -> None:
    """`rows` selects user_id, title, body, path and expires_at."""
    now = literal(get_now())
    column_names = ["user_id", "title", "body", "path", "expires_at", "kind", "created_at", "due_at"]
    all_columns = rows.add_columns(literal(kind), now.label("created_at"), now.label("due_at"))
    db.session.execute(insert(Notification).from_select(column_names, all_columns))


def announce_campaigns(is_recipient: ColumnElement[bool]) -> None:
    today = get_today()
    subjects = record_new_subjects(
        select(User.id, Campaign.id)
        .join(Campaign, true())
        .where(is_recipient, Campaign.valid_from <= today, Campaign.valid_to >= today)
    )
    action = case((Campaign.type == "stamps", "Collect stamps"), else_="Earn bonus points")
    latest_end = today + MAX_NAMED_END_DISTANCE
    named_end = case(
        (Campaign.valid_to <= latest_end, func.format(", until %s", format_day(Campaign.valid_to)))
    )
    rows = select(
        subjects.c.user_id,
        Campaign.title,
        func.format("%s when you shop%s.", action, named_end),
        literal("/loyalty"),
        compute_end_of_day(func.least(Campaign.valid_to, latest_end)),
    ).join_from(subjects, Campaign, Campaign.id == subjects.c.subject_id)
    insert_notifications("campaign_started", rows)


def select_expiring_coupons(is_recipient: ColumnElement[bool]) -> Select[UUID, UUID]:
    today = get_today()
    is_used_up = select(CouponActivation.user_id).where(
        CouponActivation.user_id == User.id,
        CouponActivation.coupon_id == Coupon.id,
        CouponActivation.uses_count >= Coupon.max_uses_per_user,
    )
    return (
        select(User.id, Coupon.id)
        .join(Coupon, true())
        .where(is_recipient, Coupon.valid_from <= today, Coupon.valid_to >= today, ~is_used_up.exists())
        # valid_to is inclusive, so a coupon expires when the next day starts.
        .where(Coupon.valid_to < get_retailer_date(get_now() + EXPIRY_WARNING_PERIOD))
    )


def announce_expiring_coupons(is_recipient: ColumnElement[bool]) -> None:
    subjects = record_new_subjects(select_expiring_coupons(is_recipient))
    count = func.count()
    first_expiry = func.min(Coupon.valid_to)
    titles = func.array_agg(
        aggregate_order_by(Coupon.title, Coupon.valid_to, Coupon.title), type_=ARRAY(Text)
    )
    named_titles = func.array_to_string(titles[1:MAX_NAMED_COUPONS], ", ")
    remainder = case((count > MAX_NAMED_COUPONS, func.format(" and %s more", count - MAX_NAMED_COUPONS)))
    pronoun = case((count == 1, "it"), else_="them")
    rows = (
        select(
            subjects.c.user_id,
            case((count == 1, "A coupon expires soon"), else_=func.format("%s coupons expire soon", count)),
            func.format("%s%s. Use %s by %s.", named_titles, remainder, pronoun, format_day(first_expiry)),
            case(
                (count == 1, func.format("/coupons/%s", func.array_agg(Coupon.id)[1])),
                else_="/offers?segment=coupons",
            ),
            compute_end_of_day(first_expiry),
        )
        .join_from(subjects, Coupon, Coupon.id == subjects.c.subject_id)
        .group_by(subjects.c.user_id)
    )
    insert_notifications("coupons_expiring", rows)


def create_notification_batch(after_user_id: UUID) -> UUID | None:
    """Notify the next consenting shoppers. Return the last id, or None if no shopper is left."""
    # Overlapping runs would otherwise split one shopper's coupons over two messages.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("notifications", 0))))
    is_remaining = User.notify_consent & (User.id > after_user_id)
    batch = select(User.id).where(is_remaining).order_by(User.id).limit(SHOPPERS_PER_BATCH).subquery()
    last_user_id: UUID | None = db.session.scalar(select(batch.c.id).order_by(batch.c.id.desc()).limit(1))
    if last_user_id:
        is_recipient = is_remaining & (User.id <= last_user_id)
        announce_campaigns(is_recipient)
        announce_expiring_coupons(is_recipient)
    return last_user_id
