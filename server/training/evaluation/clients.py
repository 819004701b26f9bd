"""The two routes to the serving code: in this process, or through a running server."""

from io import BytesIO
from uuid import uuid4

import httpx
from PIL import Image

from classifier.analyzer import load_analyzer
from classifier.types import (
    Analysis,
    Answers,
    BodySite,
    CulpritCode,
    QualityReason,
    RankedCulprit,
    TriageLevel,
    TriageReason,
)

NEUTRAL_ANSWERS = Answers(BodySite.OTHER, hours_since_noticed=12, symptoms=frozenset())


def analyze_in_process(image: Image.Image) -> Analysis:
    return load_analyzer().analyze_image(image, NEUTRAL_ANSWERS)


def analyze_over_http(client: httpx.Client, image: Image.Image) -> Analysis:
    """Upload a PNG, so that the server decodes exactly the pixels of `image`."""
    upload = BytesIO()
    image.save(upload, "PNG", compress_level=1)
    response = client.post(
        "/v1/scans",
        files={"image": ("photo.png", upload.getvalue(), "image/png")},
        data={
            "bodySite": NEUTRAL_ANSWERS.body_site.value,
            "hoursSinceNoticed": str(NEUTRAL_ANSWERS.hours_since_noticed),
            "customerId": str(uuid4()),
        },
    )
    body = response.raise_for_status().json()
    return Analysis(
        model_version=body["modelVersion"],
        quality_reason=QualityReason(body["qualityReason"]) if body["qualityReason"] else None,
        culprits=tuple(
            RankedCulprit(CulpritCode(culprit["culpritCode"]), culprit["confidence"])
            for culprit in body["culprits"]
        ),
        triage=TriageLevel(body["triage"]),
        triage_reasons=tuple(map(TriageReason, body["triageReasons"])),
    )
