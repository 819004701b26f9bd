from datetime import timedelta
from unittest.mock import DEFAULT, patch
from uuid import uuid4

import pytest

from classifier.analyzer import Analyzer
from scans import image_store, services
from scans.models import Scan
from tests.api.support import (
    create_stored_scan,
    delete_scan,
    get_error,
    list_stored_images,
    post_scan,
    run_before_call,
)
from tests.photos import DARK_PHOTO


def assert_nothing_is_stored():
    assert list_stored_images() == []
    assert not Scan.objects.exists()


def fail_deletions(failure_count):
    storage = image_store.get_storage()
    effects = [OSError] * failure_count + [DEFAULT]
    return patch.object(storage, "delete", wraps=storage.delete, side_effect=effects)


@pytest.mark.parametrize(
    "format_id",
    [str.lower, str.upper, lambda scan_id: scan_id.replace("-", "")],
    ids=["lowercase", "uppercase", "without_hyphens"],
)
def test_delete_removes_the_image_and_the_row(format_id):
    scan_id = post_scan().json()["scanId"]

    response = delete_scan(format_id(scan_id))

    assert response.status_code == 204
    assert_nothing_is_stored()


def test_delete_keeps_other_scans():
    other_scan = create_stored_scan(age=timedelta())

    delete_scan(create_stored_scan(age=timedelta()).id)

    assert [path.stem for path in list_stored_images()] == [str(other_scan.id)]
    assert list(Scan.objects.all()) == [other_scan]


def test_repeated_delete_of_an_unknown_id_succeeds():
    scan_id = uuid4()

    assert [delete_scan(scan_id).status_code for _ in range(2)] == [204, 204]


def test_upload_that_arrives_after_its_delete_is_analysed_but_not_retained():
    scan_id = uuid4()
    delete_scan(scan_id)

    response = post_scan(scanId=scan_id)

    assert response.json()["quality"] == "good"
    assert_nothing_is_stored()


@pytest.mark.parametrize(
    ("owner", "function_name"),
    [(image_store, "save_image"), (image_store, "read_image"), (Analyzer, "analyze_image")],
)
def test_delete_during_a_scan_leaves_nothing(owner, function_name):
    scan_id = uuid4()

    with run_before_call(lambda: services.delete_scan(scan_id), owner, function_name):
        response = post_scan(scanId=scan_id)

    assert get_error(response) == (410, "scan_deleted", "scanId")
    assert_nothing_is_stored()


def test_failed_deletion_is_not_confirmed():
    with fail_deletions(1):
        response = delete_scan(uuid4())

    assert get_error(response) == (503, "unavailable", None)


def test_failed_deletion_is_retried():
    scan = create_stored_scan(age=timedelta())

    with fail_deletions(3):
        delete_scan(scan.id)

    assert_nothing_is_stored()


def test_failed_deletion_of_a_poor_photo_is_retried():
    with fail_deletions(2):
        response = post_scan(DARK_PHOTO)

    assert response.json()["quality"] == "poor"
    assert list_stored_images() == []
