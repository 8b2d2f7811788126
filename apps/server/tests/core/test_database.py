import pytest
from sqlalchemy import func, select

from damson.core.database import db, run_after_commit


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield


def test_callback_runs_once_and_only_after_the_commit():
    events = []
    run_after_commit(lambda: events.append("callback"))

    events.append("commit")
    db.session.commit()
    db.session.commit()

    assert events == ["commit", "callback"]


def test_rollback_discards_callbacks():
    events = []
    run_after_commit(lambda: events.append("callback"))

    db.session.rollback()
    db.session.commit()

    assert events == []


def test_failing_callback_does_not_stop_the_next():
    events = []
    run_after_commit(lambda: 1 / 0)
    run_after_commit(lambda: events.append("callback"))

    db.session.commit()

    assert events == ["callback"]


@pytest.mark.parametrize(("method", "transaction_count"), [("GET", 2), ("POST", 1)])
def test_only_a_get_request_runs_in_autocommit(app, shopper, method, transaction_count):
    shopper.client.get("/me")
    with app.test_request_context(method=method):
        transaction_ids = {db.session.scalar(select(func.txid_current())) for _ in range(2)}
    assert len(transaction_ids) == transaction_count
