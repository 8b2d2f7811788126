import hashlib
import secrets
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from damson.core.clock import get_now
from damson.core.database import db, execute_plain
from damson.stores.models import Store
from damson.till.models import TillKey

KEY_PREFIX = "till_"

SELECT_TILL = (
    select(Store.id, Store.name)
    .join(TillKey)
    .where(TillKey.key_hash == bindparam("key_hash"), TillKey.revoked_at.is_(None))
)


class Till(NamedTuple):
    store_id: UUID
    store_name: str


def hash_key(key: str) -> str:
    """A fast hash is enough, because a key holds 256 random bits."""
    return hashlib.sha256(key.encode()).hexdigest()


def create_key(store_id: UUID, label: str) -> str:
    key = KEY_PREFIX + secrets.token_urlsafe(32)
    db.session.add(TillKey(store_id=store_id, key_hash=hash_key(key), label=label, created_at=get_now()))
    return key


def list_keys() -> Sequence[Row[TillKey, str]]:
    """Return each key with its store's code."""
    statement = select(TillKey, Store.code).join(Store).order_by(Store.code, TillKey.created_at)
    return db.session.execute(statement).all()


def find_till(key: str) -> Till | None:
    row = execute_plain(SELECT_TILL, {"key_hash": hash_key(key)}).first()
    return Till(*row) if row else None
