from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from damson.core.schemas import Schema, Text
from damson.shopping_lists.merge import ItemField, SourceType
from damson.shopping_lists.models import MemberRole
from damson.shopping_lists.rules import MAX_ITEM_QUANTITY_LENGTH, MAX_ITEM_TEXT_LENGTH, MAX_LIST_NAME_LENGTH

TrimmedText = Annotated[Text, StringConstraints(strip_whitespace=True)]
ListName = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_LIST_NAME_LENGTH)]
Quantity = Annotated[
    TrimmedText, Field(max_length=MAX_ITEM_QUANTITY_LENGTH), AfterValidator(lambda text: text or None)
]


class NewList(Schema):
    id: UUID
    name: ListName


class ListChanges(Schema):
    name: ListName


class ListItemEdit(Schema):
    text: Annotated[TrimmedText, Field(min_length=1, max_length=MAX_ITEM_TEXT_LENGTH)]
    quantity: Quantity | None = None
    ticked: bool
    deleted: bool
    source_type: SourceType
    source_id: UUID | None = None
    updated_at: AwareDatetime
    changed_fields: Annotated[list[ItemField], Field(max_length=4)] | None = Field(
        default=None,
        description="Default: all fields. A deleted item is restored only if `deleted` is named here.",
    )


class JoinRequest(Schema):
    code: Annotated[Text, Field(max_length=64)]


class ListItem(Schema):
    id: UUID
    text: str
    quantity: str | None
    ticked: bool
    deleted: bool
    source_type: SourceType
    source_id: UUID | None
    ticked_by: UUID | None
    updated_by: UUID | None
    created_at: datetime
    updated_at: datetime
    revision: int


class ListItemCollection(Schema):
    items: list[ListItem]


class ListMember(Schema):
    user_id: UUID
    first_name: str | None
    role: MemberRole


class ShoppingList(Schema):
    id: UUID
    name: str
    owner_id: UUID
    created_at: datetime
    updated_at: datetime
    revision: int
    members: list[ListMember]
    items: list[ListItem]


class ShoppingListCollection(Schema):
    items: list[ShoppingList]


class ListInvite(Schema):
    code: str
    expires_at: datetime
    url: str
