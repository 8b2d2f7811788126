"""Users and their cards."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError

from damson.accounts.models import CustomerToken, User
from damson.accounts.rules import QR_PAYLOAD_PREFIX, generate_customer_token
from damson.core.clock import get_now
from damson.core.database import db
from damson.core.errors import UnauthorizedError, ValidationFailedError


def create_user(email: str) -> User:
    user = User(email=email, created_at=get_now())
    db.session.add(user)
    db.session.flush()
    add_customer_token(user.id)
    return user


def lock_user(user_id: UUID) -> User:
    """Serialise the writes of one shopper until the transaction ends.

    Call it before reading what the write depends on: only later statements see the previous writer's rows.
    FOR NO KEY UPDATE does not block inserts that reference the user, so it cannot deadlock with them.
    """
    user = db.session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise UnauthorizedError
    return user


def get_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise UnauthorizedError
    return user


def update_profile(user_id: UUID, changes: Mapping[str, object]) -> User:
    """`changes` maps column names of User to their new values."""
    user = lock_user(user_id)
    for column_name, value in changes.items():
        setattr(user, column_name, value)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ValidationFailedError(
            {"field": "preferredStoreId", "message": "No store has this id"}
        ) from error
    return user


def add_customer_token(user_id: UUID) -> None:
    db.session.add(CustomerToken(token=generate_customer_token(), user_id=user_id, rotated_at=get_now()))


def get_qr_payload(user_id: UUID) -> str:
    token = db.session.scalar(select(CustomerToken.token).filter_by(user_id=user_id, replaced_at=None))
    if token is None:
        raise UnauthorizedError
    return QR_PAYLOAD_PREFIX + token


def rotate_customer_token(user_id: UUID) -> None:
    lock_user(user_id)
    db.session.execute(
        update(CustomerToken).filter_by(user_id=user_id, replaced_at=None).values(replaced_at=get_now())
    )
    add_customer_token(user_id)
