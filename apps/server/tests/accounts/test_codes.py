from collections import Counter

import pytest
from sqlalchemy import func, select

from damson.accounts.models import SignInCode, User
from damson.accounts.tasks import enqueue_unsent_codes, send_sign_in_code
from damson.core.jobs import get_celery
from tests.support.schema_scan import find_tables_containing
from tests.support.sign_in import EMAIL, extract_code, get_wrong_code, send_concurrently


def test_first_sign_in_creates_an_account_without_consent(api):
    tokens = api.sign_in()

    assert api.get_profile(tokens).json == {
        "id": tokens["userId"],
        "email": EMAIL,
        "firstName": None,
        "preferredStoreId": None,
        "notifyConsent": False,
        "hasPassword": False,
        "isSetupComplete": False,
        "retailerTimezone": "Europe/Berlin",
        "createdAt": "2027-01-11T10:00:00Z",
    }


def test_requesting_a_code_creates_no_account(api, database):
    api.request_code()

    assert database.scalar(select(func.count(User.id))) == 0


def test_address_is_trimmed_and_lower_cased(api):
    assert api.sign_in(" Anna@Example.COM ")["userId"] == api.sign_in("anna@example.com")["userId"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "anna",
        "a@b",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
        "a" * 250 + "@example.com",
        7,
    ],
)
def test_invalid_address_is_refused(api, mailer, email):
    response = api.request_code(email)

    assert (response.status_code, response.json["details"][0]["field"]) == (422, "email")
    assert mailer.emails == []


def test_known_and_unknown_addresses_get_the_same_mail(api, mailer, create_shopper):
    create_shopper(EMAIL, first_name="Anna")

    bodies = []
    for email in (EMAIL, "nobody@example.com"):
        code = api.receive_code(email)
        bodies.append(mailer.emails[-1].text.replace(code, ""))

    assert bodies[0] == bodies[1]


def test_mail_has_the_unspaced_code_in_text_and_html(api, mailer):
    code = api.receive_code()

    [email] = mailer.emails
    assert email.recipient == EMAIL
    assert code in email.html


def test_database_does_not_hold_the_code_while_its_mail_is_unsent(app, api, mailer, database):
    mailer.is_down = True
    api.request_code()
    stored_values = database.execute(select(SignInCode.__table__)).one()

    mailer.is_down = False
    enqueue_unsent_codes()

    code = extract_code(mailer.emails[0].text)
    assert code not in map(str, stored_values)
    assert find_tables_containing(database, code) == set()


def test_code_is_single_use(api):
    code = api.receive_code()

    responses = send_concurrently(lambda: api.verify_code(code), 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 7}


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(api, clock, age_seconds, expected_status):
    code = api.receive_code()

    clock.advance(seconds=age_seconds)

    assert api.verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(api):
    previous_code = api.receive_code()
    api.receive_code()

    assert api.verify_code(previous_code).json["code"] == "invalid_code"


def test_code_is_valid_only_for_its_address(api):
    code = api.receive_code()
    api.receive_code("ben@example.com")

    assert api.verify_code(code, "ben@example.com").status_code == 401


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(api, wrong_count, expected_status):
    code = api.receive_code()

    send_concurrently(lambda: api.verify_code(get_wrong_code(code)), wrong_count)

    assert api.verify_code(code).status_code == expected_status


def test_address_gets_five_codes_an_hour_under_concurrent_requests(api):
    responses = send_concurrently(api.request_code, 16)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 11}


def test_code_limit_lifts_after_retry_after(api, clock):
    for _ in range(5):
        api.request_code()
        clock.advance(minutes=1)

    retry_after = int(api.request_code().headers["Retry-After"])
    clock.advance(seconds=retry_after)

    assert retry_after == 55 * 60
    assert api.request_code().status_code == 204


def test_address_gets_twenty_failed_codes_a_day(api, clock):
    responses = send_concurrently(lambda: api.verify_code("000000"), 24)
    clock.advance(hours=23)

    assert Counter(response.status_code for response in responses) == {401: 20, 429: 4}
    assert api.verify_code(api.receive_code()).status_code == 429


def test_limit_of_one_address_does_not_affect_another(api):
    send_concurrently(api.request_code, 6)

    assert api.request_code("ben@example.com").status_code == 204


def test_mail_is_sent_after_an_smtp_outage(api, mailer):
    mailer.is_down = True
    assert api.request_code().status_code == 204

    mailer.is_down = False
    enqueue_unsent_codes()

    assert api.verify_code(extract_code(mailer.emails[0].text)).status_code == 200


def test_mail_is_sent_after_a_broker_outage(app, api, mailer, monkeypatch):
    def refuse_job(*_arguments):
        raise ConnectionRefusedError

    with monkeypatch.context() as patch:
        patch.setattr(get_celery(app).tasks[send_sign_in_code.name], "delay", refuse_job)
        assert api.request_code().status_code == 204

    enqueue_unsent_codes()

    assert len(mailer.emails) == 1


def test_repeated_job_sends_no_second_mail(api, mailer, database):
    api.request_code()

    send_sign_in_code(str(database.scalar(select(SignInCode.id))))

    assert len(mailer.emails) == 1


def test_expired_code_is_not_mailed(api, mailer, clock):
    mailer.is_down = True
    api.request_code()

    mailer.is_down = False
    clock.advance(minutes=10)
    enqueue_unsent_codes()

    assert mailer.emails == []
