from contextlib import ExitStack

import pytest
from sqlalchemy import text

from damson.accounts import service

PATH = "/auth/code/request"


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"\xff\xfe",
        b'{"email": NaN}',
        b'{"email": "\\ud800"}',
        b"[" * 100_000 + b"]" * 100_000,
        b"9" * 5000,
    ],
    ids=["empty", "truncated", "not UTF-8", "NaN", "lone surrogate", "deeply nested", "huge number"],
)
def test_malformed_body_is_400(client, body):
    response = client.post(PATH, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "malformed_request")


@pytest.mark.parametrize(
    "body",
    [b"[]", b"7", b"null", b'{"email": ' + b"[" * 1000 + b"]" * 1000 + b"}"],
    ids=["array", "number", "null", "nested field"],
)
def test_body_of_the_wrong_shape_is_422(client, body):
    response = client.post(PATH, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_body_over_one_megabyte_is_413(client):
    response = client.post(PATH, json={"email": "x" * 1024 * 1024})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_field_errors_are_capped(shopper):
    response = shopper.client.post("/me/notifications/read", json={"ids": ["x"] * 1000})

    assert len(response.json["details"]) == 50


def test_unknown_route_is_404(client):
    assert client.get("/unknown").json["code"] == "not_found"


def test_wrong_method_names_the_allowed_ones(client):
    response = client.get(PATH)

    assert response.json["code"] == "method_not_allowed"
    assert "POST" in response.headers["Allow"]


def test_unexpected_exception_is_a_500_without_its_message(shopper, monkeypatch):
    def fail(_user_id):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(service, "get_user", fail)

    assert shopper.client.get("/me").json == {"code": "internal_error", "message": "internal server error"}


def test_lost_connection_is_503_and_the_next_request_succeeds(shopper, engine, database):
    database.connection()
    shopper.client.get("/me")
    database.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )

    response = shopper.client.get("/me")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    assert int(response.headers["Retry-After"]) > 0
    assert shopper.client.get("/me").status_code == 200


def test_exhausted_pool_is_503_until_a_connection_is_free(shopper, engine, settings, monkeypatch):
    monkeypatch.setattr(engine.pool, "_timeout", 0.01)

    with ExitStack() as connections:
        for _ in range(settings.database_pool_size):
            connections.enter_context(engine.connect())
        response = shopper.client.get("/me")

    assert (response.status_code, "Retry-After" in response.headers) == (503, True)
    assert shopper.client.get("/me").status_code == 200
