from click.testing import CliRunner

from dev_server.server import run_server
from dev_server.stack.processes import LOOPBACK_HOST, find_free_port


def test_unreachable_postgresql_is_explained_without_the_password():
    database_url = f"postgresql://damson:hunter2@{LOOPBACK_HOST}:{find_free_port()}/damson_dev"

    result = CliRunner().invoke(run_server, env={"DATABASE_URL": database_url})

    assert result.exit_code == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in result.output
    assert "hunter2" not in result.output
