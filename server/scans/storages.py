"""Storage backends for scan images. Both add batch deletion and a readiness check."""

import os
from collections.abc import Collection
from pathlib import Path
from typing import TYPE_CHECKING, Any

from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile, File
from django.core.files.storage import FileSystemStorage
from storages.backends.s3 import S3Storage

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

STORAGE_ERRORS = (OSError, BotoCoreError, ClientError)


class LocalImageStorage(FileSystemStorage):
    def _save(self, name: str, content: "File[bytes]") -> str:
        path = Path(self.path(name))
        path.parent.mkdir(parents=True, exist_ok=True)
        # Concurrent retries write the same bytes. Truncating first, as the base class does,
        # would give the task of another retry an empty file.
        with os.fdopen(os.open(path, os.O_WRONLY | os.O_CREAT, 0o600), "wb") as file:
            file.write(content.read())
            file.truncate()
        return name

    def delete_batch(self, names: Collection[str]) -> set[str]:
        """Returns the `names` that could not be deleted."""
        failed_names = set()
        for name in names:
            try:
                self.delete(name)
            except OSError:
                failed_names.add(name)
        return failed_names

    def check_access(self) -> None:
        Path(self.location).mkdir(parents=True, exist_ok=True)


class S3ImageStorage(S3Storage):
    """Transfers an image in one request.

    The base class uses boto3's transfer manager, which suits large files: it starts threads for
    each transfer and sends two HEAD requests before a download.
    """

    def __init__(self, *, timeout_seconds: int, **options: Any) -> None:
        client_config = Config(
            connect_timeout=timeout_seconds,
            read_timeout=timeout_seconds,
            retries={"mode": "standard", "total_max_attempts": 2},
            max_pool_connections=64,
        )
        super().__init__(client_config=client_config, **options)
        # Unlike boto3's resources, its clients are safe to share between threads.
        self.client: S3Client = self.connection.meta.client

    def _open(self, name: str, mode: str = "rb") -> "ContentFile[bytes]":
        try:
            response = self.client.get_object(Bucket=self.bucket_name, Key=name)
        except self.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(name) from error
        return ContentFile(response["Body"].read())

    def _save(self, name: str, content: "File[bytes]") -> str:
        self.client.put_object(Bucket=self.bucket_name, Key=name, Body=content.read())
        return name

    def delete_batch(self, names: Collection[str]) -> set[str]:
        """Returns the `names` that could not be deleted. S3 accepts at most 1,000 names."""
        response = self.client.delete_objects(
            Bucket=self.bucket_name,
            Delete={"Objects": [{"Key": name} for name in names], "Quiet": True},
        )
        # AWS reports a missing key as deleted; Garage reports it as an error.
        return {item["Key"] for item in response.get("Errors", []) if item["Code"] != "NoSuchKey"}

    def check_access(self) -> None:
        self.client.head_bucket(Bucket=self.bucket_name)
