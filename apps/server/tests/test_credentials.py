"""Walks every route. A new route is expected to demand an access token unless it is listed here."""

import re
from uuid import uuid4

import pytest

from damson.application import create_api

PUBLIC_PREFIXES = ("/health", "/auth/code/", "/auth/password", "/media/", "/join/")
CREDENTIAL_KINDS = {"none", "garbage", "card", "access", "refresh", "till"}
ROUTES = sorted(
    (method, rule.rule)
    for rule in create_api().url_map.iter_rules()
    for method in rule.methods - {"HEAD", "OPTIONS"}
)


def get_accepted_kinds(route):
    if route.startswith(PUBLIC_PREFIXES):
        return CREDENTIAL_KINDS
    if route.startswith("/till/"):
        return {"till"}
    return {"/auth/refresh": {"refresh"}, "/auth/signout": {"access", "refresh"}}.get(route, {"access"})


def test_application_has_no_route_beyond_those_walked(app):
    assert {rule.rule for rule in app.url_map.iter_rules()} == {route for _method, route in ROUTES}


@pytest.mark.parametrize(("method", "route"), ROUTES)
def test_route_accepts_only_its_kind_of_credential(client, create_shopper, till, method, route):
    tokens = {
        "none": None,
        "garbage": "not-a-credential",
        "card": create_shopper().qr_payload,
        "access": create_shopper().access_token,
        "refresh": create_shopper().refresh_token,
        "till": till.key,
    }
    path = re.sub(r"<[^>]+>", str(uuid4()), route)

    def is_accepted(token):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return client.open(path, method=method, json={}, headers=headers).status_code != 401

    assert {kind for kind, token in tokens.items() if is_accepted(token)} == get_accepted_kinds(route)
