"""Removes every image and row before it is 24 hours old."""

import logging
from datetime import timedelta

from django.core.mail import mail_admins
from django.db.models import QuerySet
from django.utils import timezone

from scans import image_store
from scans.models import Scan, ScanDeletion

logger = logging.getLogger(__name__)

# A failed DELETE passes its image from a Scan to a ScanDeletion, so the sum of both lifetimes
# and two clean-up intervals must stay below 24 hours.
SCAN_LIFETIME = timedelta(hours=23)
DELETION_LIFETIME = timedelta(minutes=30)
OVERDUE_DELAY = timedelta(minutes=20)
BATCH_SIZE = 200


class IncompleteCleanupError(Exception):
    pass


def delete_expired_scans() -> None:
    """A row whose image could not be deleted stays, so that the next run tries again."""
    failure_count = sum(_delete_records(records) for records in _find_expired_records())
    if failure_count:
        raise IncompleteCleanupError(f"could not delete {failure_count} expired images")


def report_overdue_deletions() -> None:
    overdue_count = sum(records.count() for records in _find_expired_records(OVERDUE_DELAY))
    if not overdue_count:
        return
    subject = f"Overdue image deletions: {overdue_count}"
    logger.error(subject)
    mail_admins(
        subject,
        f"The clean-up has not removed {overdue_count} scan images that expired more than "
        f"{OVERDUE_DELAY.seconds // 60} minutes ago. Users are promised deletion within 24 hours. "
        "Check the worker's log and its access to the bucket.",
    )


def _find_expired_records(delay: timedelta = timedelta()) -> list[QuerySet[Scan | ScanDeletion]]:
    cutoff = timezone.now() - delay
    return [
        Scan.objects.filter(created_at__lt=cutoff - SCAN_LIFETIME),
        ScanDeletion.objects.filter(created_at__lt=cutoff - DELETION_LIFETIME),
    ]


def _delete_records(records: QuerySet[Scan | ScanDeletion]) -> int:
    """Returns the number of `records` whose image could not be deleted."""
    ordered_ids = records.order_by("created_at", "id").values_list("id", flat=True)
    # Failed rows stay at the start of the order, so their count is the next batch's offset.
    failure_count = 0
    while scan_ids := list(ordered_ids[failure_count : failure_count + BATCH_SIZE]):
        deleted_ids = image_store.delete_images(scan_ids)
        records.filter(id__in=deleted_ids).delete()
        failure_count += len(scan_ids) - len(deleted_ids)
    return failure_count
