import subprocess
import sys
from collections import Counter

import bcrypt
import pytest

from tests.support.schema_scan import find_tables_containing
from tests.support.shoppers import create_client
from tests.support.sign_in import EMAIL, PASSWORD, get_wrong_code, send_concurrently

NEW_PASSWORD = "battery staple"


def change_password(app, tokens, **body):
    return create_client(app, tokens["accessToken"]).put(
        "/me/password", json={"password": NEW_PASSWORD, **body}
    )


def test_password_confirmed_by_code_signs_in(api):
    user_id = api.sign_in(password=PASSWORD)["userId"]

    assert api.submit_password(PASSWORD).json["userId"] == user_id


def test_password_is_stored_only_as_a_hash(api, database):
    api.sign_in(password=PASSWORD)

    assert find_tables_containing(database, PASSWORD) == set()


def test_password_submitted_for_another_persons_address_never_works(api):
    api.submit_password(PASSWORD)
    api.verify_code(get_wrong_code(api.receive_code()), password=PASSWORD)

    api.sign_in()

    assert api.submit_password(PASSWORD).status_code == 401


def test_refusal_does_not_reveal_an_account(api):
    api.sign_in(password=PASSWORD)
    api.sign_in("no-password@example.com")

    emails = (EMAIL, "no-password@example.com", "nobody@example.com")
    responses = [api.submit_password(NEW_PASSWORD, email) for email in emails]

    assert {(response.status_code, response.data) for response in responses} == {(401, responses[0].data)}
    assert responses[0].json["code"] == "invalid_credentials"


def test_unknown_address_costs_one_bcrypt_hash(api, settings, monkeypatch):
    salts = []
    monkeypatch.setattr(bcrypt, "hashpw", lambda _password, salt: salts.append(salt) or b"")

    api.submit_password(PASSWORD, "nobody@example.com")

    assert [int(salt.split(b"$")[2]) for salt in salts] == [settings.bcrypt_rounds]


@pytest.mark.parametrize("password", ["1234567", "ü" * 37, "x" * 73, "1234\x005678"])
def test_invalid_password_is_a_validation_error(api, password):
    for response in (api.submit_password(password), api.verify_code("123456", password=password)):
        assert (response.status_code, response.json["details"][0]["field"]) == (422, "password")


@pytest.mark.parametrize("password", ["12345678", "ü" * 36, " spaces are kept "])
def test_password_within_the_limits_works(api, password):
    api.sign_in(password=password)

    assert api.submit_password(password).status_code == 200


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_address_gets_ten_failed_passwords_under_concurrent_requests(api, email):
    api.sign_in(password=PASSWORD)

    responses = send_concurrently(lambda: api.submit_password(NEW_PASSWORD, email), 16)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 6}


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 429), (15, 200)])
def test_password_limit_lifts_after_fifteen_minutes(api, clock, minutes, expected_status):
    api.sign_in(password=PASSWORD)
    send_concurrently(lambda: api.submit_password(NEW_PASSWORD), 10)

    clock.advance(minutes=minutes)

    assert api.submit_password(PASSWORD).status_code == expected_status


def test_correct_passwords_do_not_count_towards_the_limit(api):
    api.sign_in(password=PASSWORD)

    assert {api.submit_password(PASSWORD).status_code for _ in range(12)} == {200}


def test_setting_a_password_by_code_ends_other_sessions(api):
    other_tokens = api.sign_in()

    tokens = api.sign_in(password=PASSWORD)

    assert api.get_profile(other_tokens).status_code == 401
    assert api.get_profile(tokens).json["hasPassword"] is True


def test_sign_in_by_code_alone_keeps_the_password_and_other_sessions(api):
    other_tokens = api.sign_in(password=PASSWORD)

    api.sign_in()

    assert api.get_profile(other_tokens).json["hasPassword"] is True


def test_first_password_needs_no_current_password(app, api):
    assert change_password(app, api.sign_in()).status_code == 204
    assert api.submit_password(NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("body", [{}, {"currentPassword": "not the password"}])
def test_password_change_needs_the_current_password(app, api, body):
    response = change_password(app, api.sign_in(password=PASSWORD), **body)

    assert (response.status_code, response.json["code"]) == (403, "wrong_password")
    assert api.submit_password(PASSWORD).status_code == 200


def test_password_change_ends_only_the_other_sessions(app, api):
    tokens = api.sign_in(password=PASSWORD)
    other_tokens = api.submit_password(PASSWORD).json

    change_password(app, tokens, currentPassword=PASSWORD)

    assert api.get_profile(tokens).status_code == 200
    assert api.refresh(other_tokens).status_code == 401


def test_password_change_limits_guesses_of_the_current_password(app, api):
    tokens = api.sign_in(password=PASSWORD)

    statuses = [change_password(app, tokens, currentPassword="a wrong guess").status_code for _ in range(11)]

    assert statuses == [403] * 10 + [429]


def test_hashing_leaves_the_thread_of_a_gevent_worker():
    script = """
from gevent import monkey; monkey.patch_all()
from threading import get_native_id
from damson.accounts.passwords import run_off_event_loop
print(run_off_event_loop(get_native_id) != get_native_id())
"""

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "True\n"
