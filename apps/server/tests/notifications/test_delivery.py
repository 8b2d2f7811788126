from datetime import date

import pytest

from damson.notifications import delivery
from damson.notifications.tasks import create_notifications, relay_notifications
from tests.support.concurrency import run_concurrently
from tests.support.content import build_campaign
from tests.support.shoppers import create_client
from tests.support.tills import get_items


def claim_notifications(client):
    return client.post("/me/notifications/claim").json["items"]


def register_push_token(shopper, token="device-1"):
    assert shopper.client.put("/me/push-token", json={"token": token, "platform": "ios"}).status_code == 204


def get_relayed_tokens(relay):
    return sorted(token["token"] for _key, payload in relay.requests for token in payload["tokens"])


@pytest.fixture
def notification(subscriber, add_row):
    add_row(build_campaign(valid_to=date(2027, 1, 31)))
    create_notifications()
    [notification] = get_items(subscriber, "/me/notifications")
    return notification


def test_concurrent_claims_return_a_notification_once(app, subscriber, notification):
    clients = [create_client(app, subscriber.access_token) for _ in range(6)]

    claims = run_concurrently(claim_notifications, clients)
    assert [item for items in claims for item in items] == [notification]


def test_claimed_notification_stays_unread_in_the_inbox(subscriber, notification):
    claim_notifications(subscriber.client)

    assert get_items(subscriber, "/me/notifications") == [notification]


def test_claim_returns_nothing_of_another_shopper(create_shopper, notification):
    assert claim_notifications(create_shopper(notify_consent=True).client) == []


def test_phone_with_a_token_claims_when_no_relay_is_configured(subscriber, notification):
    register_push_token(subscriber)

    relay_notifications()

    assert claim_notifications(subscriber.client) == [notification]


def test_shopper_without_a_token_claims_although_a_relay_is_configured(subscriber, notification, relay):
    relay_notifications()

    assert (relay.requests, claim_notifications(subscriber.client)) == ([], [notification])


def test_claim_leaves_a_notification_to_the_relay(subscriber, notification, relay):
    register_push_token(subscriber)

    assert claim_notifications(subscriber.client) == []


def test_relay_receives_a_notification_once(subscriber, notification, relay):
    register_push_token(subscriber)

    run_concurrently(lambda _index: relay_notifications(), range(4))
    relay_notifications()

    expected_payload = {
        "idempotencyKey": notification["id"],
        "tokens": [{"token": "device-1", "platform": "ios"}],
        "title": notification["title"],
        "body": notification["body"],
        "data": {"id": notification["id"], "kind": "campaign_started", "path": "/loyalty"},
        "expiresAt": "2027-01-31T23:00:00+00:00",
    }
    assert relay.requests == [(notification["id"], expected_payload)]


def test_failed_request_is_retried_with_the_same_key_until_it_succeeds(
    subscriber, notification, relay, clock
):
    register_push_token(subscriber)
    relay.is_refused = lambda _payload: len(relay.requests) < 3

    for _ in range(5):
        relay_notifications()
        clock.advance(seconds=30)

    assert [key for key, _payload in relay.requests] == [notification["id"]] * 3


def test_refused_notification_does_not_block_the_others(create_shopper, add_row, relay, monkeypatch):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 2)
    tokens = [f"device-{index}" for index in range(5)]
    for token in tokens:
        register_push_token(create_shopper(notify_consent=True), token)
    add_row(build_campaign())
    create_notifications()
    relay.is_refused = lambda payload: payload is relay.requests[0][1]

    relay_notifications()

    assert get_relayed_tokens(relay) == tokens


@pytest.mark.parametrize("reason", ["consent withdrawn", "already read", "subject ended"])
def test_neither_route_delivers_an_obsolete_notification(subscriber, notification, relay, clock, reason):
    if reason == "consent withdrawn":
        subscriber.client.patch("/me", json={"notifyConsent": False})
    elif reason == "already read":
        subscriber.client.post("/me/notifications/read", json={"ids": [notification["id"]]})
    else:
        clock.advance(days=21)

    claimed = claim_notifications(subscriber.client)
    register_push_token(subscriber)
    relay_notifications()

    assert (claimed, relay.requests) == ([], [])


@pytest.mark.parametrize(("method", "path"), [("DELETE", "/me/push-token"), ("POST", "/auth/signout")])
def test_removed_token_receives_nothing(subscriber, notification, relay, method, path):
    register_push_token(subscriber)

    assert subscriber.client.open(path, method=method).status_code == 204
    relay_notifications()

    assert relay.requests == []


def test_token_belongs_to_the_account_that_registered_it_last(subscriber, shopper, notification, relay):
    register_push_token(subscriber)
    register_push_token(shopper)

    relay_notifications()

    assert relay.requests == []


def test_new_token_replaces_the_previous_one_of_the_session(subscriber, notification, relay):
    register_push_token(subscriber, "device-1")
    register_push_token(subscriber, "device-2")

    relay_notifications()

    assert get_relayed_tokens(relay) == ["device-2"]
