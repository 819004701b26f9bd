from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.integration.support import create_client_with_new_address, wait_until_scan_succeeds
from topology.deployment import create_deployment
from topology.processes import TopologyError

VARIABLES = {
    "CLEANUP_INTERVAL_SECONDS": "2",
    "LOG_LEVEL": "INFO",
    "SCAN_RATE_LIMIT_PER_CUSTOMER": "10/hour",
    "SCAN_RATE_LIMIT_PER_IP": "30/hour",
    "WEB_CONCURRENCY": "2",
    "WORKER_CONCURRENCY": "2",
}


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
    wait_until_scan_succeeds(session_deployment)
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
