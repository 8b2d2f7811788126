from ipaddress import ip_network

import pytest

from damson.core.rate_limits import get_client_address


def override_settings(app, **fields):
    app.extensions["settings"] = app.extensions["settings"].model_copy(update=fields)


def post_from(client, address):
    return client.post("/auth/code/request", json={}, environ_base={"REMOTE_ADDR": address})


@pytest.mark.parametrize(
    ("peer", "forwarded_for", "expected_address"),
    [
        ("203.0.113.9", "198.51.100.1", "203.0.113.9"),
        ("10.0.0.1", "198.51.100.1", "198.51.100.1"),
        ("10.0.0.1", "192.0.2.7, 198.51.100.1", "198.51.100.1"),
        ("10.0.0.1", "198.51.100.1, 10.0.0.2", "198.51.100.1"),
        ("10.0.0.1", "", "10.0.0.1"),
    ],
    ids=["untrusted peer", "one proxy", "forged first hop", "two proxies", "no header"],
)
def test_forwarded_address_is_trusted_only_from_a_configured_proxy(
    app, peer, forwarded_for, expected_address
):
    override_settings(app, trusted_proxies=(ip_network("10.0.0.0/8"),))

    with app.test_request_context(
        headers={"X-Forwarded-For": forwarded_for}, environ_base={"REMOTE_ADDR": peer}
    ):
        assert get_client_address() == expected_address


@pytest.fixture
def exhausted_address(app, client):
    override_settings(app, sign_in_requests_per_minute=100)
    assert {post_from(client, "203.0.113.9").status_code for _ in range(100)} == {422}
    return "203.0.113.9"


def test_sign_in_route_is_limited_per_client_address(client, exhausted_address):
    response = post_from(client, exhausted_address)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 61


def test_limit_does_not_affect_another_client_address(client, exhausted_address):
    assert post_from(client, "203.0.113.10").status_code == 422


def test_limit_does_not_affect_signed_in_shoppers(shopper, exhausted_address):
    assert shopper.client.get("/me", environ_overrides={"REMOTE_ADDR": exhausted_address}).status_code == 200
