"""What the API does with a valid request."""

import hashlib
import time
from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore
from uuid import UUID

from django.conf import settings
from django.db import connection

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
        # Returns the connection to the pool, so that no request holds one while it waits.
        connection.close()
        messaging.publish_stage(scan_id, ScanStage.RECEIVED)
        if scan.analysis is None:
            scan = _store_and_analyze(scan_id, jpeg, deadline)
            connection.close()
        messaging.publish_stage(scan_id, ScanStage.DONE)
        return scan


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
    scan, _ = Scan.objects.get_or_create(id=scan_id, defaults=fields)
    # Returning the stored analysis for changed answers could hide a new emergency symptom.
    if any(getattr(scan, name) != value for name, value in fields.items()):
        raise ScanIdConflictError(
            f"scanId {scan_id} is in use with another customerId, image or answers"
        )
    return scan


def _store_and_analyze(scan_id: UUID, jpeg: bytes, deadline: float) -> Scan:
    image_store.save_image(scan_id, jpeg)
    try:
        return _wait_for_analysis(scan_id, timeout_seconds=deadline - time.monotonic())
    finally:
        # A DELETE that ran before `save_image` found no image to remove.
        if ScanDeletion.objects.filter(id=scan_id).exists():
            delete_scan(scan_id)


def _wait_for_analysis(scan_id: UUID, timeout_seconds: float) -> Scan:
    def start_task(reply_channel: str) -> None:
        tasks.analyze_scan.apply_async((scan_id, reply_channel), expires=timeout_seconds)

    messaging.wait_for_reply(start_task, timeout_seconds)
    scan = Scan.objects.filter(id=scan_id).first()
    if scan is None:
        raise ScanDeletedError(f"scan {scan_id} was deleted during its analysis")
    if scan.analysis is None:
        raise UnavailableError("analysis failed or timed out")
    return scan
