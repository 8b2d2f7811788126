"""One-time sign-in codes.

A code's row is also the outbox of its e-mail, so the mail survives an outage of SMTP or Redis.
Neither PostgreSQL nor the broker ever holds the code itself.
"""

import hmac
import secrets
from collections.abc import Sequence
from uuid import UUID, uuid4

from flask import render_template
from sqlalchemy import ColumnElement, func, select, update

from damson.accounts.limits import CODE_REQUESTS, FAILED_CODES, count_event
from damson.accounts.models import SignInCode
from damson.accounts.rules import CODE_LIFETIME, MAX_CODE_ATTEMPTS, compute_digest, derive_code
from damson.core.adapters import Email, get_adapters
from damson.core.clock import get_now
from damson.core.database import db
from damson.core.settings import get_settings


def compute_code_digest(email: str, code: str) -> str:
    return compute_digest(get_settings().secret_key.get_secret_value(), "code", f"{email}:{code}")


def get_code_for_nonce(nonce: str) -> str:
    return derive_code(get_settings().secret_key.get_secret_value(), nonce)


def issue_code(email: str) -> UUID:
    """Replace the code of `email` and return the new code's id."""
    count_event(CODE_REQUESTS, email)
    nonce = secrets.token_hex(16)
    sign_in_code = SignInCode(
        email=email,
        id=uuid4(),
        code_digest=compute_code_digest(email, get_code_for_nonce(nonce)),
        delivery_nonce=nonce,
        attempt_count=0,
        expires_at=get_now() + CODE_LIFETIME,
    )
    return db.session.merge(sign_in_code).id


def consume_code(email: str, code: str) -> bool:
    """Return whether `code` is valid. The caller commits either way, because a failure is counted."""
    failure = count_event(FAILED_CODES, email)
    stored = db.session.get(SignInCode, email, with_for_update=True)
    if stored is None or stored.expires_at <= get_now() or stored.attempt_count >= MAX_CODE_ATTEMPTS:
        return False
    if not hmac.compare_digest(stored.code_digest, compute_code_digest(email, code)):
        stored.attempt_count += 1
        return False
    db.session.delete(stored)
    db.session.delete(failure)
    return True


def build_unsent_filter() -> ColumnElement[bool]:
    return SignInCode.delivery_nonce.is_not(None) & (SignInCode.expires_at > get_now())


def list_unsent_code_ids() -> Sequence[UUID]:
    return db.session.scalars(select(SignInCode.id).where(build_unsent_filter())).all()


def render_code_email(recipient: str, code: str) -> Email:
    context = {"code": code, "lifetime_minutes": int(CODE_LIFETIME.total_seconds() // 60)}
    return Email(
        recipient=recipient,
        subject=f"{code} is your Damson sign-in code",
        text=render_template("sign_in_code.txt", **context),
        html=render_template("sign_in_code.html", **context),
    )


def send_code_email(code_id: UUID) -> None:
    """Send the e-mail, unless it is sent, being sent, expired or replaced."""
    # Not a row lock, which would make the shopper's next request wait for a slow mail server.
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtextextended(str(code_id), 0)))):
        return
    unsent = db.session.scalar(select(SignInCode).filter_by(id=code_id).where(build_unsent_filter()))
    if unsent and unsent.delivery_nonce:
        code = get_code_for_nonce(unsent.delivery_nonce)
        get_adapters().mailer.send_email(render_code_email(unsent.email, code))
        db.session.execute(update(SignInCode).filter_by(id=code_id).values(delivery_nonce=None))
