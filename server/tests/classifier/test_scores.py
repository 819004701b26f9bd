from dataclasses import replace

import numpy as np
import pytest

from classifier.scores import LOGIT_COUNT, REFERRAL_INDEX, Calibration, calibrate_logits
from classifier.types import CulpritCode

IDENTITY = Calibration(1, 0, referral_logit_threshold=0, no_skin_logit_threshold=0)


def build_logits(index=0, value=0.0):
    logits = np.zeros(LOGIT_COUNT, dtype=np.float32)
    logits[index] = value
    return logits


def test_temperature_divides_the_logits():
    scores = calibrate_logits(build_logits(0, np.log(100)), replace(IDENTITY, temperature=2))

    assert scores.culprit_probabilities[CulpritCode.MOSQUITO] == pytest.approx(0.5)


def test_offset_changes_the_prior_of_other():
    scores = calibrate_logits(build_logits(), replace(IDENTITY, other_logit_offset=np.log(0.5)))

    assert scores.culprit_probabilities[CulpritCode.OTHER] == pytest.approx(0.5 / 10.5)


def test_large_logit_does_not_overflow():
    scores = calibrate_logits(build_logits(0, 5000), IDENTITY)

    assert scores.culprit_probabilities[CulpritCode.MOSQUITO] == 1


@pytest.mark.parametrize(("logit", "expected"), [(-2.01, False), (-2, True), (3, True)])
def test_review_starts_at_the_referral_threshold(logit, expected):
    calibration = replace(IDENTITY, referral_logit_threshold=-2)

    scores = calibrate_logits(build_logits(REFERRAL_INDEX, logit), calibration)

    assert scores.needs_review is expected
