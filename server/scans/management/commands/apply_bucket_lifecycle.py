from typing import Any

from django.core.management import BaseCommand, CommandError

from scans.image_store import IMAGE_PREFIX, get_storage
from scans.storages import S3ImageStorage

# S3 rounds the expiry up to midnight UTC, so this rule only backs up `scans.retention`.
LIFECYCLE_RULE = {
    "ID": "expire-scan-images",
    "Status": "Enabled",
    "Filter": {"Prefix": IMAGE_PREFIX},
    "Expiration": {"Days": 1},
}


class Command(BaseCommand):
    help = "Replaces the bucket's lifecycle configuration with a one-day expiry of scan images."

    def handle(self, *args: Any, **options: Any) -> None:
        storage = get_storage()
        if not isinstance(storage, S3ImageStorage):
            raise CommandError(
                "These settings have no bucket; pass --settings=config.settings.production"
            )
        storage.bucket.LifecycleConfiguration().put(
            LifecycleConfiguration={"Rules": [LIFECYCLE_RULE]}
        )
        self.stdout.write(f"Objects in {storage.bucket_name}/{IMAGE_PREFIX} expire after one day.")
