from uuid import UUID

from apiflask import APIBlueprint

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.core.database import db
from damson.coupons import service
from damson.coupons.schemas import Coupon, CouponCollection

blueprint = APIBlueprint("coupons", __name__)


@blueprint.get("/coupons")
@blueprint.auth_required(shopper_auth)
@blueprint.output(CouponCollection)
def list_coupons() -> dict[str, object]:
    """List the valid coupons and those that expired in the last 14 days"""
    return {"items": service.list_coupons(get_shopper().id)}


@blueprint.post("/coupons/<uuid:coupon_id>/activate")
@blueprint.auth_required(shopper_auth)
@blueprint.output(Coupon)
def activate_coupon(coupon_id: UUID) -> service.CouponFields:
    """Activate a coupon

    A repeat changes nothing. Errors: 409 `coupon_expired`, 409 `coupon_not_started`.
    """
    service.activate_coupon(get_shopper().id, coupon_id)
    coupon = service.get_coupon(get_shopper().id, coupon_id)
    db.session.commit()
    return coupon
