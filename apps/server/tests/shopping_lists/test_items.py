import random
from uuid import UUID, uuid4

import pytest

from damson.shopping_lists.models import ListItem
from tests.support.concurrency import run_concurrently
from tests.support.lists import add_item, add_member, change_item, create_list, get_list_items, put_item


@pytest.fixture
def fill_list(owner, list_id, database):
    def fill(item_count):
        """Give the list `item_count` items, and return the id of one."""
        item_id = add_item(owner.client, list_id)
        row = database.execute(ListItem.__table__.select().filter_by(id=UUID(item_id))).one()._asdict()
        database.execute(ListItem.__table__.insert(), [row | {"id": uuid4()} for _ in range(item_count - 1)])
        return item_id

    return fill


def test_added_item_is_returned_and_listed(owner, list_id):
    item_id, offer_id = str(uuid4()), str(uuid4())

    response = put_item(owner.client, list_id, item_id, quantity="1 l", sourceType="offer", sourceId=offer_id)

    assert response.json == {
        "id": item_id,
        "text": "Milk",
        "quantity": "1 l",
        "ticked": False,
        "deleted": False,
        "sourceType": "offer",
        "sourceId": offer_id,
        "tickedBy": None,
        "updatedBy": str(owner.id),
        "createdAt": "2027-01-11T09:00:00Z",
        "updatedAt": "2027-01-11T09:00:00Z",
        "revision": 2,
    }
    assert get_list_items(owner.client, list_id) == [response.json]


def test_repeated_edit_changes_nothing(owner, list_id):
    item = put_item(owner.client, list_id).json

    assert put_item(owner.client, list_id, item["id"]).json == item
    assert get_list_items(owner.client, list_id) == [item]


def test_items_are_ordered_by_edit_time_and_not_by_arrival(owner, list_id):
    add_item(owner.client, list_id, text="Eggs", minutes_ago=1)
    add_item(owner.client, list_id, text="Bread", minutes_ago=2)

    assert [item["text"] for item in get_list_items(owner.client, list_id)] == ["Bread", "Eggs"]


def test_later_offline_tick_keeps_a_partners_new_quantity(owner, member, list_id):
    item_id = add_item(owner.client, list_id, quantity="1 l")
    change_item(owner.client, list_id, item_id, minutes_ago=20, quantity="2 l")

    item = change_item(member.client, list_id, item_id, minutes_ago=10, ticked=True).json

    assert (item["ticked"], item["tickedBy"], item["quantity"]) == (True, str(member.id), "2 l")


def test_items_ticked_and_cleared_offline_are_gone_for_both_members(owner, member, list_id):
    item_ids = [add_item(owner.client, list_id) for _ in range(3)]

    for item_id in item_ids:
        change_item(member.client, list_id, item_id, minutes_ago=20, ticked=True)
        change_item(member.client, list_id, item_id, minutes_ago=10, deleted=True)

    assert get_list_items(owner.client, list_id) == get_list_items(member.client, list_id) == []


def test_deletion_followed_by_undo_leaves_one_unchanged_item(owner, list_id):
    original = put_item(owner.client, list_id, text="Eggs", quantity="6", ticked=True).json

    change_item(owner.client, list_id, original["id"], minutes_ago=20, deleted=True)
    change_item(owner.client, list_id, original["id"], minutes_ago=10, deleted=False)

    assert get_list_items(owner.client, list_id) == [
        original | {"updatedAt": "2027-01-11T09:50:00Z", "revision": 4}
    ]


def test_later_edit_without_changed_fields_does_not_restore_a_deleted_item(owner, member, list_id):
    item_id = add_item(owner.client, list_id)
    change_item(owner.client, list_id, item_id, minutes_ago=20, deleted=True)

    assert put_item(member.client, list_id, item_id, minutes_ago=10).json["deleted"] is True


