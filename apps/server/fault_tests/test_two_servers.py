"""Writes go to one server while the sockets are open on the other."""

import pytest

from fault_tests.support import api


@pytest.fixture
def subscribe_to_list(proxied_server, list_id, subscribe):
    return lambda shopper: subscribe(proxied_server, f"/lists/{list_id}/stream", shopper)


@pytest.fixture
def deliver_item(server, owner, list_id, subscribe_to_list):
    """Add an item, and wait until the other server has sent it to the owner's socket."""

    def deliver():
        owner_socket = subscribe_to_list(owner)
        api.add_item(server, owner, list_id)
        owner_socket.wait_for_event("item")

    return deliver


def read_event_names(socket):
    return [name for name, *_arguments in socket.read_events()]


def test_member_receives_an_item(server, owner, member, list_id, subscribe_to_list):
    socket = subscribe_to_list(member)

    item = api.add_item(server, owner, list_id)

    assert socket.wait_for_event("item") == ["item", item]


def test_shopper_receives_a_receipt(server, proxied_server, till_key, owner, subscribe):
    socket = subscribe(proxied_server, "/me/stream", owner)

    api.call_api(server, "POST", "/till/report", till_key, api.build_basket(owner))

    [receipt] = api.call_api(server, "GET", "/me/receipts", owner.access_token)["items"]
    assert socket.wait_for_event("receipt") == ["receipt", {"receiptId": receipt["id"]}]


def test_removed_member_stops_receiving(server, owner, member, list_id, subscribe_to_list, deliver_item):
    socket = subscribe_to_list(member)

    api.call_api(server, "DELETE", f"/lists/{list_id}/members/{member.id}", owner.access_token)
    deliver_item()

    assert set(read_event_names(socket)) == {"list"}


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/me")])
def test_ended_session_stops_receiving(server, member, subscribe_to_list, deliver_item, method, path):
    socket = subscribe_to_list(member)

    api.call_api(server, method, path, member.access_token)
    deliver_item()

    assert "item" not in read_event_names(socket)


def test_more_sockets_than_pooled_connections_leave_requests_working(
    proxied_server, member, subscribe_to_list
):
    for _ in range(20):
        subscribe_to_list(member)

    assert api.call_api(proxied_server, "GET", "/me", member.access_token)["id"] == member.id
