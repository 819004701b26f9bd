import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import ExitStack, suppress
from pathlib import Path

import psutil

from config.settings.environment import SERVER_DIRECTORY

LOOPBACK_ADDRESS = "127.0.0.1"


class TopologyError(Exception):
    pass


class ManagedProcess:
    """A restartable command whose children stop with it."""

    def __init__(self, command: Sequence[str], environment: Mapping[str, str], log_path: Path):
        self.command = command
        self.environment = environment
        self.log_path = log_path
        self._process: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        """Only resumes a process that is already running, in case it is paused."""
        if self.is_running():
            self.send_signal(signal.SIGCONT)
            return
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def is_running(self) -> bool:
        return self._process is not None and self._process.poll() is None

    def kill(self) -> None:
        if self._process:
            self.send_signal(signal.SIGKILL)
            self._process.wait()
            self._process = None

    def send_signal(self, signal_number: signal.Signals) -> None:
        if self._process:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal_number)

    def get_children(self) -> list[psutil.Process]:
        return psutil.Process(self._process.pid).children() if self._process else []


def run_command(command: Sequence[str], environment: Mapping[str, str]) -> str:
    """Returns the standard output of `command`."""
    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, check=False
    )
    if result.returncode:
        raise TopologyError(f"{' '.join(command)} exited with {result.returncode}: {result.stderr}")
    return result.stdout


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        return [
            stack.enter_context(socket.create_server((LOOPBACK_ADDRESS, 0))).getsockname()[1]
            for _ in range(port_count)
        ]


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(
    condition: Callable[[], object], description: str, timeout_seconds: float = 90
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {timeout_seconds} s until {description}")
        time.sleep(0.05)
