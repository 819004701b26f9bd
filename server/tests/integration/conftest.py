from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.photos import BITE_PHOTO
from topology.deployment import create_deployment
from topology.processes import TopologyError, wait_until

VARIABLES = {
    "CLEANUP_INTERVAL_SECONDS": "2",
    "LOG_LEVEL": "INFO",
    "SCAN_RATE_LIMIT_PER_CUSTOMER": "10/hour",
    "SCAN_RATE_LIMIT_PER_IP": "30/hour",
    "WEB_CONCURRENCY": "2",
    "WORKER_CONCURRENCY": "2",
}
client_addresses = (f"192.0.2.{index}" for index in range(1, 255))


@pytest.fixture(scope="session")
def session_deployment():
    try:
        with create_deployment(VARIABLES) as deployment:
            deployment.environment["DATABASE_URL"] = deployment.proxied_database.url
            yield deployment
    except TopologyError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def deployment(session_deployment):
    """Restarts whatever the previous test killed or paused."""
    session_deployment.start_processes()
    with create_client_with_new_address(session_deployment) as client:
        wait_until(lambda: client.post_scan(BITE_PHOTO).is_success, "the worker answers")
    return session_deployment


@pytest.fixture
def client(deployment):
    with create_client_with_new_address(deployment) as client:
        yield client


@pytest.fixture
def database(deployment):
    with psycopg.connect(deployment.database.url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def executor():
    with ThreadPoolExecutor(16) as executor:
        yield executor


def create_client_with_new_address(deployment):
    client = deployment.create_client()
    client.headers["X-Forwarded-For"] = next(client_addresses)
    return client
