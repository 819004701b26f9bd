import json

from websockets.sync.client import connect

from topology.api_client import RESPONSE_TIMEOUT_SECONDS
from topology.processes import LOOPBACK_ADDRESS, wait_until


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


def set_age_of_all_rows(database, age):
    for table in ("scans_scan", "scans_scandeletion"):
        database.execute(f"UPDATE {table} SET created_at = now() - %s::interval", [age])


def assert_cleanup_empties_bucket(deployment, database):
    set_age_of_all_rows(database, "23 hours")
    query = "SELECT FROM scans_scan UNION ALL SELECT FROM scans_scandeletion"
    wait_until(lambda: database.execute(query).rowcount == 0, "the clean-up removes every row")
    assert list_images(deployment) == []
