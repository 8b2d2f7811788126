from apiflask import APIBlueprint

from damson.accounts import codes, sessions, sign_in
from damson.accounts.authentication import get_shopper, refresh_auth, session_auth
from damson.accounts.passwords import hash_password
from damson.accounts.schemas import CodeRequest, CodeVerification, PasswordCredentials, TokenPair
from damson.accounts.tasks import send_sign_in_code
from damson.accounts.tokens import SessionTokens, issue_tokens
from damson.core.database import db
from damson.core.errors import ApiError, UnauthorizedError
from damson.core.jobs import enqueue_after_commit
from damson.core.rate_limits import limiter
from damson.core.settings import get_settings

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")

# Generous, because all shoppers on a store's Wi-Fi share one IP address.
limit_by_client_address = limiter.limit(lambda: f"{get_settings().sign_in_requests_per_minute}/minute")


@blueprint.post("/code/request")
@limit_by_client_address
@blueprint.input(CodeRequest)
@blueprint.output({}, status_code=204)
def request_code(json_data: CodeRequest) -> None:
    """E-mail a one-time code, which replaces any earlier one"""
    code_id = codes.issue_code(json_data.email)
    enqueue_after_commit(send_sign_in_code.name, str(code_id))
    db.session.commit()


@blueprint.post("/code/verify")
@limit_by_client_address
@blueprint.input(CodeVerification)
@blueprint.output(TokenPair)
@blueprint.doc(responses={401: "`invalid_code`"})
def verify_code(json_data: CodeVerification) -> SessionTokens:
    """Sign in with a code, creating the account on first use"""
    password_hash = hash_password(json_data.password) if json_data.password else None
    if not codes.consume_code(json_data.email, json_data.code):
        db.session.commit()
        raise ApiError(401, "invalid_code", "the code is wrong, expired or used")
    session = sign_in.sign_in_verified_address(json_data.email, password_hash)
    db.session.commit()
    return issue_tokens(session)


@blueprint.post("/password")
@limit_by_client_address
@blueprint.input(PasswordCredentials)
@blueprint.output(TokenPair)
@blueprint.doc(responses={401: "`invalid_credentials`"})
def sign_in_with_password(json_data: PasswordCredentials) -> SessionTokens:
    """Sign in with a password"""
    attempt = sign_in.start_password_attempt(json_data.email)
    db.session.commit()
    user = sign_in.finish_password_attempt(attempt, json_data.password)
    if user is None:
        raise ApiError(401, "invalid_credentials", "the e-mail address or password is wrong")
    session = sessions.start_session(user.id)
    db.session.commit()
    return issue_tokens(session)


@blueprint.post("/refresh")
@blueprint.auth_required(refresh_auth)
@blueprint.output(TokenPair)
def refresh_tokens() -> SessionTokens:
    """Exchange a refresh token for new tokens

    The presented token keeps working until its successor is used.
    """
    session = sessions.refresh_session(get_shopper().claims)
    if session is None:
        raise UnauthorizedError
    db.session.commit()
    return issue_tokens(session)


@blueprint.post("/signout")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    """End the session, remove its push token and rotate the card"""
    shopper = get_shopper()
    sessions.end_session(shopper.id, shopper.session_id)
    db.session.commit()
