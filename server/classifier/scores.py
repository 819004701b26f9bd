"""The layout of the model's output, and its conversion to calibrated scores."""

from dataclasses import dataclass

import numpy as np

from classifier.preprocessing import FloatArray
from classifier.types import CulpritCode

CULPRIT_CODES = tuple(CulpritCode)
CULPRIT_COUNT = len(CULPRIT_CODES)
OTHER_INDEX = CULPRIT_CODES.index(CulpritCode.OTHER)
REFERRAL_INDEX = CULPRIT_COUNT
NO_SKIN_INDEX = CULPRIT_COUNT + 1
LOGIT_COUNT = CULPRIT_COUNT + 2

CulpritProbabilities = dict[CulpritCode, float]


@dataclass(frozen=True)
class Calibration:
    """Values that training fits on held-out photos."""

    temperature: float
    other_logit_offset: float
    referral_logit_threshold: float
    no_skin_logit_threshold: float


@dataclass(frozen=True)
class PhotoScores:
    culprit_probabilities: CulpritProbabilities
    needs_review: bool
    shows_skin: bool


def calibrate_logits(logits: FloatArray, calibration: Calibration) -> PhotoScores:
    culprit_logits = logits[:CULPRIT_COUNT].astype(np.float64) / calibration.temperature
    culprit_logits[OTHER_INDEX] += calibration.other_logit_offset
    weights = np.exp(culprit_logits - culprit_logits.max())
    probabilities = (weights / weights.sum()).tolist()
    return PhotoScores(
        culprit_probabilities=dict(zip(CULPRIT_CODES, probabilities, strict=True)),
        needs_review=bool(logits[REFERRAL_INDEX] >= calibration.referral_logit_threshold),
        shows_skin=bool(logits[NO_SKIN_INDEX] < calibration.no_skin_logit_threshold),
    )
