"""gunicorn, Celery and Redis processes around a temporary database."""

import os
import secrets
import subprocess
import sys
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

import damson
from dev_server.databases import create_temporary_database
from dev_server.stack.processes import LOOPBACK_HOST, ChildProcess, find_free_port, is_port_open

# gunicorn reads gunicorn.conf.py from this directory.
SERVER_DIRECTORY = Path(damson.__file__).parent.parent


@dataclass(frozen=True)
class ApiServer:
    url: str
    process: ChildProcess


def is_healthy(api_url: str) -> bool:
    try:
        return httpx.get(f"{api_url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False


class ProductionStack:
    """Create it with `run_production_stack`. A process gets the `environment` of the time of its creation."""

    def __init__(self, database_url: str, directory: Path, cleanup: ExitStack) -> None:
        self.database_url = database_url
        self.directory = directory
        self.processes: list[ChildProcess] = []
        self._cleanup = cleanup
        redis_port = find_free_port()
        self.environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(32),
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}/0",
            "PUBLIC_URL": "https://damson.example",
            "MEDIA_DIRECTORY": str(directory),
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(find_free_port()),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "hello@damson.example",
            "PUSH_RELAY_URL": "",
        }
        # Without persistence, so that a restart loses every queued job.
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""]
        self.redis = self._start_process("redis", command, lambda: is_port_open(redis_port))

    def run_flask_command(self, *arguments: str) -> str:
        """Run `flask --app damson.wsgi` with `arguments` and return its standard output."""
        command = [sys.executable, "-m", "flask", "--app", "damson.wsgi", *arguments]
        result = subprocess.run(command, env=self._get_environment(), capture_output=True, text=True)
        if result.returncode:
            raise RuntimeError(f"flask {arguments} exited with {result.returncode}:\n{result.stderr}")
        return result.stdout

    def start_api(
        self, worker_count: int = 1, application: str = "damson.wsgi:app", worker_class: str | None = None
    ) -> ApiServer:
        address = f"{LOOPBACK_HOST}:{find_free_port()}"
        url = f"http://{address}"
        options = [f"--bind={address}", f"--workers={worker_count}", "--no-control-socket"]
        if worker_class:
            options.append(f"--worker-class={worker_class}")
        command = [sys.executable, "-m", "gunicorn", *options, application]
        return ApiServer(url, self._start_process("api", command, lambda: is_healthy(url)))

    def start_celery_worker(self) -> ChildProcess:
        return self._start_celery("worker", "--concurrency=1", "--without-mingle")

    def start_celery_beat(self) -> ChildProcess:
        return self._start_celery("beat", f"--schedule={self.directory / 'beat-schedule'}")

    def _start_celery(self, subcommand: str, *options: str) -> ChildProcess:
        pid_path = self.directory / f"{subcommand}-{len(self.processes)}.pid"
        command = [sys.executable, "-m", "celery", "-A", "damson.worker", subcommand, f"--pidfile={pid_path}"]
        return self._start_process(subcommand, [*command, *options], pid_path.exists)

    def _start_process(self, name: str, command: list[str], is_ready: Callable[[], bool]) -> ChildProcess:
        log_path = self.directory / f"{name}-{len(self.processes)}.log"
        process = ChildProcess(command, self._get_environment(), SERVER_DIRECTORY, log_path, is_ready)
        self.processes.append(process)
        self._cleanup.callback(process.kill)
        process.start()
        return process

    def _get_environment(self) -> dict[str, str]:
        # A bytecode cache of its own keeps restarts fast, also where the installed packages have none.
        bytecode_cache = {
            "PYTHONDONTWRITEBYTECODE": "",
            "PYTHONPYCACHEPREFIX": str(self.directory / "bytecode"),
        }
        return {**os.environ, **bytecode_cache, "no_proxy": LOOPBACK_HOST, **self.environment}


@contextmanager
def run_production_stack(database_name_prefix: str) -> Iterator[ProductionStack]:
    """Yield a stack with a migrated database and a running Redis. On exit, kill and delete all of it."""
    with ExitStack() as cleanup:
        database_url = cleanup.enter_context(create_temporary_database(database_name_prefix))
        directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="damson-")))
        stack = ProductionStack(database_url, directory, cleanup)
        stack.run_flask_command("db", "upgrade")
        yield stack
