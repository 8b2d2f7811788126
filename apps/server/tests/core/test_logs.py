import io
import json
import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from damson.core.logs import JsonFormatter
from damson.loyalty.tasks import expire_vouchers
from tests.support.sign_in import EMAIL, PASSWORD, SignInApi


@pytest.fixture
def log_output(caplog):
    caplog.set_level(logging.INFO)
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def test_request_is_logged_as_json_with_its_request_id(client, log_output):
    response = client.get("/me")

    entry = json.loads(log_output.getvalue())
    expected = {
        "request_id": response.headers["X-Request-Id"],
        "method": "GET",
        "route": "/me",
        "status": 401,
    }
    assert entry.items() >= expected.items()


def test_sign_in_logs_no_address_code_or_token(app, mailer, log_output):
    api = SignInApi(app, mailer)
    code = api.receive_code()
    tokens = api.verify_code(code, password=PASSWORD).json
    api.refresh(tokens)

    messages = log_output.getvalue()
    assert "/auth/refresh" in messages
    for secret in (EMAIL, f"{code} ", PASSWORD, tokens["refreshToken"], "127.0.0.1"):
        assert secret not in messages


@pytest.mark.parametrize("path", ["/join/ABCD2345", "/unknown/ABCD2345", "/health?code=ABCD2345"])
def test_invite_code_in_a_url_is_not_logged(client, log_output, path):
    client.get(path)

    assert "ABCD2345" not in log_output.getvalue() != ""


def test_database_error_is_logged_without_its_parameters(database, log_output):
    with pytest.raises(DataError) as raised:
        database.execute(text("SELECT CAST(:code AS integer)"), {"code": "ABCD2345"})

    logging.getLogger("damson").error("statement failed", exc_info=raised.value)

    assert "ABCD2345" not in log_output.getvalue()
    assert json.loads(log_output.getvalue())["exception"]["cause"]["sqlstate"] == "22P02"


def test_failed_job_is_logged_by_name_without_the_exception_text(app, log_output, monkeypatch):
    monkeypatch.setattr("damson.loyalty.rewards.expire_vouchers", lambda: int("ABCD2345"))

    expire_vouchers.apply(task_id="1")

    expected_message = "Task damson.loyalty.tasks.expire_vouchers[1] raised unexpected: ValueError"
    assert json.loads(log_output.getvalue())["message"] == expected_message


@pytest.mark.parametrize(
    "secret",
    [
        EMAIL,
        "eyJhbGciOi.eyJzdWIi.c2ln",
        "MKG1:abc123",
        "user:password@cache",
        "ip=203.0.113.9: GET /join/ABCD2345",
    ],
)
def test_secret_in_a_library_message_is_redacted(log_output, secret):
    logging.getLogger("library").warning("refused %s", secret)

    assert json.loads(log_output.getvalue())["message"] == "refused [redacted]"
