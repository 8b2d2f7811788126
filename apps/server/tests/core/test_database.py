import pytest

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
