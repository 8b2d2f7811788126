import pytest
from sqlalchemy import update

from damson.accounts.models import Session
from tests.support.lists import add_item, add_member, change_item, create_list, put_item


@pytest.fixture
def open_list_socket(open_socket, list_id):
    return lambda shopper: open_socket(f"/lists/{list_id}/stream", {"token": shopper.access_token})


@pytest.fixture
def member_socket(open_list_socket, member):
    socket = open_list_socket(member)
    assert socket.refusal is None
    return socket


def test_member_receives_an_added_item(owner, list_id, member_socket):
    item = put_item(owner.client, list_id).json

    assert member_socket.read_events() == [["item", item]]


def test_member_receives_a_deleted_item(owner, list_id, member_socket):
    item_id = add_item(owner.client, list_id)
    member_socket.read_events()

    tombstone = change_item(owner.client, list_id, item_id, minutes_ago=1, deleted=True).json

    assert member_socket.read_events() == [["item", tombstone]]


def test_member_receives_nothing_from_another_shared_list(owner, member, member_socket):
    other_list_id = create_list(owner.client)
    add_member(owner.client, other_list_id, member)

    add_item(owner.client, other_list_id)

    assert member_socket.read_events() == []


def test_rename_is_announced(owner, list_id, member_socket):
    owner.client.patch(f"/lists/{list_id}", json={"name": "Party"})

    assert member_socket.read_events() == [["list"]]


def test_join_is_announced(owner, shopper, list_id, member_socket):
    add_member(owner.client, list_id, shopper)

    assert member_socket.read_events() == [["list"]]


def test_list_deletion_is_announced(owner, list_id, member_socket):
    owner.client.delete(f"/lists/{list_id}")

    assert member_socket.read_events() == [["list"]]


def test_account_deletion_of_the_owner_is_announced(owner, member_socket):
    owner.client.delete("/me")

    assert member_socket.read_events() == [["list"]]


def test_removed_member_learns_of_the_removal_and_receives_nothing_more(
    owner, member, list_id, member_socket
):
    owner.client.delete(f"/lists/{list_id}/members/{member.id}")

    add_item(owner.client, list_id)

    assert member_socket.read_events() == [["list"]]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/me")])
def test_ended_session_receives_nothing(owner, member, list_id, member_socket, method, path):
    assert member.client.open(path, method=method).status_code == 204
    member_socket.read_events()

    add_item(owner.client, list_id)

    assert member_socket.read_events() == []


def test_expired_session_receives_nothing(owner, member, list_id, member_socket, database, clock):
    database.execute(update(Session).filter_by(user_id=member.id).values(expires_at=clock.now))

    add_item(owner.client, list_id)

    assert member_socket.read_events() == []


@pytest.mark.parametrize("namespace", ["/", "/lists/42/stream", "/lists/{list_id}/stream/all"])
def test_unknown_namespace_is_not_found(owner, list_id, open_socket, namespace):
    assert (
        open_socket(namespace.format(list_id=list_id), {"token": owner.access_token}).refusal == "not_found"
    )


def test_open_socket_holds_no_database_connection(owner, open_list_socket, engine):
    assert open_list_socket(owner).refusal is None

    assert engine.pool.checkedout() == 0
