import re
from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from damson.accounts.models import CustomerToken
from damson.stores.models import Store
from tests.support.sign_in import send_concurrently


def test_profile_change_is_saved(shopper, store):
    changes = {
        "firstName": "Anna",
        "preferredStoreId": str(store.id),
        "notifyConsent": True,
        "isSetupComplete": True,
    }

    shopper.client.patch("/me", json=changes)

    assert shopper.client.get("/me").json.items() >= changes.items()


def test_profile_change_keeps_omitted_fields(create_shopper):
    shopper = create_shopper(first_name="Anna", notify_consent=True)

    profile = shopper.client.patch("/me", json={"isSetupComplete": True}).json

    assert (profile["firstName"], profile["notifyConsent"]) == ("Anna", True)


@pytest.mark.parametrize("first_name", [None, "", "  "])
def test_blank_first_name_clears_it(create_shopper, first_name):
    shopper = create_shopper(first_name="Anna")

    assert shopper.client.patch("/me", json={"firstName": first_name}).json["firstName"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("firstName", "x" * 41),
        ("firstName", "a\0b"),
        ("notifyConsent", None),
        ("notifyConsent", "yes"),
        ("preferredStoreId", str(uuid4())),
    ],
    ids=["long name", "NUL", "null consent", "text consent", "unknown store"],
)
def test_invalid_profile_change_names_the_field(shopper, field, value):
    response = shopper.client.patch("/me", json={field: value})

    assert (response.status_code, response.json["details"][0]["field"]) == (422, field)


def test_deleting_a_store_clears_the_preference(create_shopper, store, database):
    shopper = create_shopper(preferred_store_id=store.id)

    database.execute(delete(Store))

    assert shopper.client.get("/me").json["preferredStoreId"] is None


def test_card_payload_is_a_prefix_and_32_characters(shopper):
    assert re.fullmatch(r"MKG1:[A-Za-z0-9]{32}", shopper.client.get("/me/token").json["qrPayload"])


def test_rotation_replaces_the_card(shopper):
    rotated_payload = shopper.client.post("/me/token/rotate").json["qrPayload"]

    assert shopper.client.get("/me/token").json["qrPayload"] == rotated_payload != shopper.qr_payload


def test_concurrent_rotations_leave_one_current_token(api, shopper, database):
    responses = send_concurrently(lambda: api.post("/me/token/rotate", token=shopper.access_token), 8)

    assert {response.status_code for response in responses} == {200}
    assert database.scalars(select(CustomerToken.replaced_at)).all().count(None) == 1
