"""Sign-in by code or password, and password changes."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select

from damson.accounts.limits import FAILED_PASSWORDS, count_event
from damson.accounts.models import Session, SignInEvent, User
from damson.accounts.passwords import verify_password
from damson.accounts.service import create_user, lock_user
from damson.accounts.sessions import start_session
from damson.core.database import db


@dataclass(frozen=True)
class PasswordAttempt:
    failure_event_id: UUID
    user_id: UUID | None
    password_hash: str | None


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def set_password(user_id: UUID, password_hash: str, current_session_id: UUID) -> None:
    """Set the password and end every session except `current_session_id`."""
    lock_user(user_id).password_hash = password_hash
    db.session.execute(delete(Session).where(Session.user_id == user_id, Session.id != current_session_id))


def sign_in_verified_address(email: str, password_hash: str | None) -> Session:
    """Start a session for an address whose code was just consumed. The first sign-in creates the account."""
    user = find_user(email) or create_user(email)
    session = start_session(user.id)
    if password_hash:
        set_password(user.id, password_hash, session.id)
    return session


def start_password_attempt(email: str) -> PasswordAttempt:
    """Count a failure in advance, so that concurrent guesses cannot exceed the limit.

    Commit before `finish_password_attempt`, so that no connection or lock is held while bcrypt runs.
    """
    failure = count_event(FAILED_PASSWORDS, email)
    user = find_user(email)
    return PasswordAttempt(failure.id, user.id if user else None, user.password_hash if user else None)


def finish_password_attempt(attempt: PasswordAttempt, password: str) -> User | None:
    """Return the locked user if `password` is correct and has not been changed since the attempt started."""
    if not verify_password(password, attempt.password_hash) or attempt.user_id is None:
        return None
    db.session.execute(delete(SignInEvent).filter_by(id=attempt.failure_event_id))
    user = lock_user(attempt.user_id)
    return user if user.password_hash == attempt.password_hash else None
