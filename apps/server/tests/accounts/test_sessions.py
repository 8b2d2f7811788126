from datetime import timedelta

import jwt
import pytest
from flask_jwt_extended import create_access_token

from tests.support.shoppers import create_client
from tests.support.sign_in import send_concurrently


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_access_token_lasts_fifteen_minutes(api):
    claims = read_claims(api.sign_in()["accessToken"])

    assert claims["exp"] - claims["iat"] == 15 * 60


def test_access_token_is_refused_once_it_expires_after_use(shopper, monkeypatch):
    assert shopper.client.get("/me").status_code == 200
    expiry_time = read_claims(shopper.access_token)["exp"]

    monkeypatch.setattr("time.time", lambda: expiry_time)

    assert shopper.client.get("/me").status_code == 401


def test_expired_access_token_is_refused(app, shopper):
    claims = read_claims(shopper.access_token)
    with app.app_context():
        token = create_access_token(
            claims["sub"],
            expires_delta=timedelta(minutes=-1),
            additional_claims={"sid": claims["sid"], "gen": 0},
        )

    assert create_client(app, token).get("/me").status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [("another-secret-key-of-sufficient-length", "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_refused(app, shopper, key, algorithm):
    token = jwt.encode(read_claims(shopper.access_token), key, algorithm)

    assert create_client(app, token).get("/me").status_code == 401


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a b", "Bearer a.b.c", "Bearer ü", "Bearer a=b", "Basic YTpi"]
)
def test_malformed_credential_is_401(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_authentication_runs_one_statement(shopper, record_statements):
    with record_statements() as statements:
        shopper.client.get("/stores")

    assert len(statements) == 2


def test_refresh_returns_working_tokens(api):
    tokens = api.refresh(api.sign_in()).json

    assert api.get_profile(tokens).status_code == 200
    assert api.refresh(tokens).status_code == 200


def test_retry_after_a_lost_refresh_response_stays_signed_in(api, clock):
    tokens = api.sign_in()
    api.refresh(tokens)

    clock.advance(minutes=10)
    retried_tokens = api.refresh(tokens).json

    assert api.refresh(retried_tokens).status_code == 200


def test_refresh_token_stops_working_once_its_successor_is_used(api):
    tokens = api.sign_in()

    api.refresh(api.refresh(tokens).json)

    assert api.refresh(tokens).status_code == 401


def test_concurrent_refreshes_return_equivalent_tokens(api):
    tokens = api.sign_in()

    responses = send_concurrently(lambda: api.refresh(tokens), 5)

    assert [api.refresh(response.json).status_code for response in responses] == [200] * 5


def test_session_expires_ninety_days_after_its_last_refresh(api, clock):
    tokens = api.sign_in()
    clock.advance(days=89)
    tokens = api.refresh(tokens).json

    clock.advance(days=89)
    assert api.get_profile(tokens).status_code == 200

    clock.advance(days=1)
    assert (api.get_profile(tokens).status_code, api.refresh(tokens).status_code) == (401, 401)


@pytest.mark.parametrize("token_name", ["accessToken", "refreshToken"])
def test_sign_out_with_either_token_revokes_both(api, token_name):
    tokens = api.sign_in()

    assert api.post("/auth/signout", token=tokens[token_name]).status_code == 204

    assert (api.get_profile(tokens).status_code, api.refresh(tokens).status_code) == (401, 401)


def test_sign_out_rotates_the_card_and_keeps_other_sessions(api, shopper):
    api.post("/auth/signout", token=api.sign_in(shopper.email)["accessToken"])

    assert shopper.client.get("/me/token").json["qrPayload"] != shopper.qr_payload
