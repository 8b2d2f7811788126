"""Behaviour of the production entry points that an in-process test cannot show."""

import re

import pytest
from websocket import WebSocketBadStatusException

from fault_tests.support import api


def test_code_arrives_over_smtp_as_text_and_html(mail_server, owner):
    message = mail_server.messages_by_address[owner.email]

    assert (message["From"], message["To"]) == ("hello@damson.example", owner.email)
    assert mail_server.wait_for_code(owner.email) in message.get_body("html").get_content()


def test_oversized_chunked_body_is_413(server):
    response = api.http_client.post(f"{server.url}/auth/code/request", content=iter([b" " * 1024] * 1025))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_synchronous_worker_refuses_a_socket_instead_of_blocking_on_it(stack, owner, subscribe):
    server = stack.start_api(worker_class="sync")

    with pytest.raises(WebSocketBadStatusException, match="503"):
        subscribe(server, "/me/stream", owner)


def test_logs_hold_no_address_token_or_code(stack, server, mail_server, till_key, owner, list_id, subscribe):
    invite_code = api.create_invite(server, owner, list_id)
    api.send_request(server, "GET", f"/join/{invite_code}")
    api.call_api(server, "POST", "/till/report", till_key, api.build_basket(owner))
    subscribe(server, "/me/stream", owner)

    logs = "".join(process.read_log() for process in stack.processes)

    assert '"route":"/till/report"' in logs
    for secret in (owner.email, owner.access_token, owner.qr_payload, till_key, invite_code):
        assert secret not in logs
    # Six digits after a full stop are the microseconds of a timestamp.
    assert not re.search(rf"(?<!\.)\b{mail_server.wait_for_code(owner.email)}\b", logs)
