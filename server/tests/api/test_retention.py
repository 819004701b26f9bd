from datetime import timedelta
from unittest.mock import DEFAULT, patch

import pytest
from django.utils import timezone

from classifier.analyzer import Analyzer
from scans import image_store, retention, tasks
from scans.models import Scan, ScanDeletion
from tests.api.support import (
    create_stored_scan,
    delete_scan,
    list_stored_images,
    post_scan,
    run_before_call,
)
from topology.api_client import build_scan_fields

EXPIRED_AGE = timedelta(hours=23, minutes=1)
OVERDUE_AGE = timedelta(hours=23, minutes=30)


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(hours=22, minutes=55), 1), (EXPIRED_AGE, 0)]
)
def test_cleanup_removes_image_and_row_after_23_hours(age, expected_count):
    create_stored_scan(age)

    tasks.delete_expired_scans.delay()

    assert (Scan.objects.count(), len(list_stored_images())) == (expected_count, expected_count)


def test_longest_retention_is_under_24_hours(settings):
    cleanup_interval = timedelta(seconds=settings.MAX_CLEANUP_INTERVAL_SECONDS)

    longest_retention = retention.SCAN_LIFETIME + retention.DELETION_LIFETIME + 2 * cleanup_interval

    assert longest_retention < timedelta(hours=24)


def test_undeletable_image_keeps_its_row_and_blocks_no_later_batch(monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    undeletable_scan, *_ = [create_stored_scan(EXPIRED_AGE) for _ in range(5)]
    storage = image_store.get_storage()
    effects = [PermissionError, *[DEFAULT] * 4]

    with (
        patch.object(storage, "delete", wraps=storage.delete, side_effect=effects),
        pytest.raises(retention.IncompleteCleanupError, match="could not delete 1 "),
    ):
        retention.delete_expired_scans()

    assert list(Scan.objects.all()) == [undeletable_scan]
    assert len(list_stored_images()) == 1


def test_cleanup_during_the_retry_of_an_expired_scan_orphans_no_image():
    fields = build_scan_fields()
    with patch.object(Analyzer, "analyze_image", side_effect=RuntimeError):
        post_scan(**fields)
    Scan.objects.update(created_at=timezone.now() - EXPIRED_AGE)

    with run_before_call(retention.delete_expired_scans, image_store, "save_image"):
        response = post_scan(**fields)

    assert (response.status_code, Scan.objects.count(), len(list_stored_images())) == (200, 1, 1)


def test_retry_of_an_analysed_scan_does_not_extend_its_retention():
    fields = build_scan_fields()
    post_scan(**fields)
    Scan.objects.update(created_at=timezone.now() - EXPIRED_AGE)
    post_scan(**fields)

    tasks.delete_expired_scans.delay()

    assert list_stored_images() == []


def test_failed_cleanup_is_retried():
    create_stored_scan(EXPIRED_AGE)
    delete_images = image_store.delete_images

    with patch("scans.image_store.delete_images", wraps=delete_images) as mock:
        mock.side_effect = [OSError, DEFAULT]
        tasks.delete_expired_scans.delay()

    assert list_stored_images() == []


def test_cleanup_removes_the_image_of_a_delete_whose_retries_all_failed(time_machine):
    scan = create_stored_scan(age=timedelta())
    with patch("scans.image_store.delete_image", side_effect=OSError):
        delete_scan(scan.id)
    time_machine.move_to(timezone.now() + retention.DELETION_LIFETIME)

    tasks.delete_expired_scans.delay()

    assert list_stored_images() == []
    assert not ScanDeletion.objects.exists()


@pytest.mark.parametrize(
    ("age", "expected_subjects"),
    [(EXPIRED_AGE, []), (OVERDUE_AGE, ["[Weltwise] Overdue image deletions: 1"])],
)
def test_operators_get_mail_only_for_an_overdue_deletion(mailoutbox, age, expected_subjects):
    create_stored_scan(age)

    tasks.report_overdue_deletions.delay()

    assert [mail.subject for mail in mailoutbox] == expected_subjects
