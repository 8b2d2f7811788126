"""Reads the seed's data files."""

import tomllib
from decimal import Decimal
from pathlib import Path
from typing import TypeVar
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import BaseModel, ConfigDict

from damson.core.database import Base

SEED_DIRECTORY = Path(__file__).parent

EntryT = TypeVar("EntryT", bound=BaseModel)


class Entry(BaseModel):
    model_config = ConfigDict(extra="forbid")


def read_entries(file_name: str, section: str, entry_type: type[EntryT]) -> list[EntryT]:
    text = (SEED_DIRECTORY / "data" / f"{file_name}.toml").read_text(encoding="utf-8")
    return [entry_type.model_validate(entry) for entry in tomllib.loads(text, parse_float=Decimal)[section]]


def derive_id(model: type[Base], key: str) -> UUID:
    """Return the same id on every start, by which the seed recognises its own rows."""
    return uuid5(NAMESPACE_URL, f"damson:seed/{model.__tablename__}/{key}")
