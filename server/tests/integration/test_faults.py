"""`ApiClient` times out after 25 s, so every test here also requires an answer within that."""

import signal
import time
from contextlib import contextmanager

import httpx
import pytest
import redis

from tests.integration.support import (
    assert_cleanup_empties_bucket,
    count_rows,
    get_error,
    list_images,
    open_events_socket,
    receive_stage,
    wait_until_scan_succeeds,
)
from tests.photos import BITE_PHOTO, DARK_PHOTO
from topology.api_client import build_scan_fields
from topology.processes import is_listening, wait_until

SERVICES = {
    "redis": lambda deployment: deployment.redis,
    "database": lambda deployment: deployment.database_proxy,
    "storage": lambda deployment: deployment.garage.process,
}


@pytest.fixture
def fields():
    return build_scan_fields()


@pytest.fixture
def assert_recovery(deployment, client, database, fields):
    def assert_retry_succeeds_and_nothing_outlives_cleanup():
        deployment.start_processes()
        wait_until_scan_succeeds(deployment)
        response = client.post_scan(BITE_PHOTO, fields)
        assert response.status_code == 200, response.text
        assert_cleanup_empties_bucket(deployment, database)

    return assert_retry_succeeds_and_nothing_outlives_cleanup


@pytest.fixture
def queued_request(deployment, client, executor, fields):
    """A request that has stored its image while the worker is paused."""
    # Periodic tasks queued before the scan's could occupy both processes in `block_running_task`.
    deployment.beat.send_signal(signal.SIGSTOP)
    wait_until_scan_succeeds(deployment)
    deployment.worker.send_signal(signal.SIGSTOP)
    request = executor.submit(client.post_scan, BITE_PHOTO, fields)
    wait_until(lambda: list_images(deployment, fields["scanId"]), "the image is stored")
    return request


@contextmanager
def block_running_task(deployment, database):
    """Resumes the worker, and blocks its task at the query that reads the scan."""
    query = """
        SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ 'symptoms'
    """

    def is_task_blocked():
        database.execute("SELECT pg_stat_clear_snapshot()")
        return database.execute(query).rowcount

    with database.transaction():
        database.execute("LOCK TABLE scans_scan")
        deployment.worker.send_signal(signal.SIGCONT)
        wait_until(is_task_blocked, "the task is running")
        yield


def close_idle_subscriber_connections(deployment, idle_seconds):
    time.sleep(idle_seconds)
    with redis.from_url(deployment.environment["REDIS_URL"]) as redis_client:
        for connection in redis_client.client_list():
            if connection["cmd"] == "unsubscribe":
                redis_client.client_kill(connection["addr"])


def test_task_of_a_killed_pool_process_is_run_again(
    deployment, database, queued_request, assert_recovery
):
    with block_running_task(deployment, database):
        for child in deployment.worker.get_children():
            child.kill()

    assert queued_request.result().status_code == 200
    assert_recovery()


def test_killed_worker_ends_in_a_503(deployment, database, queued_request, assert_recovery):
    with block_running_task(deployment, database):
        deployment.worker.kill()

    assert get_error(queued_request.result()) == (503, "unavailable")
    assert_recovery()


@pytest.mark.parametrize("service_name", SERVICES)
@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["down", "hung"])
def test_service_outage_ends_in_a_503(
    deployment, client, fields, assert_recovery, service_name, signal_number
):
    SERVICES[service_name](deployment).send_signal(signal_number)

    responses = [client.post_scan(BITE_PHOTO, fields), client.get("/health")]

    assert [get_error(response) for response in responses] == [(503, "unavailable")] * 2
    assert_recovery()


def test_concurrent_scans_succeed_after_redis_closes_idle_subscribers(deployment, client, executor):
    close_idle_subscriber_connections(deployment, idle_seconds=2)

    responses = executor.map(client.post_scan, [BITE_PHOTO] * 16)

    assert [response.status_code for response in responses] == [200] * 16


def test_cancelled_requests_do_not_exhaust_the_server(
    deployment, client, executor, assert_recovery
):
    deployment.worker.send_signal(signal.SIGSTOP)

    with deployment.create_client() as cancelling_client:
        cancelling_client.headers = client.headers
        cancelling_client.timeout = 1
        requests = [executor.submit(cancelling_client.post_scan, BITE_PHOTO) for _ in range(24)]

        assert all(isinstance(request.exception(), httpx.TimeoutException) for request in requests)
    assert_recovery()


def test_16_requests_at_a_cold_start_all_succeed(deployment, client, database, executor):
    for process in (deployment.web, deployment.worker):
        process.kill()
    wait_until(lambda: not is_listening(deployment.web_port), "the port is closed")
    for process in (deployment.web, deployment.worker):
        process.start()
    wait_until(lambda: is_listening(deployment.web_port), "gunicorn listens")

    responses = executor.map(client.post_scan, [BITE_PHOTO] * 16)

    assert [response.status_code for response in responses] == [200] * 16
    assert_cleanup_empties_bucket(deployment, database)


@pytest.mark.parametrize(
    ("photo", "expected_image_count"), [(BITE_PHOTO, 1), (DARK_PHOTO, 0)], ids=["good", "poor"]
)
def test_concurrent_requests_with_one_scan_id_share_one_result(
    deployment, client, database, executor, fields, photo, expected_image_count
):
    responses = list(executor.map(client.post_scan, [photo] * 8, [fields] * 8))

    assert {(response.status_code, response.text) for response in responses} == {
        (200, responses[0].text)
    }
    # A request can return another's result before its own task has deleted its copy.
    wait_until(
        lambda: len(list_images(deployment, fields["scanId"])) == expected_image_count,
        f"the bucket has {expected_image_count} images of the scan",
    )
    assert_cleanup_empties_bucket(deployment, database)


def test_delete_of_a_queued_scan_ends_in_a_410(
    deployment, client, fields, queued_request, assert_recovery
):
    client.delete(f"/v1/scans/{fields['scanId']}").raise_for_status()
    deployment.worker.send_signal(signal.SIGCONT)

    assert get_error(queued_request.result()) == (410, "scan_deleted")
    assert_recovery()


def test_delete_during_analysis_leaves_nothing(deployment, client, database, executor, fields):
    scan_id = fields["scanId"]
    with open_events_socket(deployment, scan_id) as socket:
        request = executor.submit(client.post_scan, BITE_PHOTO, fields)
        while receive_stage(socket) != "analyzing":
            pass

        client.delete(f"/v1/scans/{scan_id}").raise_for_status()

    assert request.result().status_code in {200, 410}
    assert (list_images(deployment, scan_id), count_rows(database, scan_id)) == ([], 0)


def test_deletion_during_a_storage_outage_is_completed_afterwards(deployment, client):
    scan_id = client.post_scan(BITE_PHOTO).json()["scanId"]
    deployment.garage.process.kill()

    response = client.delete(f"/v1/scans/{scan_id}")
    deployment.start_processes()

    assert get_error(response) == (503, "unavailable")
    wait_until(lambda: not list_images(deployment, scan_id), "a retry deletes the image")


def test_deletion_succeeds_during_a_redis_outage(deployment, client):
    scan_id = client.post_scan(BITE_PHOTO).json()["scanId"]
    deployment.redis.kill()

    client.delete(f"/v1/scans/{scan_id}").raise_for_status()

    assert list_images(deployment, scan_id) == []
