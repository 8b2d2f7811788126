from uuid import uuid4

import pytest
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError

from damson.accounts.models import Session
from damson.accounts.streams import list_live_session_ids, publish_receipt
from damson.core.database import db

RECEIPT_ID = uuid4()


@pytest.fixture
def socket(open_socket, shopper):
    socket = open_socket("/me/stream", {"token": shopper.access_token})
    assert socket.refusal is None
    return socket


def commit_receipt(app, user_id):
    with app.app_context():
        publish_receipt(list_live_session_ids(user_id), RECEIPT_ID)
        db.session.commit()


def test_shopper_receives_their_receipt(app, shopper, socket):
    commit_receipt(app, shopper.id)

    assert socket.read_events() == [["receipt", {"receiptId": str(RECEIPT_ID)}]]


def test_shopper_does_not_receive_another_shoppers_receipt(app, create_shopper, socket):
    commit_receipt(app, create_shopper().id)

    assert socket.read_events() == []


def test_receipt_of_a_shopper_without_sessions_is_not_broadcast(app, create_shopper, socket, database):
    other_shopper = create_shopper()
    database.execute(delete(Session).filter_by(user_id=other_shopper.id))

    commit_receipt(app, other_shopper.id)

    assert socket.read_events() == []


def test_rolled_back_event_is_not_sent(app, shopper, socket):
    with app.app_context():
        publish_receipt(list_live_session_ids(shopper.id), RECEIPT_ID)
        db.session.rollback()
        db.session.commit()

    assert socket.read_events() == []


@pytest.mark.parametrize("auth", [None, {}, {"token": 42}, {"token": "malformed"}, ["token"]])
def test_socket_without_a_valid_token_is_unauthorized(open_socket, auth):
    assert open_socket("/me/stream", auth).refusal == "unauthorized"


def test_refresh_token_is_unauthorized(open_socket, shopper):
    assert open_socket("/me/stream", {"token": shopper.refresh_token}).refusal == "unauthorized"


def test_token_of_an_ended_session_is_unauthorized(open_socket, shopper, database):
    database.execute(delete(Session))

    assert open_socket("/me/stream", {"token": shopper.access_token}).refusal == "unauthorized"


def test_socket_is_refused_while_the_database_fails(open_socket, shopper, monkeypatch):
    def raise_operational_error(_token):
        raise OperationalError("SELECT", None, ConnectionResetError())

    monkeypatch.setattr("damson.accounts.streams.authenticate_access_token", raise_operational_error)

    assert open_socket("/me/stream", {"token": shopper.access_token}).refusal == "service_unavailable"
