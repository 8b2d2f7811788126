from datetime import datetime

from pydantic import Field

from damson.accounts.schemas import Profile
from damson.core.schemas import Schema
from damson.shopping_lists.schemas import ShoppingList


class DataExport(Schema):
    exported_at: datetime
    profile: Profile
    lists: list[ShoppingList]
    records: dict[str, list[dict[str, object]]] = Field(description="All other rows, by their kind.")
