"""Protect a route with `@blueprint.auth_required(shopper_auth)` and read the caller with `get_shopper()`."""

from dataclasses import dataclass
from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from sqlalchemy import bindparam, select

from damson.accounts.models import Session
from damson.accounts.tokens import read_claims
from damson.core.clock import get_now
from damson.core.database import db


@dataclass(frozen=True)
class Shopper:
    id: UUID
    session_id: UUID


shopper_auth = HTTPTokenAuth(name="AccessToken", description="A shopper's access token.")

SELECT_SESSION_USER_ID = select(Session.user_id).where(
    Session.id == bindparam("session_id"), Session.expires_at > bindparam("now")
)


def authenticate_access_token(token: str) -> Shopper | None:
    """Return the shopper if `token` is a valid access token of a live session. Runs one SQL statement."""
    claims = read_claims(token)
    if claims is None or claims.token_type != "access":
        return None
    user_id = db.session.scalar(SELECT_SESSION_USER_ID, {"session_id": claims.session_id, "now": get_now()})
    return Shopper(user_id, claims.session_id) if user_id else None


shopper_auth.verify_token(authenticate_access_token)


def get_shopper() -> Shopper:
    return cast(Shopper, shopper_auth.current_user)
