from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from damson.core.schemas import Schema, Text


class Notification(Schema):
    id: UUID
    kind: Literal["campaign_started", "coupons_expiring"]
    title: str
    body: str
    path: str = Field(description="The app route that the notification opens.")
    created_at: datetime
    is_read: bool


class NotificationCollection(Schema):
    items: list[Notification]


class NotificationPage(Schema):
    unread_count: int
    items: list[Notification]
    next_cursor: str | None


class NotificationIds(Schema):
    ids: list[UUID] = Field(max_length=1000)


class PushRegistration(Schema):
    # APNs and FCM tokens are printable ASCII. The bound also keeps a token within an index entry's size.
    token: Text = Field(min_length=1, max_length=2048, pattern=r"^[!-~]+$")
    platform: Literal["ios", "android"]
