import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_check_needs_no_database(client, record_statements, method):
    with record_statements() as statements:
        response = client.open("/health", method=method)

    assert (response.status_code, statements) == (204, [])


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_response_has_the_server_time(client, clock, path):
    assert int(client.get(path).headers["Server-Time"]) == clock.now.timestamp() * 1000


def test_personal_response_is_not_cacheable(shopper):
    assert shopper.client.get("/me/token").headers["Cache-Control"] == "no-store"


def test_request_id_of_a_proxy_is_kept(client):
    assert client.get("/health", headers={"X-Request-Id": "ab" * 16}).headers["X-Request-Id"] == "ab" * 16


def test_request_id_with_free_text_is_replaced(client):
    assert (
        "anna"
        not in client.get("/health", headers={"X-Request-Id": "anna@example.com"}).headers["X-Request-Id"]
    )
