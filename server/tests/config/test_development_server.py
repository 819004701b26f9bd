import os
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from types import SimpleNamespace

import psycopg
import pytest

from config.settings.environment import SERVER_DIRECTORY
from tests.photos import BITE_PHOTO
from topology.api_client import ApiClient, build_scan_fields
from topology.database import create_temporary_database
from topology.processes import (
    LOOPBACK_ADDRESS,
    ManagedProcess,
    find_free_ports,
    wait_until,
)


def build_command(arguments):
    settings_argument = "--settings=config.settings.development"
    return [sys.executable, "manage.py", *arguments.split(), settings_argument]


@contextmanager
def run_server_without_database(directory):
    [port] = find_free_ports(1)
    with create_temporary_database() as database, ApiClient(port) as client:
        with psycopg.connect(database.url, dbname="postgres", autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {database.name}")
        variables = {
            "CLEANUP_INTERVAL_SECONDS": "1",
            "DATABASE_URL": database.url,
            "MEDIA_ROOT": str(directory),
            # A developer's `.env` may have lower limits.
            "SCAN_RATE_LIMIT_PER_CUSTOMER": "100/hour",
            "SCAN_RATE_LIMIT_PER_IP": "100/hour",
        }
        command = build_command(f"run_development_server --host={LOOPBACK_ADDRESS} --port={port}")
        process = ManagedProcess(command, os.environ | variables, directory / "log")
        process.start()
        try:
            wait_until(client.is_ready, "GET /health succeeds")
            yield SimpleNamespace(
                client=client, database=database, directory=directory, process=process
            )
        finally:
            process.kill()


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    with run_server_without_database(tmp_path_factory.mktemp("server")) as server:
        yield server


def test_server_creates_its_database_and_analyses_a_photo(server):
    assert server.client.post_scan(BITE_PHOTO).json()["quality"] == "good"


def test_concurrent_retries_all_get_the_result(server):
    fields = build_scan_fields()

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(server.client.post_scan, [BITE_PHOTO] * 8, [fields] * 8)

    assert {response.status_code for response in responses} == {200}


def test_browser_preview_on_the_lan_may_read_retry_after(server):
    headers = {"Host": "192.0.2.7:8000", "Origin": "http://192.0.2.7:8081"}

    response = server.client.get("/health", headers=headers).raise_for_status()

    assert response.headers["Access-Control-Allow-Origin"] == "*"
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_server_runs_the_cleanup_periodically(server):
    scan_id = server.client.post_scan(BITE_PHOTO).json()["scanId"]
    [image_path] = server.directory.rglob(f"{scan_id}.jpg")

    with psycopg.connect(server.database.url) as connection:
        connection.execute("UPDATE scans_scan SET created_at = now() - interval '23 hours'")

    wait_until(lambda: not image_path.exists(), "the expired image is deleted")


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_signal_stops_the_server(tmp_path, signal_number):
    with run_server_without_database(tmp_path) as server:
        server.process.send_signal(signal_number)

        wait_until(lambda: not server.process.is_running(), "the process exits")


def test_unreachable_database_gives_one_line_and_a_failure():
    [closed_port] = find_free_ports(1)
    variables = {"DATABASE_URL": f"postgres://{LOOPBACK_ADDRESS}:{closed_port}/weltwise"}

    result = subprocess.run(
        build_command("create_database"),
        cwd=SERVER_DIRECTORY,
        env=os.environ | variables,
        capture_output=True,
        text=True,
        check=False,
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "start PostgreSQL or set DATABASE_URL" in line
