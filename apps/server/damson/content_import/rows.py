"""The columns of each kind of CSV file, and the table record that a row describes."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, ClassVar, Literal, cast
from uuid import UUID

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    Field,
    PlainValidator,
    ValidationInfo,
    field_validator,
)

from damson.content_import import cells
from damson.content_import.numbers import PackSize, parse_euros, parse_number, parse_pack_size
from damson.core.database import Base
from damson.coupons.models import Coupon
from damson.offers.models import Offer
from damson.stores.models import Store

Record = dict[str, object]


@dataclass(frozen=True)
class RowContext:
    """What validating a row needs from outside the file."""

    store_ids_by_code: Mapping[str, UUID]
    resolve_image: Callable[[str], str]


def _resolve_stores(text: str, info: ValidationInfo) -> list[UUID]:
    store_ids_by_code = cast(RowContext, info.context).store_ids_by_code
    codes = cells.split_list(text)
    if unknown_codes := [code for code in codes if code not in store_ids_by_code]:
        raise ValueError(f"no store has the code {', '.join(map(repr, unknown_codes))}")
    if not codes:
        raise ValueError(f"{text!r} names no store; leave the cell empty for every store")
    return sorted(store_ids_by_code[code] for code in codes)


def _resolve_image(text: str, info: ValidationInfo) -> str:
    return cast(RowContext, info.context).resolve_image(text)


_StoreIds = Annotated[list[UUID], BeforeValidator(_resolve_stores)]
_ImageUrl = Annotated[str, AfterValidator(_resolve_image)]


class ContentRow(BaseModel):
    """A field is named for its table column; its alias, if any, is the CSV column."""

    model: ClassVar[type[Base]]
    key_columns: ClassVar[tuple[str, ...]]

    @classmethod
    def get_csv_columns(cls) -> dict[str, bool]:
        """Map each CSV column to whether it is required."""
        return {field.alias or name: field.is_required() for name, field in cls.model_fields.items()}

    @classmethod
    def select_fields(cls, csv_columns: list[str]) -> set[str]:
        """Return the fields that a file with `csv_columns` sets. Other columns keep their stored values."""
        present = {name for name, field in cls.model_fields.items() if (field.alias or name) in csv_columns}
        return present.union(cls.key_columns)

    def build_record(self, field_names: set[str]) -> Record:
        return {name: value for name, value in vars(self).items() if name in field_names}


class StoreRow(ContentRow):
    model = Store
    key_columns = ("code",)

    code: cells.Reference
    name: cells.Text
    city: cells.Text
    postcode: cells.Reference


class _DatedRow(ContentRow):
    valid_from: cells.Date
    valid_to: cells.Date

    @field_validator("valid_to")
    @classmethod
    def check_date_order(cls, valid_to: cells.Date, info: ValidationInfo) -> cells.Date:
        if valid_to < info.data.get("valid_from", valid_to):
            raise ValueError(f"{valid_to} is before valid_from {info.data['valid_from']}")
        return valid_to


class OfferRow(_DatedRow):
    model = Offer
    key_columns = ("product_ref", "valid_from", "store_ids")

    product_ref: cells.Reference
    title: cells.Text
    category: cells.Text
    regular_price: cells.Euros = Field(gt=0)
    offer_price: cells.Euros
    size: Annotated[PackSize, PlainValidator(parse_pack_size)]
    store_ids: _StoreIds = Field(default_factory=list, alias="stores")
    image_url: _ImageUrl | None = Field(default=None, alias="image")
    keywords: cells.TextList = Field(default_factory=list)

    @field_validator("offer_price")
    @classmethod
    def check_price_order(cls, offer_price: Decimal, info: ValidationInfo) -> Decimal:
        if offer_price > info.data.get("regular_price", offer_price):
            raise ValueError(f"{offer_price} is above regular_price {info.data['regular_price']}")
        return offer_price

    def build_record(self, field_names: set[str]) -> Record:
        return super().build_record(field_names - {"size"}) | self.size._asdict()


class CouponRow(_DatedRow):
    model = Coupon
    key_columns = ("external_ref",)

    external_ref: cells.Reference
    title: cells.Text
    type: Annotated[Literal["fixed", "percent"], BeforeValidator(str.lower)]
    value: cells.Amount = Field(gt=0)
    product_refs: cells.ReferenceList = Field(default_factory=list)
    min_spend: cells.Euros | None = None
    max_uses_per_user: cells.Count = 1
    is_featured: bool = False
    image_url: _ImageUrl | None = None
    keywords: cells.TextList = Field(default_factory=list)

    @field_validator("value", mode="before")
    @classmethod
    def parse_value(cls, text: str, info: ValidationInfo) -> Decimal:
        if info.data.get("type") == "fixed":
            if text.endswith("%"):
                raise ValueError(f"{text!r} is a percentage, but type is fixed")
            return parse_euros(text)
        if "type" not in info.data:
            return parse_euros(text.rstrip(" %"))
        percent = parse_number(text.rstrip(" %"))
        if not 1 <= percent <= 100:
            raise ValueError(f"{text!r} is not a percentage from 1 to 100; write 20 or 20% for a fifth")
        return percent
