from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.shoppers import create_client


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["till", *arguments])


def is_accepted(app, key):
    return create_client(app, key).post("/till/void", json={"tillTxnId": "1"}).status_code != 401


def test_last_line_is_a_working_key(app, store, run_command):
    assert is_accepted(app, run_command("create-key", store.code).output.splitlines()[-1])


def test_key_is_not_stored(store, run_command, database):
    key = run_command("create-key", store.code).stdout.strip()
    assert key not in database.scalar(text("SELECT till_keys::text FROM till_keys"))


def test_unknown_store_code_is_named(run_command):
    result = run_command("create-key", "X9")
    assert (result.exit_code, result.stderr) == (1, "Error: No store has the code 'X9'.\n")


def test_listing_shows_store_state_and_label(store, run_command):
    run_command("create-key", store.code, "--label", "Lane 3")
    assert run_command("list-keys").stdout.split("\t")[1:] == [store.code, "2027-01-11", "active", "Lane 3\n"]


def test_revoked_key_is_refused(app, till, run_command):
    run_command("revoke-key", run_command("list-keys").stdout.split("\t")[0])
    assert not is_accepted(app, till.key)


def test_unknown_key_id_fails(run_command):
    assert run_command("revoke-key", str(uuid4())).exit_code == 1
