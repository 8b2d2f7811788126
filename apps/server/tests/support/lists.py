"""List requests. `client` is the Flask test client of a signed-in shopper."""

from datetime import timedelta
from uuid import uuid4

from tests.support.fakes import START_TIME


def build_item_edit(minutes_ago=60, **fields):
    return {
        "text": "Milk",
        "quantity": None,
        "ticked": False,
        "deleted": False,
        "sourceType": "manual",
        "sourceId": None,
        "updatedAt": (START_TIME - timedelta(minutes=minutes_ago)).isoformat(),
        **fields,
    }


def create_list(client, name="Weekly"):
    return client.post("/lists", json={"id": str(uuid4()), "name": name}).json["id"]


def put_item(client, list_id, item_id=None, **fields):
    return client.put(f"/lists/{list_id}/items/{item_id or uuid4()}", json=build_item_edit(**fields))


def add_item(client, list_id, **fields):
    return put_item(client, list_id, **fields).json["id"]


def change_item(client, list_id, item_id, minutes_ago, **changes):
    return put_item(client, list_id, item_id, minutes_ago=minutes_ago, changedFields=list(changes), **changes)


def get_list_items(client, list_id):
    return client.get(f"/lists/{list_id}/items").json["items"]


def create_invite(client, list_id):
    return client.post(f"/lists/{list_id}/invites").json["code"]


def join_list(client, code):
    return client.post("/lists/join", json={"code": code})


def add_member(owner_client, list_id, shopper):
    assert join_list(shopper.client, create_invite(owner_client, list_id)).status_code == 200
    return shopper