def test_future_timestamp_does_not_block_later_edits(owner, member, list_id, clock):
    item_id = add_item(owner.client, list_id, minutes_ago=-10_000)
    clock.advance(minutes=2)

    assert change_item(member.client, list_id, item_id, minutes_ago=-1, text="Eggs").json["text"] == "Eggs"


@pytest.mark.parametrize("updated_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"])
def test_extreme_timestamp_is_accepted(owner, list_id, updated_at):
    assert put_item(owner.client, list_id, updatedAt=updated_at).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("text", " "),
        ("text", "x" * 81),
        ("text", "a\x00b"),
        ("quantity", "x" * 41),
        ("sourceType", "import"),
        ("updatedAt", "2027-01-11T09:00:00"),
        ("changedFields", ["revision"]),
    ],
)
def test_invalid_field_is_rejected(owner, list_id, field, value):
    response = put_item(owner.client, list_id, **{field: value})

    assert response.status_code == 422
    assert response.json["details"][0]["field"].startswith(field)


@pytest.mark.parametrize("text", ["🥛" * 80, "7up", "milk 1/2 l", "'; DROP TABLE list_items; --"])
def test_text_is_stored_as_typed(owner, list_id, text):
    add_item(owner.client, list_id, text=text)

    assert get_list_items(owner.client, list_id)[0]["text"] == text


def test_blank_quantity_is_stored_as_null(owner, list_id):
    assert put_item(owner.client, list_id, quantity=" ").json["quantity"] is None


def test_concurrent_adds_never_exceed_300_items(owner, member, list_id, fill_list):
    fill_list(295)

    responses = run_concurrently(lambda client: put_item(client, list_id), [owner.client, member.client] * 8)

    assert [response.json.get("code") for response in responses].count("list_full") == 11
    assert len(get_list_items(owner.client, list_id)) == 300


def test_item_of_a_full_list_can_be_ticked(owner, list_id, fill_list):
    assert change_item(owner.client, list_id, fill_list(300), minutes_ago=1, ticked=True).status_code == 200


def test_deleted_items_do_not_count_towards_the_limit(owner, list_id, fill_list):
    change_item(owner.client, list_id, fill_list(300), minutes_ago=1, deleted=True)

    assert put_item(owner.client, list_id).status_code == 200


def test_undo_into_a_full_list_is_refused(owner, list_id, fill_list):
    item_id = fill_list(300)
    change_item(owner.client, list_id, item_id, minutes_ago=2, deleted=True)
    add_item(owner.client, list_id)

    response = change_item(owner.client, list_id, item_id, minutes_ago=1, deleted=False)

    assert (response.status_code, response.json["code"]) == (409, "list_full")


def generate_edits(generator, clients):
    item_ids = [UUID(int=number) for number in range(3)]
    return [
        {
            "client": generator.choice(clients),
            "item_id": generator.choice(item_ids),
            "minutes_ago": generator.randrange(4),
            "text": generator.choice(["Milk", "Eggs"]),
            "quantity": generator.choice([None, "1", "2"]),
            "ticked": generator.random() < 0.5,
            "deleted": generator.random() < 0.2,
            "changedFields": generator.choice([None, ["text"], ["quantity"], ["ticked"], ["deleted"]]),
        }
        for _ in range(12)
    ]


@pytest.mark.parametrize("seed", range(5))
def test_shuffled_repeated_and_concurrent_edits_give_the_same_list(owner, member, list_id, seed):
    generator = random.Random(seed)
    edits = generate_edits(generator, [owner.client, member.client])
    other_list_id = create_list(owner.client)
    add_member(owner.client, other_list_id, member)

    for edit in edits:
        put_item(list_id=list_id, **edit)
    run_concurrently(lambda edit: put_item(list_id=other_list_id, **edit), generator.sample(edits * 2, 24))

    expected_items, items = (get_list_items(owner.client, row_id) for row_id in (list_id, other_list_id))
    assert expected_items
    assert [item | {"revision": 0} for item in items] == [item | {"revision": 0} for item in expected_items]
