"""The worker's part of a scan."""

from contextlib import closing
from dataclasses import asdict
from io import BytesIO
from uuid import UUID

from django.db import connection
from PIL import Image

from classifier.analyzer import load_analyzer
from scans import image_store
from scans.choices import Quality
from scans.models import Scan


def analyze_stored_scan(scan_id: UUID) -> Quality | None:
    """Stores the analysis unless there is one. Returns None if the scan or its image is gone."""
    # In development, concurrent tasks share the API's pool and would exhaust it during inference.
    with closing(connection):
        scan = Scan.objects.filter(id=scan_id).first()
    if scan is None:
        return None
    if scan.analysis is None:
        try:
            jpeg = image_store.read_image(scan_id)
        except FileNotFoundError:
            return None
        image = Image.open(BytesIO(jpeg), formats=["JPEG"])
        scan.analysis = asdict(load_analyzer().analyze_image(image, scan.answers))
        # `save` would restore a row that was deleted during the inference.
        Scan.objects.filter(id=scan_id).update(analysis=scan.analysis)
    return scan.quality
