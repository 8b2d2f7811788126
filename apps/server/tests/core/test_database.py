import pytest
from flask import Flask
from sqlalchemy import func, make_url, select, text

from damson.core.database import db, init_database, run_after_commit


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


def query_with_url_options(settings, options, statement):
    url = make_url(settings.database_url).update_query_dict({"options": options})
    app = Flask(__name__)
    database_url = url.render_as_string(hide_password=False)
    init_database(app, settings.model_copy(update={"database_url": database_url}))
    with app.app_context():
        result = db.session.scalar(text(statement))
        db.session.close()
        db.engine.dispose()
    return result


def test_options_in_the_database_url_are_kept(settings):
    assert query_with_url_options(settings, "-c search_path=damson", "SHOW search_path") == "damson"


def test_text_is_decoded_whatever_the_default_client_encoding(settings):
    assert query_with_url_options(settings, "-c client_encoding=SQL_ASCII", "SELECT text 'Käse'") == "Käse"
