"""The teacher, a kernel logistic regression on the large encoders' embeddings, and its targets."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from sklearn.kernel_approximation import Nystroem
from sklearn.linear_model import LogisticRegression

from classifier.preprocessing import FloatArray
from classifier.scores import CULPRIT_CODES
from training.dataset import Photo
from training.embeddings import Embeddings

EFFICIENTNET_FEATURE_WEIGHT = 0.7
KERNEL_GAMMA = 0.6
INVERSE_REGULARIZATION = 10
# The labels are unconfirmed, so the teacher's probabilities get the larger share.
LABEL_SHARE = 0.3
# Applied twice, in sampling and in the loss: a class's prior is the square root of its size.
CLASS_BALANCE_EXPONENT = -0.25


@dataclass(frozen=True)
class Targets:
    """What the student learns. The leading axes are [photo, view], or [photo] for the weights."""

    photo_weights: FloatArray
    culprit_probabilities: FloatArray
    referral_probabilities: FloatArray
    no_skin_probabilities: FloatArray
    siglip_embeddings: FloatArray


def build_targets(photos: list[Photo], embeddings: Embeddings) -> Targets:
    culprit_indices = np.array([CULPRIT_CODES.index(photo.culprit_code) for photo in photos])
    photo_weights = np.bincount(culprit_indices)[culprit_indices] ** CLASS_BALANCE_EXPONENT
    photo_weights /= photo_weights.mean()
    siglip = _normalize_embeddings(embeddings.siglip)
    efficientnet = EFFICIENTNET_FEATURE_WEIGHT * _normalize_embeddings(embeddings.efficientnet)
    features = _apply_kernel(np.concatenate([siglip, efficientnet], axis=-1))
    needs_referral = np.array([photo.needs_referral for photo in photos], dtype=int)
    has_no_skin = np.array([not photo.is_skin for photo in photos], dtype=int)
    return Targets(
        photo_weights=photo_weights.astype(np.float32),
        culprit_probabilities=_soften_labels(features, culprit_indices, photo_weights**2),
        referral_probabilities=_soften_labels(features, needs_referral, 1.0 + 2 * needs_referral),
        no_skin_probabilities=_soften_labels(features, has_no_skin, 1.0 + 2 * has_no_skin),
        # Adding the photo's mean over its views averages out quantization noise.
        siglip_embeddings=siglip + siglip.mean(axis=1, keepdims=True),
    )


def _normalize_embeddings(embeddings: FloatArray) -> FloatArray:
    centered: FloatArray = embeddings - embeddings.mean(axis=(0, 1))
    centered /= np.linalg.norm(centered, axis=-1, keepdims=True)
    return centered


def _apply_kernel(embeddings: FloatArray) -> FloatArray:
    photo_count, view_count, _ = embeddings.shape
    kernel = Nystroem(gamma=KERNEL_GAMMA, n_components=photo_count, random_state=0)
    features: FloatArray = kernel.fit(embeddings.mean(axis=1)).transform(np.concatenate(embeddings))
    return features.reshape(photo_count, view_count, -1)


def _soften_labels(
    features: FloatArray, labels: NDArray[np.int_], photo_weights: NDArray[np.floating]
) -> FloatArray:
    """Blend each photo's label with the teacher's prediction: shape [photo, view, class]."""
    photo_count, view_count, _ = features.shape
    rows = np.concatenate(features)
    teacher = LogisticRegression(C=INVERSE_REGULARIZATION / view_count, max_iter=500)
    teacher.fit(rows, labels.repeat(view_count), photo_weights.repeat(view_count))
    predicted = teacher.predict_proba(rows).reshape(photo_count, view_count, -1)
    one_hot = np.eye(predicted.shape[-1])[labels, None]
    return np.asarray(LABEL_SHARE * one_hot + (1 - LABEL_SHARE) * predicted, dtype=np.float32)
