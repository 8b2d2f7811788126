"""Protect a route with `@blueprint.auth_required(shopper_auth)` and read the caller with `get_shopper()`."""

from dataclasses import dataclass
from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from sqlalchemy import bindparam, select

from damson.accounts.models import Session
from damson.accounts.sessions import build_refresh_token_filter
from damson.accounts.tokens import TokenClaims, read_claims
from damson.core.clock import get_now
from damson.core.content import SELECT_CONTENT_VERSION
from damson.core.database import db, execute_plain


@dataclass(frozen=True)
class Shopper:
    id: UUID
    session_id: UUID
    claims: TokenClaims
    # Read together with an access token's session, so that cached content costs no second statement.
    content_version: UUID | None = None


shopper_auth = HTTPTokenAuth(name="AccessToken", description="A shopper's access token.")
refresh_auth = HTTPTokenAuth(name="RefreshToken", description="A shopper's refresh token.")
session_auth = HTTPTokenAuth(name="AccessOrRefreshToken", description="Either token of a shopper's session.")

SELECT_SESSION = select(Session.user_id, SELECT_CONTENT_VERSION.scalar_subquery()).where(
    Session.id == bindparam("session_id"), Session.expires_at > bindparam("now")
)


def authenticate_access_token(token: str) -> Shopper | None:
    """Return the shopper if `token` is a valid access token of a live session. Runs one SQL statement."""
    claims = read_claims(token)
    if claims is None or claims.token_type != "access":
        return None
    parameters = {"session_id": claims.session_id, "now": get_now()}
    row = execute_plain(SELECT_SESSION, parameters).first()
    if row is None:
        return None
    user_id, content_version = row
    return Shopper(user_id, claims.session_id, claims, content_version)


def authenticate_refresh_token(token: str) -> Shopper | None:
    claims = read_claims(token)
    if claims is None or claims.token_type != "refresh":
        return None
    user_id = db.session.scalar(select(Session.user_id).where(build_refresh_token_filter(claims)))
    return Shopper(user_id, claims.session_id, claims) if user_id else None


shopper_auth.verify_token(authenticate_access_token)
refresh_auth.verify_token(authenticate_refresh_token)
session_auth.verify_token(lambda token: authenticate_access_token(token) or authenticate_refresh_token(token))


def get_shopper() -> Shopper:
    return cast(Shopper, shopper_auth.current_user)
