from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from damson.core.clock import get_now, get_today
from damson.core.content import ContentCache, get_content_version
from damson.core.database import db
from damson.core.errors import ApiError, NotFoundError
from damson.core.money import convert_to_cents
from damson.coupons.models import Coupon, CouponActivation
from damson.coupons.rules import calculate_coupon_saving, get_coupon_state
from damson.offers.models import Offer
from damson.offers.service import list_valid_offers
from damson.savings.models import Redemption

EXPIRED_VISIBILITY = timedelta(days=14)

# The fields of the API's Coupon.
CouponFields = dict[str, Any]

SELECT_USAGE = select(
    CouponActivation.coupon_id,
    CouponActivation.uses_count,
    select(func.coalesce(func.sum(Redemption.saved_cents), 0))
    .where(Redemption.user_id == CouponActivation.user_id, Redemption.coupon_id == CouponActivation.coupon_id)
    .scalar_subquery(),
).where(
    CouponActivation.user_id == bindparam("user_id"),
    CouponActivation.coupon_id == Coupon.id,
    Coupon.valid_to >= bindparam("earliest_valid_to"),
)


def list_started_coupons(on_date: date, earliest_valid_to: date) -> Sequence[Coupon]:
    return db.session.scalars(
        select(Coupon)
        .where(Coupon.valid_from <= on_date, Coupon.valid_to >= earliest_valid_to)
        .order_by(Coupon.valid_to < on_date, Coupon.valid_to, Coupon.title, Coupon.id)
    ).all()


def list_coupons(user_id: UUID) -> list[CouponFields]:
    """Return the valid coupons, soonest expiry first, and then the recently expired ones."""
    today = get_today()
    parameters = {"user_id": user_id, "earliest_valid_to": today - EXPIRED_VISIBILITY}
    usage = {row[0]: (row[1], row[2]) for row in db.session.execute(SELECT_USAGE, parameters)}
    coupons = []
    for fields in _shared_fields.get(get_content_version(), today):
        uses_count, saved_cents = usage.get(fields["id"], (None, 0))
        state = get_coupon_state(
            uses_count=uses_count,
            max_uses=fields["max_uses_per_user"],
            valid_to=fields["valid_to"],
            today=today,
        )
        coupons.append(fields | {"uses_count": uses_count or 0, "saved_cents": saved_cents, "state": state})
    return coupons


def get_coupon(user_id: UUID, coupon_id: UUID) -> CouponFields:
    for fields in list_coupons(user_id):
        if fields["id"] == coupon_id:
            return fields
    raise NotFoundError("coupon")


def activate_coupon(user_id: UUID, coupon_id: UUID) -> None:
    coupon = db.session.get(Coupon, coupon_id)
    if coupon is None:
        raise NotFoundError("coupon")
    today = get_today()
    if coupon.valid_to < today:
        raise ApiError(409, "coupon_expired", f"the coupon was valid until {coupon.valid_to}")
    if coupon.valid_from > today:
        raise ApiError(409, "coupon_not_started", f"the coupon is valid from {coupon.valid_from}")
    db.session.execute(
        insert(CouponActivation)
        .values(user_id=user_id, coupon_id=coupon_id, activated_at=get_now())
        .on_conflict_do_nothing()
    )


def _load_shared_fields(today: date) -> list[CouponFields]:
    """Return the fields that are the same for every shopper."""
    offers_by_product_ref = defaultdict(list)
    for offer in list_valid_offers(today):
        offers_by_product_ref[offer.product_ref].append(offer)
    return [
        _describe_coupon(
            coupon,
            [offer for ref in dict.fromkeys(coupon.product_refs) for offer in offers_by_product_ref[ref]],
        )
        for coupon in list_started_coupons(today, today - EXPIRED_VISIBILITY)
    ]


def _describe_coupon(coupon: Coupon, covered_offers: Sequence[Offer]) -> CouponFields:
    return {
        "id": coupon.id,
        "title": coupon.title,
        "type": coupon.type,
        "value_cents": convert_to_cents(coupon.value) if coupon.type == "fixed" else None,
        "percent": coupon.value if coupon.type == "percent" else None,
        "min_spend_cents": coupon.min_spend_cents,
        "product_refs": coupon.product_refs,
        "keywords": coupon.keywords,
        "image_url": coupon.image_url,
        "is_featured": coupon.is_featured,
        "valid_from": coupon.valid_from,
        "valid_to": coupon.valid_to,
        "max_uses_per_user": coupon.max_uses_per_user,
        "offer_savings": [
            {
                "offer_id": offer.id,
                "pack_saving_cents": calculate_coupon_saving(
                    coupon.type, coupon.value, offer.offer_price_cents
                ),
            }
            for offer in covered_offers
        ],
    }


_shared_fields = ContentCache(_load_shared_fields, max_entries=2)
