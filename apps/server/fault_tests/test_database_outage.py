from uuid import uuid4

import pytest
from sqlalchemy import text

from fault_tests.support import api
from tests.support.lists import build_item_edit

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'"
)


@pytest.fixture
def database_outage(proxied_server, database_proxy, owner):
    api.call_api(proxied_server, "GET", "/me", owner.access_token)
    database_proxy.cut_connections()
    yield
    database_proxy.restore_connections()


@pytest.fixture
def terminate_connections(server, proxied_server, owner, database):
    yield lambda: database.execute(TERMINATE_OTHER_CONNECTIONS)
    # A server discards its pool at the first failure, which must not be a later test's request.
    for api_server in (server, proxied_server):
        api.send_request(api_server, "GET", "/me", owner.access_token)


@pytest.mark.usefixtures("database_outage")
def test_requests_get_503_with_retry_after(proxied_server, owner, list_id, till_key):
    requests = [
        ("GET", "/lists", owner.access_token),
        ("PUT", f"/lists/{list_id}/items/{uuid4()}", owner.access_token, build_item_edit()),
        ("POST", "/auth/refresh", owner.refresh_token),
        ("POST", "/auth/code/request", None, {"email": owner.email}),
        ("POST", "/till/report", till_key, api.build_basket(owner)),
    ]

    for request in requests:
        response = api.send_request(proxied_server, *request)

        assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
        assert int(response.headers["Retry-After"]) > 0


@pytest.mark.usefixtures("database_outage")
def test_socket_is_refused_as_unavailable(proxied_server, owner, open_socket):
    assert open_socket(proxied_server, "/me/stream", owner).refusal == "service_unavailable"


@pytest.mark.usefixtures("database_outage")
def test_server_recovers_without_a_restart(proxied_server, database_proxy, owner):
    worker_pids = proxied_server.process.get_child_pids()
    # More failures than the pool has connections, so that a leaked connection would exhaust it.
    statuses = {
        api.send_request(proxied_server, "GET", "/me", owner.access_token).status_code for _ in range(12)
    }
    assert statuses == {503}

    database_proxy.restore_connections()

    assert api.call_api(proxied_server, "GET", "/me", owner.access_token)["id"] == owner.id
    assert proxied_server.process.get_child_pids() == worker_pids


def test_terminated_connections_fail_at_most_one_request(server, owner, terminate_connections):
    terminate_connections()

    statuses = [api.send_request(server, "GET", "/me", owner.access_token).status_code for _ in range(3)]

    assert statuses in ([503, 200, 200], [200, 200, 200])


def test_code_is_mailed_after_connections_are_terminated(server, mail_server, owner, terminate_connections):
    terminate_connections()
    api.send_request(server, "GET", "/me", owner.access_token)

    email = api.request_code(server)

    assert api.verify_code(server, email, mail_server.wait_for_code(email)).email == email
