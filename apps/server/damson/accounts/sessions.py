from uuid import UUID

from damson.accounts.models import Session
from damson.accounts.rules import SESSION_LIFETIME
from damson.core.clock import get_now
from damson.core.database import db


def start_session(user_id: UUID) -> Session:
    now = get_now()
    session = Session(user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return session
