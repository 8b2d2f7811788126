"""Child processes that listen on loopback ports."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

LOOPBACK_HOST = "127.0.0.1"
DEFAULT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(
    get_result: Callable[[], Result | None], description: str, timeout: float = DEFAULT_TIMEOUT_SECONDS
) -> Result:
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + timeout
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition not met within {timeout} s: {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass
class ChildProcess:
    """A restartable command in its own process group, with its output appended to `log_path`."""

    command: Sequence[str]
    environment: Mapping[str, str]
    working_directory: Path
    log_path: Path
    is_ready: Callable[[], bool]
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def pid(self) -> int:
        if self._process is None:
            raise RuntimeError(f"process is not running: {self.command}")
        return self._process.pid

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            process = self._process = subprocess.Popen(
                self.command,
                env=self.environment,
                cwd=self.working_directory,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        wait_until(lambda: process.poll() is not None or self.is_ready(), f"{self.command} is ready")
        if process.returncode is not None:
            raise RuntimeError(f"{self.command} exited with {process.returncode}:\n{self.read_log()}")

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants. Does nothing if it is not running."""
        if self._process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, signal.SIGKILL)
        self._process.wait()
        self._process = None

    def get_child_pids(self) -> list[int]:
        command = ["pgrep", "-P", str(self.pid)]
        return [int(pid) for pid in subprocess.run(command, capture_output=True, check=False).stdout.split()]

    def read_log(self) -> str:
        return self.log_path.read_text()
