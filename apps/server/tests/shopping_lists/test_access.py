import pytest

from tests.support.lists import add_item, build_item_edit, create_list, get_list_items, put_item

LIST_REQUESTS = [
    ("GET", "", None),
    ("PATCH", "", {"name": "Party"}),
    ("DELETE", "", None),
    ("GET", "/items", None),
    ("PUT", "/items/{item_id}", build_item_edit(minutes_ago=1, text="Eggs")),
    ("POST", "/invites", None),
    ("DELETE", "/members/{owner_id}", None),
]


@pytest.fixture(params=["non_member", "removed_member"])
def unauthorized_shopper(request):
    return request.getfixturevalue(request.param)


@pytest.mark.parametrize(("method", "path", "body"), LIST_REQUESTS)
def test_list_is_not_found_and_stays_unchanged(unauthorized_shopper, owner, list_id, method, path, body):
    path = path.format(item_id=add_item(owner.client, list_id), owner_id=owner.id)
    expected_list = owner.client.get(f"/lists/{list_id}").json

    response = unauthorized_shopper.client.open(f"/lists/{list_id}{path}", method=method, json=body)

    assert response.json == {"code": "not_found", "message": "list not found"}
    assert owner.client.get(f"/lists/{list_id}").json == expected_list


def test_collection_omits_the_list(unauthorized_shopper, list_id):
    assert unauthorized_shopper.client.get("/lists").json["items"] == []


def test_stream_is_refused(unauthorized_shopper, list_id, open_socket):
    socket = open_socket(f"/lists/{list_id}/stream", {"token": unauthorized_shopper.access_token})

    assert socket.refusal == "not_found"


def test_item_is_unreachable_through_another_list(unauthorized_shopper, owner, list_id):
    item = put_item(owner.client, list_id, text="Birthday cake").json
    own_list_id = create_list(unauthorized_shopper.client)

    response = put_item(
        unauthorized_shopper.client,
        own_list_id,
        item["id"],
        minutes_ago=1,
        ticked=True,
        changedFields=["ticked"],
    )

    assert "Birthday cake" not in response.text
    assert get_list_items(owner.client, list_id) == [item]
