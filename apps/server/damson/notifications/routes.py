from apiflask import APIBlueprint

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.core.database import db
from damson.core.pagination import PageQuery
from damson.notifications import delivery, service
from damson.notifications.schemas import (
    NotificationCollection,
    NotificationIds,
    NotificationPage,
    PushRegistration,
)

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/me/notifications")
@blueprint.auth_required(shopper_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(NotificationPage)
def list_notifications(query_data: PageQuery) -> dict[str, object]:
    """List the inbox, newest first"""
    user_id = get_shopper().id
    page = service.get_inbox_page(user_id, query_data.cursor)
    return {
        "unread_count": service.count_unread(user_id),
        "items": page.items,
        "next_cursor": page.next_cursor,
    }


@blueprint.post("/me/notifications/read")
@blueprint.auth_required(shopper_auth)
@blueprint.input(NotificationIds)
@blueprint.output({}, status_code=204)
def mark_notifications_read(json_data: NotificationIds) -> None:
    """Mark notifications as read"""
    service.mark_read(get_shopper().id, json_data.ids)
    db.session.commit()


@blueprint.post("/me/notifications/claim")
@blueprint.auth_required(shopper_auth)
@blueprint.output(NotificationCollection)
def claim_notifications() -> dict[str, object]:
    """Claim the notifications that the phone shows itself

    Returns those that the push relay does not deliver. Each is returned once.
    """
    notifications = delivery.claim_notifications(get_shopper().id)
    db.session.commit()
    return {"items": notifications}


@blueprint.put("/me/push-token")
@blueprint.auth_required(shopper_auth)
@blueprint.input(PushRegistration)
@blueprint.output({}, status_code=204)
def register_push_token(json_data: PushRegistration) -> None:
    """Register this session's push token"""
    service.register_push_token(get_shopper().session_id, json_data.token, json_data.platform)
    db.session.commit()


@blueprint.delete("/me/push-token")
@blueprint.auth_required(shopper_auth)
@blueprint.output({}, status_code=204)
def remove_push_token() -> None:
    """Remove this session's push token"""
    service.remove_push_token(get_shopper().session_id)
    db.session.commit()
