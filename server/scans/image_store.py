"""Stores one JPEG for each scan id."""

from collections.abc import Iterable
from typing import cast
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import storages

from scans.storages import LocalImageStorage, S3ImageStorage

IMAGE_PREFIX = "scans/"


def get_storage() -> LocalImageStorage | S3ImageStorage:
    return cast("LocalImageStorage | S3ImageStorage", storages["default"])


def get_image_name(scan_id: UUID) -> str:
    return f"{IMAGE_PREFIX}{scan_id}.jpg"


def save_image(scan_id: UUID, jpeg: bytes) -> None:
    get_storage().save(get_image_name(scan_id), ContentFile(jpeg))


def read_image(scan_id: UUID) -> bytes:
    """Raises FileNotFoundError if `scan_id` has no image."""
    with get_storage().open(get_image_name(scan_id)) as file:
        jpeg: bytes = file.read()
    return jpeg


def delete_image(scan_id: UUID) -> None:
    get_storage().delete(get_image_name(scan_id))


def delete_images(scan_ids: Iterable[UUID]) -> list[UUID]:
    """Returns the `scan_ids` that no longer have an image."""
    ids_by_name = {get_image_name(scan_id): scan_id for scan_id in scan_ids}
    failed_names = get_storage().delete_batch(ids_by_name)
    return [scan_id for name, scan_id in ids_by_name.items() if name not in failed_names]
