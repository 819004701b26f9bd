import os
import secrets
import shlex
import shutil
import signal
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

from config.settings.environment import SERVER_DIRECTORY
from topology.api_client import ApiClient
from topology.database import Database, create_temporary_database
from topology.garage import Garage
from topology.processes import (
    LOOPBACK_ADDRESS,
    ManagedProcess,
    TopologyError,
    find_free_ports,
    run_command,
    wait_until,
)

REQUIRED_PROGRAMS = ("redis-server", "garage")


class Deployment:
    """The Procfile's processes with a private Redis server, S3 server and database."""

    def __init__(self, directory: Path, database: Database, variables: Mapping[str, str]) -> None:
        self.directory = directory
        self.database = database
        self.web_port, redis_port, proxy_port, s3_port, rpc_port = find_free_ports(5)
        self.garage = Garage(directory, s3_port, rpc_port)
        self.mail_directory = directory / "mail"
        self.proxied_database = replace(database, host=LOOPBACK_ADDRESS, port=proxy_port)
        self.environment = {
            **os.environ,
            **self.garage.get_client_variables(),
            "ALLOWED_HOSTS": LOOPBACK_ADDRESS,
            "DATABASE_URL": database.url,
            "EMAIL_URL": f"filemail:///{self.mail_directory}",
            "GUNICORN_CMD_ARGS": f"--bind={LOOPBACK_ADDRESS}:{self.web_port}",
            "OPERATOR_EMAILS": "operator@example.com",
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{redis_port}",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "SERVER_EMAIL": "server@example.com",
            "TRUSTED_PROXY_COUNT": "1",
            **variables,
        }
        # The Procfile's commands must select the production settings by themselves.
        self.environment.pop("DJANGO_SETTINGS_MODULE", None)

        self.redis = self._define_process(
            "redis", f"redis-server --bind {LOOPBACK_ADDRESS} --port {redis_port} --save ''"
        )
        self.database_proxy = self._define_process(
            "proxy", f"python -m topology.tcp_proxy {proxy_port} {database.host} {database.port}"
        )
        self.commands = _read_procfile()
        self.web, self.worker, self.beat = (
            self._define_process(name, self.commands[name]) for name in ("web", "worker", "beat")
        )
        self.services = [self.redis, self.database_proxy, self.garage.process]
        self.processes = [*self.services, self.web, self.worker, self.beat]

    def create_client(self) -> ApiClient:
        return ApiClient(self.web_port)

    def run_release(self) -> None:
        for process in self.services:
            process.start()
        self.garage.create_bucket()
        run_command(["sh", "-c", self.commands["release"]], self.environment)

    def start_processes(self) -> None:
        """Starts those that are not running, and waits until the API is ready."""
        for process in self.processes:
            process.start()
        with self.create_client() as client:
            try:
                wait_until(client.is_ready, "GET /health succeeds")
            except TimeoutError as error:
                error.add_note(self.web.log_path.read_text()[-2000:])
                raise

    def _define_process(self, name: str, command: str) -> ManagedProcess:
        return ManagedProcess(
            shlex.split(command), self.environment, self.directory / f"{name}.log"
        )


@contextmanager
def create_deployment(variables: Mapping[str, str]) -> Iterator[Deployment]:
    """Yields a released deployment whose web, worker and beat processes have not started."""
    for program in REQUIRED_PROGRAMS:
        if not shutil.which(program):
            raise TopologyError(f"{program} is not on PATH; docs/server.md says how to install it")
    # SIGTERM would otherwise skip the `finally` below and leave the processes running.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with TemporaryDirectory() as directory, create_temporary_database() as database:
        deployment = Deployment(Path(directory), database, variables)
        try:
            deployment.run_release()
            yield deployment
        finally:
            for process in reversed(deployment.processes):
                process.kill()


def _read_procfile() -> dict[str, str]:
    lines = (SERVER_DIRECTORY / "Procfile").read_text().splitlines()
    return dict(line.split(": ", maxsplit=1) for line in lines)
