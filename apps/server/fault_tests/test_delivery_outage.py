from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from damson.notifications.models import Notification
from damson.notifications.tasks import relay_notifications
from dev_server.stack.processes import wait_until
from fault_tests.support import api

NOTIFICATION_COUNT = 5


@pytest.fixture
def subscriber(server, owner):
    api.call_api(server, "PATCH", "/me", owner.access_token, {"notifyConsent": True})
    api.call_api(server, "PUT", "/me/push-token", owner.access_token, {"token": owner.id, "platform": "ios"})
    return owner


def add_due_notifications(database, shopper):
    now = datetime.now(UTC)
    notifications = [
        Notification(
            user_id=UUID(shopper.id),
            kind="campaign_started",
            title="Winter stamps",
            body="Collect 3 stamps.",
            path="/loyalty",
            created_at=now,
            due_at=now,
            expires_at=now + timedelta(days=1),
        )
        for _ in range(NOTIFICATION_COUNT)
    ]
    database.add_all(notifications)
    database.commit()
    return {str(notification.id) for notification in notifications}


def skip_retry_delay(database):
    """A notification that the server regards as delivered has no due_at, and stays without one."""
    database.execute(update(Notification).values(due_at=Notification.due_at - timedelta(minutes=1)))


@pytest.mark.parametrize("state", ["failing", "disconnecting", "losing_responses"])
def test_each_notification_reaches_the_relay_under_one_key(state, relay, subscriber, database, celery_client):
    relay.state = state
    notification_ids = add_due_notifications(database, subscriber)
    celery_client.send_task(relay_notifications.name)
    wait_until(lambda: relay.get_attempted_keys(state) >= notification_ids, "every first attempt has failed")

    relay.state = "up"
    skip_retry_delay(database)
    celery_client.send_task(relay_notifications.name)

    wait_until(
        lambda: relay.get_attempted_keys("up") >= notification_ids, "every notification is retried", 90
    )
    payloads = [row for row in relay.payloads_by_key.values() if row["tokens"][0]["token"] == subscriber.id]
    assert sorted(payload["data"]["id"] for payload in payloads) == sorted(notification_ids)


def test_codes_requested_while_smtp_is_down_are_mailed_afterwards(server, mail_server, celery_worker):
    failure_count = celery_worker.read_log().count("DeliveryError")
    mail_server.stop()
    try:
        emails = [api.request_code(server) for _ in range(3)]
        # A job logs its error after its last retry. From then on only the periodic job can deliver.
        wait_until(
            lambda: celery_worker.read_log().count("DeliveryError") >= failure_count + len(emails),
            "the mail jobs have exhausted their retries",
        )
    finally:
        mail_server.start()

    assert [
        api.verify_code(server, email, mail_server.wait_for_code(email)).email for email in emails
    ] == emails
