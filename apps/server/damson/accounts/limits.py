"""Sign-in limits per e-mail address, counted in PostgreSQL whether or not the address has an account."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import func, select

from damson.accounts.models import SignInEvent
from damson.accounts.rules import compute_digest
from damson.core.clock import get_now
from damson.core.database import db
from damson.core.errors import RateLimitedError
from damson.core.settings import get_settings


@dataclass(frozen=True)
class Limit:
    kind: str
    max_count: int
    window: timedelta


CODE_REQUESTS = Limit("code_request", 5, timedelta(hours=1))
FAILED_CODES = Limit("failed_code", 20, timedelta(days=1))
FAILED_PASSWORDS = Limit("failed_password", 10, timedelta(minutes=15))


def count_event(limit: Limit, email: str) -> SignInEvent:
    """Count one event, or raise RateLimitedError. Locks `email` until the transaction ends."""
    email_digest = compute_digest(get_settings().secret_key.get_secret_value(), "email", email)
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email_digest, 0))))
    now = get_now()
    expiry_times = db.session.scalars(
        select(SignInEvent.expires_at)
        .filter_by(email_digest=email_digest, kind=limit.kind)
        .where(SignInEvent.expires_at > now)
    ).all()
    if len(expiry_times) >= limit.max_count:
        raise RateLimitedError(ceil((min(expiry_times) - now).total_seconds()))
    event = SignInEvent(email_digest=email_digest, kind=limit.kind, expires_at=now + limit.window)
    db.session.add(event)
    db.session.flush()
    return event
