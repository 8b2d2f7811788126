import os
import signal
from contextlib import contextmanager

import pytest

from damson.accounts.tasks import enqueue_unsent_codes
from fault_tests.support import api
from tests.support.sign_in import PASSWORD


@contextmanager
def kill_redis(stack):
    """Connections are refused, and the queued jobs are lost."""
    stack.redis.kill()
    try:
        yield
    finally:
        stack.redis.start()


@contextmanager
def suspend_redis(stack):
    """Connections stay open and nothing answers, as in a network partition."""
    os.kill(stack.redis.pid, signal.SIGSTOP)
    try:
        yield
    finally:
        os.kill(stack.redis.pid, signal.SIGCONT)


@contextmanager
def cut_off(proxy):
    proxy.cut_connections()
    try:
        yield
    finally:
        proxy.restore_connections()


each_outage = pytest.mark.parametrize("interrupt_redis", [kill_redis, suspend_redis])


@each_outage
def test_till_reports_keep_working(interrupt_redis, stack, server, till_key, owner):
    with interrupt_redis(stack):
        for _ in range(3):
            api.call_api(server, "POST", "/till/report", till_key, api.build_basket(owner))

        assert api.call_api(server, "GET", "/me/savings", owner.access_token)["totalCents"] == 300


@each_outage
def test_list_writes_reach_a_member_who_polls(interrupt_redis, stack, server, proxied_server, owner, member):
    with interrupt_redis(stack):
        list_id = api.create_list(server, owner)
        api.add_member(server, owner, list_id, member)
        item = api.add_item(server, owner, list_id)

        assert api.call_api(proxied_server, "GET", f"/lists/{list_id}", member.access_token)["items"] == [
            item
        ]


@each_outage
def test_password_sign_in_keeps_working(interrupt_redis, stack, server, owner):
    api.call_api(server, "PUT", "/me/password", owner.access_token, {"password": PASSWORD})

    with interrupt_redis(stack):
        tokens = api.call_api(
            server, "POST", "/auth/password", body={"email": owner.email, "password": PASSWORD}
        )

    assert tokens["userId"] == owner.id


@each_outage
def test_sockets_are_disconnected_and_refused(
    interrupt_redis, stack, server, member, list_id, subscribe, open_socket
):
    namespace = f"/lists/{list_id}/stream"
    socket = subscribe(server, namespace, member)

    with interrupt_redis(stack):
        assert socket.wait_for_event("disconnect") == ["disconnect"]
        assert open_socket(server, namespace, member).refusal == "service_unavailable"


@each_outage
def test_streams_resume_across_servers(
    interrupt_redis, stack, server, proxied_server, owner, member, list_id, subscribe
):
    namespace = f"/lists/{list_id}/stream"
    first_socket = subscribe(proxied_server, namespace, member)
    with interrupt_redis(stack):
        first_socket.wait_for_event("disconnect")

    socket = subscribe(proxied_server, namespace, member)
    item = api.add_item(server, owner, list_id)

    assert socket.wait_for_event("item") == ["item", item]


def test_event_of_a_server_that_was_cut_off_is_delivered_afterwards(
    server, proxied_server, redis_proxy, owner, member, list_id, subscribe
):
    socket = subscribe(server, f"/lists/{list_id}/stream", member)

    with cut_off(redis_proxy):
        item = api.add_item(proxied_server, owner, list_id)

    assert socket.wait_for_event("item") == ["item", item]


@each_outage
def test_code_requested_during_the_outage_is_mailed_afterwards(
    interrupt_redis, stack, server, mail_server, celery_worker
):
    with interrupt_redis(stack):
        email = api.request_code(server)

    assert api.verify_code(server, email, mail_server.wait_for_code(email)).email == email


def test_job_worker_that_holds_a_delayed_job_survives_the_outage(stack, celery_client, sign_up):
    celery_client.send_task(enqueue_unsent_codes.name, countdown=600)
    sign_up()  # Its mail job is queued behind the delayed one, so the worker has now received both.

    stack.redis.kill()
    stack.redis.start()

    assert sign_up().qr_payload.startswith("MKG1:")
