import json
from itertools import count

from websockets.sync.client import connect

from tests.photos import BITE_PHOTO
from topology.api_client import RESPONSE_TIMEOUT_SECONDS
from topology.processes import LOOPBACK_ADDRESS, wait_until

client_addresses = (f"2001:db8:{index:x}::1" for index in count())


def create_client_with_new_address(deployment):
    client = deployment.create_client()
    client.headers["X-Forwarded-For"] = next(client_addresses)
    return client


def wait_until_scan_succeeds(deployment):
    """GET /health does not cover the worker, which may still be starting or reconnecting."""

    def is_scan_successful():
        # Quick 503s from one address would exhaust its rate limit.
        with create_client_with_new_address(deployment) as client:
            return client.post_scan(BITE_PHOTO).is_success

    wait_until(is_scan_successful, "a scan succeeds")


def list_images(deployment, scan_id=""):
    return list(deployment.garage.bucket.objects.filter(Prefix=f"scans/{scan_id}"))


def count_rows(database, scan_id):
    return database.execute("SELECT FROM scans_scan WHERE id = %s", [scan_id]).rowcount


def get_error(response):
    [error] = response.json()["errors"]
    return response.status_code, error["code"]


def open_events_socket(deployment, scan_id):
    url = f"ws://{LOOPBACK_ADDRESS}:{deployment.web_port}/v1/scans/{scan_id}/events"
    return connect(url, proxy=None)


def receive_stage(socket):
    return json.loads(socket.recv(RESPONSE_TIMEOUT_SECONDS))["stage"]


def set_minimum_row_age(database, age):
    for table in ("scans_scan", "scans_scandeletion"):
        # Skips expired rows, on which this could deadlock with the clean-up.
        query = f"""
            UPDATE {table} SET created_at = now() - %(age)s::interval
            WHERE created_at > now() - %(age)s::interval
        """
        database.execute(query, {"age": age})


def assert_cleanup_empties_bucket(deployment, database):
    query = "SELECT FROM scans_scan UNION ALL SELECT FROM scans_scandeletion"

    def is_database_empty():
        # Repeated, because a cancelled request may insert its row late.
        set_minimum_row_age(database, "23 hours")
        return database.execute(query).rowcount == 0

    wait_until(is_database_empty, "the clean-up removes every row")
    assert list_images(deployment) == []
