"""Storage backends for scan images. Both add batch deletion and a readiness check."""

from collections.abc import Collection
from pathlib import Path
from typing import Any

from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.storage import FileSystemStorage
from storages.backends.s3 import S3Storage

STORAGE_ERRORS = (OSError, BotoCoreError, ClientError)


class LocalImageStorage(FileSystemStorage):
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
    def __init__(self, *, timeout_seconds: int, **options: Any) -> None:
        client_config = Config(
            connect_timeout=timeout_seconds,
            read_timeout=timeout_seconds,
            retries={"mode": "standard", "total_max_attempts": 2},
            max_pool_connections=64,
        )
        super().__init__(client_config=client_config, **options)

    def delete_batch(self, names: Collection[str]) -> set[str]:
        """Returns the `names` that could not be deleted. S3 accepts at most 1,000 names."""
        response = self.bucket.delete_objects(
            Delete={"Objects": [{"Key": name} for name in names], "Quiet": True}
        )
        # AWS reports a missing key as deleted; Garage reports it as an error.
        return {item["Key"] for item in response.get("Errors", []) if item["Code"] != "NoSuchKey"}

    def check_access(self) -> None:
        self.bucket.meta.client.head_bucket(Bucket=self.bucket_name)
