"""Celery tasks. Their arguments are identifiers, because Celery logs a failed task's arguments."""

from uuid import UUID

from celery import shared_task
from celery.signals import task_postrun, worker_process_init
from django.conf import settings
from django.db import OperationalError, connection

from classifier.analyzer import load_analyzer
from scans import image_store, messaging, retention
from scans.analysis import analyze_stored_scan
from scans.choices import Quality
from scans.storages import STORAGE_ERRORS

DELETION_ERRORS = (*STORAGE_ERRORS, OperationalError, retention.IncompleteCleanupError)
MAX_DELETION_RETRY_COUNT = 8


@worker_process_init.connect
def prepare_worker_process(**_: object) -> None:
    # An onnxruntime session must be created after the fork.
    load_analyzer()
    image_store.get_storage()


@task_postrun.connect
def release_database_connection(**_: object) -> None:
    # The pool checks a connection before its next use, so a task never gets a broken one.
    connection.close()


# Late acknowledgement requeues the task of a killed process; the message's expiry bounds repeats.
@shared_task(acks_late=True, reject_on_worker_lost=True, time_limit=settings.SCAN_TIMEOUT_SECONDS)
def analyze_scan(scan_id: UUID, reply_channel: str) -> None:
    messaging.run_and_reply(_analyze_and_delete_poor_image, scan_id, reply_channel)


@shared_task(autoretry_for=DELETION_ERRORS, retry_backoff=2, max_retries=MAX_DELETION_RETRY_COUNT)
def delete_image(scan_id: UUID) -> None:
    image_store.delete_image(scan_id)


@shared_task(autoretry_for=DELETION_ERRORS, retry_backoff=2, max_retries=MAX_DELETION_RETRY_COUNT)
def delete_expired_scans() -> None:
    retention.delete_expired_scans()


@shared_task
def report_overdue_deletions() -> None:
    retention.report_overdue_deletions()


def delete_image_or_schedule_retry(scan_id: UUID) -> None:
    """Deletes in this process. After a failure it queues the retries and raises the error."""
    try:
        image_store.delete_image(scan_id)
    except STORAGE_ERRORS:
        delete_image.delay(scan_id)
        raise


def _analyze_and_delete_poor_image(scan_id: UUID) -> None:
    if analyze_stored_scan(scan_id) is Quality.POOR:
        delete_image_or_schedule_retry(scan_id)
