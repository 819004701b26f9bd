"""What the API does with a valid request.

Closing `connection` returns it to the pool, so no request holds one while it waits for storage,
Redis or a worker.
"""

import hashlib
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager
from threading import BoundedSemaphore
from uuid import UUID

from django.conf import settings
from django.db import connection
from django.utils import timezone

from classifier.types import Answers
from scans import image_store, messaging, tasks
from scans.choices import ScanStage
from scans.errors import ScanDeletedError, ScanIdConflictError, UnavailableError
from scans.models import Scan, ScanDeletion
from scans.uploads import normalize_upload

# Decoding a 50-megapixel PNG takes several hundred megabytes.
MAX_CONCURRENT_DECODES = 2
DECODE_QUEUE_TIMEOUT_SECONDS = 8

scan_semaphore = BoundedSemaphore(settings.MAX_CONCURRENT_SCANS)
decode_semaphore = BoundedSemaphore(MAX_CONCURRENT_DECODES)


def submit_scan(*, scan_id: UUID, customer_id: UUID, upload: bytes, answers: Answers) -> Scan:
    """Returns the analysed scan. A repeated call returns the stored analysis."""
    deadline = time.monotonic() + settings.SCAN_TIMEOUT_SECONDS
    with _acquire_capacity(scan_semaphore, timeout_seconds=0):
        with _acquire_capacity(decode_semaphore, DECODE_QUEUE_TIMEOUT_SECONDS):
            jpeg = normalize_upload(upload)
        scan = _get_or_create_scan(scan_id, customer_id, upload, answers)
        try:
            return _complete_scan(scan, jpeg, deadline)
        finally:
            _repeat_earlier_deletion(scan_id)


def delete_scan(scan_id: UUID) -> None:
    ScanDeletion.objects.bulk_create(
        [ScanDeletion(id=scan_id)],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["created_at"],
    )
    Scan.objects.filter(id=scan_id).delete()
    connection.close()
    tasks.delete_image_or_schedule_retry(scan_id)


@contextmanager
def _acquire_capacity(semaphore: BoundedSemaphore, timeout_seconds: float) -> Iterator[None]:
    if not semaphore.acquire(timeout=timeout_seconds):
        raise UnavailableError("server is at its limit of concurrent scans")
    try:
        yield
    finally:
        semaphore.release()


def _get_or_create_scan(scan_id: UUID, customer_id: UUID, upload: bytes, answers: Answers) -> Scan:
    fields = {
        "customer_id": customer_id,
        "upload_sha256": hashlib.sha256(upload).hexdigest(),
        "body_site": answers.body_site,
        "hours_since_noticed": answers.hours_since_noticed,
        "symptoms": sorted(answers.symptoms),
    }
    with closing(connection):
        scan, is_new = Scan.objects.get_or_create(id=scan_id, defaults=fields)
    # Returning the stored analysis for changed answers could hide a new emergency symptom.
    if any(getattr(scan, name) != value for name, value in fields.items()):
        raise ScanIdConflictError(
            f"scanId {scan_id} is in use with another customerId, image or answers"
        )
    if not is_new and scan.analysis is None:
        _restart_retention(scan_id)
    return scan


def _restart_retention(scan_id: UUID) -> None:
    """A retry stores the image again, which would be orphaned if its row expired meanwhile."""
    with closing(connection):
        if not Scan.objects.filter(id=scan_id).update(created_at=timezone.now()):
            raise UnavailableError(f"scan {scan_id} was removed during its retry")


def _repeat_earlier_deletion(scan_id: UUID) -> None:
    """A DELETE that overtook its upload found nothing to remove."""
    with closing(connection):
        if ScanDeletion.objects.filter(id=scan_id).exists():
            delete_scan(scan_id)


def _complete_scan(scan: Scan, jpeg: bytes, deadline: float) -> Scan:
    messaging.publish_stage(scan.id, ScanStage.RECEIVED)
    if scan.analysis is None:
        image_store.save_image(scan.id, jpeg)
        scan = _wait_for_analysis(scan.id, timeout_seconds=deadline - time.monotonic())
    messaging.publish_stage(scan.id, ScanStage.DONE)
    return scan


def _wait_for_analysis(scan_id: UUID, timeout_seconds: float) -> Scan:
    def start_task(reply_channel: str) -> None:
        tasks.analyze_scan.apply_async((scan_id, reply_channel), expires=timeout_seconds)

    def is_finished() -> bool:
        with closing(connection):
            return not Scan.objects.filter(id=scan_id, analysis__isnull=True).exists()

    messaging.wait_for_task(start_task, is_finished, timeout_seconds)
    with closing(connection):
        scan = Scan.objects.filter(id=scan_id).first()
    if scan is None:
        raise ScanDeletedError(f"scan {scan_id} was deleted during its analysis")
    if scan.analysis is None:
        raise UnavailableError("analysis failed or timed out")
    return scan
