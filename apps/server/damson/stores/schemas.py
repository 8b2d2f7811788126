from uuid import UUID

from damson.core.schemas import Schema


class Store(Schema):
    id: UUID
    code: str
    name: str
    city: str
    postcode: str


class StoreCollection(Schema):
    items: list[Store]
