from uuid import uuid4

import pytest
from sqlalchemy import delete, func, select

from damson.accounts.models import User
from damson.shopping_lists.models import DeletedList, ListInvite, ListItem, ShoppingList
from tests.support.concurrency import run_concurrently
from tests.support.lists import add_item, add_member, create_invite, create_list, get_list_items, join_list


def test_new_shopper_has_no_lists(shopper):
    assert shopper.client.get("/lists").json == {"items": []}


def test_created_list_has_its_owner_as_the_only_member(owner):
    list_id = str(uuid4())

    response = owner.client.post("/lists", json={"id": list_id, "name": " Weekly "})

    assert response.json == {
        "id": list_id,
        "name": "Weekly",
        "ownerId": str(owner.id),
        "createdAt": "2027-01-11T10:00:00Z",
        "updatedAt": "2027-01-11T10:00:00Z",
        "revision": 1,
        "members": [{"userId": str(owner.id), "firstName": "Anna", "role": "owner"}],
        "items": [],
    }


def test_replayed_creation_does_not_undo_a_rename(owner, list_id):
    renamed_list = owner.client.patch(f"/lists/{list_id}", json={"name": "Party"}).json

    assert owner.client.post("/lists", json={"id": list_id, "name": "Weekly"}).json == renamed_list


def test_replayed_creation_does_not_bring_back_a_deleted_list(owner, list_id):
    owner.client.delete(f"/lists/{list_id}")

    response = owner.client.post("/lists", json={"id": list_id, "name": "Weekly"})

    assert response.status_code == 404
    assert owner.client.get("/lists").json["items"] == []


def test_creation_with_the_id_of_another_shoppers_list_is_not_found(non_member, list_id):
    assert non_member.client.post("/lists", json={"id": list_id, "name": "Mine"}).status_code == 404


@pytest.mark.parametrize("name", ["", "   ", "x" * 41, "a\x00b"])
def test_invalid_name_is_rejected(owner, name):
    response = owner.client.post("/lists", json={"id": str(uuid4()), "name": name})

    assert (response.status_code, response.json["details"][0]["field"]) == (422, "name")


def test_name_limit_counts_code_points(owner):
    assert owner.client.post("/lists", json={"id": str(uuid4()), "name": "🍇" * 40}).status_code == 200


def test_concurrent_creations_never_exceed_50_lists(owner):
    for _ in range(47):
        create_list(owner.client)

    responses = run_concurrently(
        lambda list_id: owner.client.post("/lists", json={"id": str(list_id), "name": "Weekly"}),
        [uuid4() for _ in range(8)],
    )

    assert [response.json.get("code") for response in responses].count("list_limit_reached") == 5
    assert len(owner.client.get("/lists").json["items"]) == 50


def test_member_renames_the_list(owner, member, list_id):
    member.client.patch(f"/lists/{list_id}", json={"name": "Party"})

    assert owner.client.get(f"/lists/{list_id}").json["name"] == "Party"


def test_member_cannot_delete_the_list(member, list_id):
    response = member.client.delete(f"/lists/{list_id}")

    assert (response.status_code, response.json["code"]) == (403, "not_list_owner")


def test_deletion_removes_the_list_with_its_items_and_invites(owner, member, list_id, database):
    add_item(owner.client, list_id)
    create_invite(owner.client, list_id)

    assert owner.client.delete(f"/lists/{list_id}").status_code == 204

    for model in (ShoppingList, ListItem, ListInvite):
        assert database.scalar(select(func.count()).select_from(model)) == 0


def test_repeated_deletion_succeeds(owner, list_id):
    owner.client.delete(f"/lists/{list_id}")

    assert owner.client.delete(f"/lists/{list_id}").status_code == 204


def test_every_change_raises_the_revision(owner, shopper, list_id):
    changes = [
        lambda: add_item(owner.client, list_id),
        lambda: owner.client.patch(f"/lists/{list_id}", json={"name": "Party"}),
        lambda: join_list(shopper.client, create_invite(owner.client, list_id)),
        lambda: shopper.client.delete(f"/lists/{list_id}/members/{shopper.id}"),
    ]
    revisions = []

    for apply_change in changes:
        apply_change()
        revisions.append(owner.client.get(f"/lists/{list_id}").json["revision"])

    assert revisions == [2, 3, 4, 5]


def test_collection_holds_own_and_joined_lists_with_their_items(owner, member, list_id, clock):
    add_item(owner.client, list_id, text="Eggs")
    clock.advance(minutes=1)
    create_list(member.client, "Party")
    create_list(owner.client, "Private")

    lists = member.client.get("/lists").json["items"]

    assert [(row["name"], [item["text"] for item in row["items"]]) for row in lists] == [
        ("Weekly", ["Eggs"]),
        ("Party", []),
    ]


def test_collection_takes_three_statements_for_any_number_of_lists(owner, create_shopper, record_statements):
    for _ in range(4):
        list_id = create_list(owner.client)
        add_item(add_member(owner.client, list_id, create_shopper()).client, list_id)

    with record_statements() as statements:
        owner.client.get("/lists")

    assert len(statements) == 3


def test_deleting_a_user_keeps_their_items_on_other_lists_without_authorship(
    owner, member, list_id, database
):
    add_item(member.client, list_id, ticked=True)

    database.execute(delete(User).filter_by(id=member.id))

    [item] = get_list_items(owner.client, list_id)
    assert (item["ticked"], item["tickedBy"], item["updatedBy"]) == (True, None, None)


def test_deleting_a_user_removes_their_lists_and_list_tombstones(owner, member, list_id, database):
    owner.client.delete(f"/lists/{create_list(owner.client)}")

    database.execute(delete(User).filter_by(id=owner.id))

    assert member.client.get("/lists").json["items"] == []
    assert database.scalars(select(DeletedList)).all() == []
