"""The classifier's entry point: a photo and its answers in, an `Analysis` out."""

import hashlib
import json
from functools import cache
from pathlib import Path

from PIL import Image

from classifier.quality import find_quality_defect
from classifier.ranking import apply_answers, rank_culprits
from classifier.runtime import ImageModel
from classifier.scores import Calibration, calibrate_logits
from classifier.triage import (
    find_photo_reasons,
    find_ranking_reasons,
    find_symptom_reasons,
    get_triage_level,
)
from classifier.types import Analysis, Answers, QualityReason, RankedCulprit, TriageReason

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"
MODEL_FILE_NAME = "model.onnx"
CALIBRATION_FILE_NAME = "calibration.json"


class Analyzer:
    def __init__(self, weights_directory: Path) -> None:
        model_path = weights_directory / MODEL_FILE_NAME
        calibration_json = (weights_directory / CALIBRATION_FILE_NAME).read_bytes()
        self._model = ImageModel(model_path)
        self._calibration = Calibration(**json.loads(calibration_json))
        digest = hashlib.sha256(model_path.read_bytes() + repr(self._calibration).encode())
        self.model_version: str = f"weltwise-{digest.hexdigest()[:8]}"

    def analyze_image(self, image: Image.Image, answers: Answers) -> Analysis:
        """`image` is upright RGB with a long edge of at most 1024 px."""
        symptom_reasons = find_symptom_reasons(answers.symptoms)
        if quality_reason := find_quality_defect(image):
            return self._build_analysis(quality_reason, (), symptom_reasons)
        scores = calibrate_logits(self._model.run_photo(image), self._calibration)
        if not scores.shows_skin:
            return self._build_analysis(QualityReason.NO_SKIN, (), symptom_reasons)

        culprits = rank_culprits(apply_answers(scores.culprit_probabilities, answers))
        # The photo's own reasons always count, so that answers never lower triage.
        reasons = symptom_reasons | find_photo_reasons(scores) | find_ranking_reasons(culprits[0])
        return self._build_analysis(None, culprits, reasons)

    def _build_analysis(
        self,
        quality_reason: QualityReason | None,
        culprits: tuple[RankedCulprit, ...],
        reasons: set[TriageReason],
    ) -> Analysis:
        return Analysis(
            model_version=self.model_version,
            quality_reason=quality_reason,
            culprits=culprits,
            triage=get_triage_level(reasons),
            triage_reasons=tuple(reason for reason in TriageReason if reason in reasons),
        )


@cache
def load_analyzer() -> Analyzer:
    """Return this process's analyzer for the shipped model."""
    return Analyzer(WEIGHTS_DIRECTORY)
