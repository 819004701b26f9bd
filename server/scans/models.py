from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from classifier.types import Answers, BodySite, Symptom
from scans.choices import BODY_SITES, SYMPTOMS, Quality

MAX_HOURS_SINCE_NOTICED = 720


class ImageRecord(models.Model):
    """A row whose `id`, a scan id, may name a stored image.

    Such a row is written before the image and outlives it, so the clean-up finds every image
    without listing the bucket.
    """

    id = models.UUIDField(primary_key=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return str(self.id)


class Scan(ImageRecord):
    customer_id = models.UUIDField()
    upload_sha256 = models.CharField(max_length=64)
    body_site = models.CharField(max_length=32, choices=BODY_SITES)
    hours_since_noticed = models.PositiveSmallIntegerField()
    symptoms = ArrayField(models.CharField(max_length=32, choices=SYMPTOMS))
    # The fields of `classifier.types.Analysis`, or null until a worker has finished.
    analysis = models.JSONField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="scan_hours_since_noticed_in_range",
                condition=models.Q(hours_since_noticed__lte=MAX_HOURS_SINCE_NOTICED),
            )
        ]

    @property
    def answers(self) -> Answers:
        return Answers(
            body_site=BodySite(self.body_site),
            hours_since_noticed=self.hours_since_noticed,
            symptoms=frozenset(map(Symptom, self.symptoms)),
        )

    @property
    def quality(self) -> Quality | None:
        if self.analysis is None:
            return None
        return Quality.POOR if self.analysis["quality_reason"] else Quality.GOOD


class ScanDeletion(ImageRecord):
    """Records a DELETE, so that an upload which arrives after it is not retained."""
