"""Fitting of the temperature, the `other` offset and the referral threshold on held-out photos."""

from dataclasses import replace
from itertools import product

import numpy as np

from classifier.preprocessing import FloatArray
from classifier.scores import REFERRAL_INDEX, Calibration, calibrate_logits
from classifier.triage import find_photo_reasons
from training.dataset import Photo

# An assumption: `other` is half of the dataset, but people open the app for a suspected bite.
OTHER_SHARE_IN_USE = 0.1
TEMPERATURES = np.arange(0.5, 2.01, 0.02).round(2).tolist()
OTHER_LOGIT_OFFSETS = np.arange(-3, 0.1, 0.25).tolist()
REFERRAL_LOGIT_MARGIN = 0.25
NO_SKIN_LOGIT_THRESHOLD = 0.0


def fit_calibration(photos: list[Photo], logits: FloatArray) -> Calibration:
    """`logits` has one row per skin photo, from a model that was not trained on `photos`."""
    candidates = [
        Calibration(temperature, offset, np.inf, NO_SKIN_LOGIT_THRESHOLD)
        for temperature, offset in product(TEMPERATURES, OTHER_LOGIT_OFFSETS)
    ]
    best = min(candidates, key=lambda candidate: _compute_log_loss(photos, logits, candidate))
    return replace(best, referral_logit_threshold=_find_referral_threshold(photos, logits, best))


def _compute_log_loss(photos: list[Photo], logits: FloatArray, calibration: Calibration) -> float:
    losses = -np.log(
        [
            calibrate_logits(row, calibration).culprit_probabilities[photo.culprit_code]
            for photo, row in zip(photos, logits, strict=True)
        ]
    )
    is_named = np.array([photo.is_named_culprit for photo in photos])
    named_loss, other_loss = losses[is_named].mean(), losses[~is_named].mean()
    return float((1 - OTHER_SHARE_IN_USE) * named_loss + OTHER_SHARE_IN_USE * other_loss)


def _find_referral_threshold(
    photos: list[Photo], logits: FloatArray, calibration: Calibration
) -> float:
    """Return a threshold below every referral-required photo that the other rules leave green."""
    green_logits = [
        float(row[REFERRAL_INDEX])
        for photo, row in zip(photos, logits, strict=True)
        if photo.needs_referral and not find_photo_reasons(calibrate_logits(row, calibration))
    ]
    return round(min([0, *green_logits]) - REFERRAL_LOGIT_MARGIN, 2)
