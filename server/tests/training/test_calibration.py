import numpy as np
import pytest

from classifier.scores import CULPRIT_CODES, LOGIT_COUNT, REFERRAL_INDEX, calibrate_logits
from classifier.types import CulpritCode
from tests.training.support import build_photo
from training.calibration import OTHER_SHARE_IN_USE, fit_calibration


def build_logits(top_code, referral_logit=-8):
    logits = np.zeros(LOGIT_COUNT, dtype=np.float32)
    logits[CULPRIT_CODES.index(top_code)] = 4
    logits[REFERRAL_INDEX] = referral_logit
    return logits


@pytest.fixture(scope="module")
def calibration():
    samples = [
        *[(build_photo("flea"), build_logits("flea"))] * 5,
        *[(build_photo("ant"), build_logits("flea"))] * 4,
        (build_photo("tick", "erythema_migrans"), build_logits("tick", referral_logit=-2)),
        (build_photo("other", "melanoma"), build_logits("other", referral_logit=3)),
    ]
    photos, logits = zip(*samples, strict=True)
    return fit_calibration(list(photos), np.stack(logits))


def test_overconfident_logits_are_scaled_to_the_observed_accuracy(calibration):
    accuracy = (1 - OTHER_SHARE_IN_USE) * 6 / 10 + OTHER_SHARE_IN_USE

    scores = calibrate_logits(build_logits("flea"), calibration)

    assert scores.culprit_probabilities[CulpritCode.FLEA] == pytest.approx(accuracy, abs=0.02)


def test_threshold_catches_a_referral_photo_that_the_ranking_leaves_green(calibration):
    assert calibrate_logits(build_logits("tick", referral_logit=-2), calibration).needs_review


def test_threshold_leaves_an_ordinary_bite_alone(calibration):
    assert not calibrate_logits(build_logits("flea"), calibration).needs_review
