from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from damson.coupons.models import CouponActivation
from damson.notifications import creation
from damson.notifications.tasks import create_notifications
from tests.support.concurrency import run_concurrently
from tests.support.content import build_campaign, build_coupon
from tests.support.tills import get_items

TOMORROW = date(2027, 1, 12)


def get_messages(shopper):
    return [(item["title"], item["body"], item["path"]) for item in get_items(shopper, "/me/notifications")]


@pytest.mark.parametrize(
    ("campaign_type", "expected_body"),
    [
        ("stamps", "Collect stamps when you shop, until 31 Jan."),
        ("points", "Earn bonus points when you shop, until 31 Jan."),
    ],
)
def test_started_campaign_is_announced(subscriber, add_row, campaign_type, expected_body):
    add_row(build_campaign(title="Winter bonus", type=campaign_type))

    create_notifications()

    assert get_messages(subscriber) == [("Winter bonus", expected_body, "/loyalty")]


def test_campaign_without_an_end_is_announced_without_a_date(app, settings, subscriber, add_row):
    # West of Berlin, 9999-12-31 ends in the year 10000 in UTC, which Python cannot represent.
    app.extensions["settings"] = settings.model_copy(update={"retailer_timezone": ZoneInfo("Europe/Lisbon")})
    add_row(build_campaign(title="Stamp card", valid_to=date.max))

    create_notifications()

    assert get_messages(subscriber) == [("Stamp card", "Collect stamps when you shop.", "/loyalty")]


@pytest.mark.parametrize("period", [{"valid_from": TOMORROW}, {"valid_to": date(2027, 1, 10)}])
def test_campaign_that_is_not_running_is_not_announced(subscriber, add_row, period):
    add_row(build_campaign(**period))

    create_notifications()

    assert get_messages(subscriber) == []


def test_shopper_without_consent_gets_nothing(shopper, add_row):
    add_row(build_campaign())
    add_row(build_coupon(valid_to=TOMORROW))

    create_notifications()

    assert get_messages(shopper) == []


def test_one_expiring_coupon_opens_its_own_screen(subscriber, add_row):
    coupon = add_row(build_coupon(title="100% juice, %s", valid_to=TOMORROW))

    create_notifications()

    assert get_messages(subscriber) == [
        ("A coupon expires soon", "100% juice, %s. Use it by 12 Jan.", f"/coupons/{coupon.id}")
    ]


def test_coupons_of_one_run_share_a_message(subscriber, add_row):
    for title in ("Tea", "Coffee", "Bread", "Apples", "Milk"):
        add_row(build_coupon(title=title, valid_to=TOMORROW))

    create_notifications()

    assert get_messages(subscriber) == [
        (
            "5 coupons expire soon",
            "Apples, Bread, Coffee and 2 more. Use them by 12 Jan.",
            "/offers?segment=coupons",
        )
    ]


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [
        (datetime(2027, 1, 10, 22, 59, 59, tzinfo=UTC), 0),
        (datetime(2027, 1, 10, 23, tzinfo=UTC), 1),
        (datetime(2027, 1, 12, 22, 59, 59, tzinfo=UTC), 1),
        (datetime(2027, 1, 12, 23, tzinfo=UTC), 0),
    ],
)
def test_coupon_is_announced_within_48_hours_of_its_expiry(subscriber, add_row, clock, now, expected_count):
    add_row(build_coupon(valid_to=TOMORROW))
    clock.now = now

    create_notifications()

    assert len(get_messages(subscriber)) == expected_count


@pytest.mark.parametrize(("uses_count", "expected_count"), [(1, 1), (2, 0)])
def test_coupon_is_announced_only_with_uses_left(subscriber, add_row, clock, uses_count, expected_count):
    coupon = add_row(build_coupon(valid_to=TOMORROW, max_uses_per_user=2))
    add_row(
        CouponActivation(
            user_id=subscriber.id, coupon_id=coupon.id, activated_at=clock.now, uses_count=uses_count
        )
    )

    create_notifications()

    assert len(get_messages(subscriber)) == expected_count


def test_repeated_and_concurrent_runs_announce_a_subject_once(subscriber, add_row, clock):
    add_row(build_campaign())
    add_row(build_coupon(valid_to=TOMORROW))

    run_concurrently(lambda _index: create_notifications(), range(4))
    clock.advance(days=1)
    create_notifications()

    assert len(get_messages(subscriber)) == 2


def test_later_run_names_only_the_new_coupon(subscriber, add_row, clock):
    add_row(build_coupon(title="Tea", valid_to=TOMORROW))
    add_row(build_coupon(title="Milk", valid_to=date(2027, 1, 13)))
    create_notifications()

    clock.advance(days=1)
    create_notifications()

    bodies = [body for _title, body, _path in get_messages(subscriber)]
    assert bodies == ["Milk. Use it by 13 Jan.", "Tea. Use it by 12 Jan."]


def test_run_reaches_the_shoppers_of_every_batch(create_shopper, add_row, monkeypatch):
    monkeypatch.setattr(creation, "SHOPPERS_PER_BATCH", 2)
    subscribers = [create_shopper(notify_consent=True) for _ in range(5)]
    add_row(build_campaign())

    create_notifications()

    assert [len(get_messages(subscriber)) for subscriber in subscribers] == [1] * 5
