from uuid import uuid4

import pytest

from tests.api.support import build_form, get_error, list_stored_images, post_scan
from topology.api_client import build_scan_fields


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("bodySite", None),
        ("bodySite", "elbow"),
        ("bodySite", ["arm", "leg"]),
        ("hoursSinceNoticed", None),
        ("hoursSinceNoticed", -1),
        ("hoursSinceNoticed", 721),
        ("hoursSinceNoticed", "1.5"),
        ("symptoms", ["itch", "cough"]),
        ("symptoms", "itch,fever"),
        ("symptoms", '["fever"]'),
        ("customerId", None),
        ("customerId", "customer-1"),
        ("scanId", "../other"),
        ("image", None),
        ("image", "file:///photo.jpg"),
    ],
)
def test_invalid_value_names_its_field(field, value):
    response = post_scan(**{field: value})

    assert get_error(response) == (400, "invalid_field", field)
    assert list_stored_images() == []


@pytest.mark.parametrize("hours", [0, 720])
def test_hours_at_the_bounds_are_accepted(hours):
    assert post_scan(hoursSinceNoticed=hours).status_code == 200


@pytest.mark.parametrize("field", ["symptoms[]", "symptoms[0]", "note"])
def test_unknown_field_is_refused(field):
    response = post_scan(**{field: "difficulty_breathing"})

    assert get_error(response) == (400, "unknown_field", field)


def test_query_parameter_is_refused(client):
    response = client.post("/v1/scans?symptoms=difficulty_breathing", build_form())

    assert get_error(response) == (400, "unknown_field", "symptoms")


def test_whitespace_around_a_value_is_ignored():
    fields = build_scan_fields(symptoms="fever")
    expected_result = post_scan(**fields).json()

    result = post_scan(**{name: f" {value}\n" for name, value in fields.items()}).json()

    assert result == expected_result


def test_response_is_json_whatever_the_accept_header(client):
    assert client.get("/health", headers={"Accept": "text/plain"}).json() == {"status": "ok"}


def test_options_request_is_refused(client):
    assert get_error(client.options("/v1/scans")) == (405, "invalid_request", None)


def test_every_invalid_field_is_reported():
    errors = post_scan(bodySite="elbow", hoursSinceNoticed=900).json()["errors"]

    assert [error["field"] for error in errors] == ["bodySite", "hoursSinceNoticed"]


def test_request_without_a_body_names_the_required_fields(client):
    errors = client.generic("POST", "/v1/scans").json()["errors"]

    field_names = [error["field"] for error in errors]
    assert field_names == ["image", "bodySite", "hoursSinceNoticed", "customerId"]


def test_too_many_fields_are_refused():
    assert get_error(post_scan(symptoms=["itch"] * 500)) == (400, "invalid_request", None)


@pytest.mark.parametrize(
    ("content_type", "expected_status"), [("application/json", 415), ("multipart/form-data", 400)]
)
def test_body_that_is_not_multipart_is_refused(client, content_type, expected_status):
    response = client.post("/v1/scans", "{}", content_type=content_type)

    assert get_error(response) == (expected_status, "invalid_request", None)


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [
        ("/v1/scans", (405, "invalid_request", None)),
        ("/v1/scans/{}", (405, "invalid_request", None)),
        ("/media/scans/{}.jpg", (404, "not_found", None)),
    ],
)
def test_no_endpoint_returns_a_scan_or_its_image(client, path, expected_error):
    scan_id = uuid4()
    post_scan(scanId=scan_id)

    assert get_error(client.get(path.format(scan_id))) == expected_error
