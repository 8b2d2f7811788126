"""Collects everything that is held about a shopper. Credentials are left out, since the file gets shared."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Executable, Select, or_, select

from damson.accounts.models import CustomerToken, Session
from damson.core.database import Base, db
from damson.coupons.models import Coupon, CouponActivation
from damson.loyalty.models import Campaign, CampaignProgress, PointsAccount, PointsEntry, RewardVoucher
from damson.notifications.models import Notification, NotifiedSubject, PushToken
from damson.recipes.models import Favourite, Recipe
from damson.savings.models import Receipt, Redemption
from damson.shopping_lists.models import DeletedList, ListItem


def build_record_queries(user_id: UUID) -> dict[str, Executable]:
    def select_rows(model: type[Base]) -> Select[*tuple[object, ...]]:
        columns = model.__table__.columns
        return select(*(column for column in columns if column.name != "user_id")).where(
            columns.user_id == user_id
        )

    return {
        "sessions": select(Session.created_at, Session.expires_at).filter_by(user_id=user_id),
        "cardCodes": select(CustomerToken.rotated_at, CustomerToken.replaced_at).filter_by(user_id=user_id),
        "pushRegistrations": select(PushToken.platform).join(Session).where(Session.user_id == user_id),
        "couponActivations": select_rows(CouponActivation).add_columns(Coupon.title).join(Coupon),
        "receipts": select_rows(Receipt).order_by(Receipt.scanned_at),
        "redemptions": select_rows(Redemption).order_by(Redemption.scanned_at),
        "pointsAccounts": select_rows(PointsAccount),
        "pointsEntries": select_rows(PointsEntry).order_by(PointsEntry.created_at),
        "campaignProgress": select_rows(CampaignProgress)
        .add_columns(Campaign.title)
        .outerjoin(Campaign, Campaign.id == CampaignProgress.campaign_id),
        "vouchers": select_rows(RewardVoucher).order_by(RewardVoucher.issued_at),
        "favourites": select_rows(Favourite).add_columns(Recipe.title).join(Recipe),
        "notifications": select_rows(Notification).order_by(Notification.created_at),
        "notifiedSubjects": select_rows(NotifiedSubject),
        "deletedLists": select(DeletedList.id).filter_by(owner_id=user_id),
        # Without the items' text, which others may have changed since the shopper left the list.
        "editedListItems": select(ListItem.list_id, ListItem.id).where(
            or_(ListItem.updated_by == user_id, ListItem.ticked_by == user_id)
        ),
    }


def collect_records(user_id: UUID) -> dict[str, list[dict[str, object]]]:
    return {
        section: [
            {to_camel(name): value for name, value in row.items()}
            for row in db.session.execute(query).mappings()
        ]
        for section, query in build_record_queries(user_id).items()
    }
