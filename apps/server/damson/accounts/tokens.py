"""The JWTs that refer to a session."""

import math
import time
from dataclasses import dataclass
from functools import lru_cache
from typing import Literal
from uuid import UUID

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from damson.accounts.models import Session
from damson.accounts.rules import ACCESS_TOKEN_LIFETIME, compute_digest
from damson.core.settings import Settings


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user_id: UUID


@dataclass(frozen=True)
class TokenClaims:
    token_type: Literal["access", "refresh"]
    session_id: UUID
    generation: int
    expiry_epoch_seconds: float


def init_tokens(app: Flask, settings: Settings) -> None:
    app.config.update(
        JWT_SECRET_KEY=compute_digest(settings.secret_key.get_secret_value(), "signing-key", "jwt"),
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        # The session row holds the expiry of a refresh token.
        JWT_REFRESH_TOKEN_EXPIRES=False,
        # Tolerates clock skew between the server that issues a token and the one that reads it.
        JWT_DECODE_LEEWAY=5,
    )
    JWTManager(app)


def issue_tokens(session: Session) -> SessionTokens:
    claims = {"sid": str(session.id), "gen": session.generation}
    return SessionTokens(
        access_token=create_access_token(str(session.user_id), additional_claims=claims),
        refresh_token=create_refresh_token(str(session.user_id), additional_claims=claims),
        user_id=session.user_id,
    )


@lru_cache(maxsize=4096)
def verify_token(token: str) -> TokenClaims:
    """Cached, because a phone repeats one token and decoding it is about a fifth of a small request."""
    claims = decode_token(token)
    return TokenClaims(claims["type"], UUID(claims["sid"]), claims["gen"], claims.get("exp", math.inf))


def read_claims(token: str) -> TokenClaims | None:
    """Return None if `token` is malformed, forged or expired."""
    if not token.isascii():
        return None
    try:
        claims = verify_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    # A token can expire while it is in the cache.
    return claims if time.time() < claims.expiry_epoch_seconds else None
