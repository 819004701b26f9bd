from collections import Counter
from uuid import uuid4

import httpx

from tests.integration.support import (
    assert_cleanup_empties_bucket,
    count_rows,
    get_error,
    list_images,
    open_events_socket,
    receive_stage,
    set_minimum_row_age,
)
from tests.photos import BITE_PHOTO, DARK_PHOTO
from topology.api_client import build_scan_fields
from topology.processes import wait_until


def test_worker_analyses_the_image_in_the_bucket(deployment, client):
    result = client.post_scan(BITE_PHOTO).json()

    assert result["culprits"]
    assert len(list_images(deployment, result["scanId"])) == 1


def test_image_is_not_readable_without_credentials(deployment, client):
    [image] = list_images(deployment, client.post_scan(BITE_PHOTO).json()["scanId"])
    url = f"{deployment.garage.endpoint_url}/{image.bucket_name}/{image.key}"

    assert httpx.get(url, trust_env=False).status_code == 403


def test_socket_gets_the_stages_from_both_processes(deployment, client):
    fields = build_scan_fields()

    with open_events_socket(deployment, fields["scanId"]) as socket:
        client.post_scan(BITE_PHOTO, fields)

        assert [receive_stage(socket) for _ in range(3)] == ["received", "analyzing", "done"]


def test_poor_photo_is_deleted_before_the_response(deployment, client):
    result = client.post_scan(DARK_PHOTO).json()

    assert list_images(deployment, result["scanId"]) == []


def test_delete_removes_the_object_and_the_row(deployment, client, database):
    scan_id = client.post_scan(BITE_PHOTO).json()["scanId"]

    client.delete(f"/v1/scans/{scan_id}").raise_for_status()

    assert (list_images(deployment, scan_id), count_rows(database, scan_id)) == ([], 0)


def test_release_applies_the_lifecycle_rule(deployment):
    [rule] = deployment.garage.bucket.LifecycleConfiguration().rules

    assert (rule["Status"], rule["Expiration"]) == ("Enabled", {"Days": 1})
    assert rule["Filter"] == {"Prefix": "scans/"}


def test_beat_removes_expired_scans_with_and_without_an_image(deployment, client, database):
    for photo in (BITE_PHOTO, DARK_PHOTO):
        client.post_scan(photo).raise_for_status()

    assert_cleanup_empties_bucket(deployment, database)


def test_operators_get_mail_while_storage_blocks_the_cleanup(deployment, database):
    deployment.garage.process.kill()
    earlier_paths = set(deployment.mail_directory.glob("*"))

    set_minimum_row_age(database, "23.5 hours")

    def has_overdue_mail():
        paths = set(deployment.mail_directory.glob("*")) - earlier_paths
        return any("Overdue image deletions" in path.read_text() for path in paths)

    wait_until(has_overdue_mail, "the operators get mail")


def test_concurrent_requests_to_both_processes_share_one_customer_limit(client, executor):
    customer_id = str(uuid4())
    forms = [build_scan_fields(customerId=customer_id) for _ in range(16)]

    responses = executor.map(lambda fields: client.post_scan(DARK_PHOTO, fields), forms)

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 6}


def test_forged_forwarding_header_does_not_evade_the_address_limit(client):
    address = client.headers["X-Forwarded-For"]
    forged_headers = [{"X-Forwarded-For": f"198.51.100.{index}, {address}"} for index in range(31)]

    statuses = [client.post("/v1/scans", headers=headers).status_code for headers in forged_headers]

    assert statuses == [400] * 30 + [429]


def test_oversized_upload_gets_its_error(client):
    assert get_error(client.post_scan(bytes(30_000_000))) == (413, "image_too_large")


def test_cross_origin_requests_are_not_allowed(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_plain_http_is_redirected_to_https(client):
    response = client.post("/v1/scans", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"].startswith("https://")


def test_logs_hold_no_symptom_or_customer_id(deployment, client):
    fields = build_scan_fields(symptoms=["red_streaks"])

    client.post_scan(BITE_PHOTO, fields).raise_for_status()

    logs = deployment.web.log_path.read_text() + deployment.worker.log_path.read_text()
    assert "analyze_scan" in logs
    assert "red_streaks" not in logs
    assert fields["customerId"] not in logs
