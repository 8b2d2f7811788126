import pytest

from damson.core.pagination import PAGE_SIZE
from damson.notifications.tasks import create_notifications
from tests.support.content import build_campaign
from tests.support.tills import get_items


def get_inbox(shopper, **query):
    return shopper.client.get("/me/notifications", query_string=query).json


def test_pages_hold_each_notification_once(subscriber, add_row):
    titles = [f"Campaign {index:02}" for index in range(PAGE_SIZE + 5)]
    for title in titles:
        add_row(build_campaign(title=title))
    create_notifications()

    first_page = get_inbox(subscriber)
    last_page = get_inbox(subscriber, cursor=first_page["nextCursor"])

    assert sorted(item["title"] for item in first_page["items"] + last_page["items"]) == titles
    assert (last_page["nextCursor"], last_page["unreadCount"]) == (None, len(titles))


@pytest.mark.parametrize("cursor", ["x", "ü", "YSBi", "\0"])
def test_invalid_cursor_is_a_validation_error(subscriber, cursor):
    assert get_inbox(subscriber, cursor=cursor)["details"][0]["field"] == "cursor"


def test_shopper_marks_only_their_own_notifications_as_read(subscriber, create_shopper, add_row):
    shoppers = [subscriber, create_shopper(notify_consent=True)]
    add_row(build_campaign())
    create_notifications()
    ids = [item["id"] for shopper in shoppers for item in get_items(shopper, "/me/notifications")]

    subscriber.client.post("/me/notifications/read", json={"ids": ids})

    assert [get_inbox(shopper)["unreadCount"] for shopper in shoppers] == [0, 1]
