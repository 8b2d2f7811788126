from datetime import date, timedelta

import pytest
from sqlalchemy import func, select

from damson.accounts.models import CustomerToken, Session, SignInCode, SignInEvent
from damson.notifications.models import Notification, NotifiedSubject
from damson.notifications.tasks import create_notifications
from damson.privacy.tasks import delete_expired_rows
from damson.shopping_lists.models import ListInvite
from tests.support.content import build_campaign
from tests.support.sign_in import SignInApi
from tests.support.tills import get_items


@pytest.fixture
def count_after_cleanup(database, clock):
    start_time = clock.now

    def count(model, age):
        clock.now = start_time + age
        delete_expired_rows()
        return database.scalar(select(func.count()).select_from(model))

    return count


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (SignInCode, timedelta(minutes=10)),
        (SignInEvent, timedelta(hours=1)),
        (ListInvite, timedelta(hours=48)),
        (Notification, timedelta(days=90)),
        (NotifiedSubject, timedelta(days=111)),
    ],
)
def test_row_is_deleted_only_after_its_lifetime(active_shopper, count_after_cleanup, model, lifetime):
    assert count_after_cleanup(model, lifetime * 0.99) == 1
    assert count_after_cleanup(model, lifetime * 1.01) == 0


def test_session_is_deleted_only_after_it_expires(app, mailer, count_after_cleanup):
    SignInApi(app, mailer).sign_in()

    assert count_after_cleanup(Session, timedelta(days=89)) == 1
    assert count_after_cleanup(Session, timedelta(days=90)) == 0


def test_replaced_card_is_kept_while_a_till_may_report_it(shopper, count_after_cleanup):
    shopper.client.post("/me/token/rotate")

    assert count_after_cleanup(CustomerToken, timedelta(days=7)) == 2
    assert count_after_cleanup(CustomerToken, timedelta(days=9)) == 1


def test_cleanup_does_not_cause_a_running_campaign_to_be_announced_again(create_shopper, add_row, clock):
    subscriber = create_shopper(notify_consent=True)
    add_row(build_campaign(valid_to=date(2027, 12, 31)))
    create_notifications()

    clock.advance(days=200)
    delete_expired_rows()
    create_notifications()

    assert get_items(subscriber, "/me/notifications") == []
