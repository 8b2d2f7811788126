"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

from uuid import uuid4

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from dev_server.stack.production import SERVER_DIRECTORY
from fault_tests.support import api
from tests.support.sign_in import PASSWORD

SEED = 1
HYPOTHESIS_SETTINGS = settings(
    max_examples=25,
    phases=[Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture
def existing_values(server, mail_server, content, till_key, owner, member, list_id, operation):
    """Give `owner` a row of each kind, and return values that refer to them, by parameter or field name."""
    token = owner.access_token
    basket = api.build_basket(owner)
    api.call_api(server, "POST", f"/coupons/{content.coupon.id}/activate", token)
    api.call_api(server, "POST", "/till/report", till_key, basket)
    api.call_api(server, "POST", f"/rewards/{content.reward.id}/redeem", token, {"voucherId": str(uuid4())})
    api.call_api(server, "PUT", f"/me/favourites/{content.recipe.id}", token)
    api.call_api(server, "PUT", "/me/password", token, {"password": PASSWORD})
    values = {
        "coupon_id": str(content.coupon.id),
        "reward_id": str(content.reward.id),
        "recipe_id": str(content.recipe.id),
        "receipt_id": api.call_api(server, "GET", "/me/receipts", token)["items"][0]["id"],
        "list_id": list_id,
        "item_id": api.add_item(server, owner, list_id)["id"],
        "user_id": member.id,
        "code": api.create_invite(server, member, api.create_list(server, member)),
        "email": owner.email,
        "password": PASSWORD,
        "currentPassword": PASSWORD,
        "storeId": str(content.store.id),
        "preferredStoreId": str(content.store.id),
        "qrPayload": owner.qr_payload,
        "scannedAt": basket["scannedAt"],
    }
    if operation.path == "/till/void":
        values["tillTxnId"] = basket["tillTxnId"]
    if operation.path == "/auth/code/verify":
        values["email"] = api.request_code(server)
        values["code"] = mail_server.wait_for_code(values["email"])
    return values


def insert_existing_values(case, existing_values):
    """Random ids and codes would only ever get 404 and 401."""
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            container.update({name: existing_values[name] for name in container.keys() & existing_values})


def choose_token(operation, shopper, till_key):
    if operation.path.startswith("/till/"):
        return till_key
    return shopper.refresh_token if operation.path == "/auth/refresh" else shopper.access_token


def choose_modes(operation):
    """Without a body, a query or an id, a request has nothing that can be invalid."""
    can_be_invalid = operation.body or operation.query or "_id}" in operation.path
    return list(GenerationMode) if can_be_invalid else [GenerationMode.POSITIVE]


@pytest.fixture
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_conform_to_the_schema(operation, server, owner, till_key, existing_values, http_session):
    headers = {"Authorization": f"Bearer {choose_token(operation, owner, till_key)}"}
    status_codes = set()

    def check_case(case, keeps_random_values):
        if not keeps_random_values:
            insert_existing_values(case, existing_values)
        response = case.call_and_validate(server.url, http_session, headers=headers, checks=CHECKS)
        status_codes.add(response.status_code)

    for mode in choose_modes(operation):
        generate_cases = given(operation.as_strategy(mode, headers=headers), st.booleans())
        seed(SEED)(HYPOTHESIS_SETTINGS(generate_cases(check_case)))()

    assert min(status_codes) < 300, "no request succeeded, so the success schema was not checked"
