from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, update

from damson.accounts.models import Session
from damson.accounts.rules import SESSION_LIFETIME
from damson.accounts.service import rotate_customer_token
from damson.accounts.tokens import TokenClaims
from damson.core.clock import get_now
from damson.core.database import db


def start_session(user_id: UUID) -> Session:
    now = get_now()
    session = Session(user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return session


def build_refresh_token_filter(claims: TokenClaims) -> ColumnElement[bool]:
    """A refresh token works until its successor is used, so that a lost response signs nobody out."""
    return and_(
        Session.id == claims.session_id,
        Session.expires_at > get_now(),
        Session.generation.in_([claims.generation, claims.generation + 1]),
    )


def refresh_session(claims: TokenClaims) -> Session | None:
    """Advance the session to the generation after that of `claims`. A repeat gives the same generation."""
    return db.session.scalar(
        update(Session)
        .where(build_refresh_token_filter(claims))
        .values(generation=claims.generation + 1, expires_at=get_now() + SESSION_LIFETIME)
        .returning(Session)
    )


def end_session(user_id: UUID, session_id: UUID) -> None:
    rotate_customer_token(user_id)
    db.session.execute(delete(Session).filter_by(id=session_id))
