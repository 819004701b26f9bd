"""Sampling of training batches, and the loss on a batch."""

from dataclasses import dataclass

import numpy as np
import torch
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageOps
from torch.nn.functional import binary_cross_entropy_with_logits, cosine_similarity, cross_entropy

from classifier.preprocessing import convert_to_batch
from classifier.scores import CULPRIT_COUNT, NO_SKIN_INDEX, REFERRAL_INDEX
from training.augmentation import augment_image
from training.student import Student
from training.teacher import Targets

BATCH_SIZE = 16
EMBEDDING_LOSS_WEIGHT = 6

# Photo indices and view indices of equal length.
BatchIndices = tuple[NDArray[np.int64], NDArray[np.int64]]


@dataclass(frozen=True)
class Batch:
    indices: BatchIndices
    images: torch.Tensor
    dropout_seed: int


def sample_batch(targets: Targets, batch_size: int, rng: Generator) -> BatchIndices:
    photo_count, view_count, _ = targets.siglip_embeddings.shape
    weights = targets.photo_weights.astype(np.float64)
    photo_indices = rng.choice(photo_count, batch_size, replace=False, p=weights / weights.sum())
    return photo_indices, rng.integers(view_count, size=batch_size)


def create_batch(
    views: list[list[Image.Image]], targets: Targets, side_px: int, rng: Generator
) -> Batch:
    """The teacher saw each view unaugmented, so the student learns to ignore these changes."""
    dropout_seed = int(rng.integers(2**32))
    indices = sample_batch(targets, BATCH_SIZE, rng)
    images = []
    for photo_index, view_index in zip(*indices, strict=True):
        image = augment_image(views[photo_index][view_index], rng).resize((side_px, side_px))
        image = image.rotate(90 * int(rng.integers(4)))
        images.append(ImageOps.mirror(image) if rng.random() < 0.5 else image)
    pixels = torch.from_numpy(convert_to_batch(images))
    return Batch(indices, pixels.contiguous(memory_format=torch.channels_last), dropout_seed)


def compute_loss(
    student: Student, encoder_features: torch.Tensor, targets: Targets, indices: BatchIndices
) -> torch.Tensor:
    features = student.neck(encoder_features)
    logits = student.classifier(features)
    culprit_losses = torch.from_numpy(targets.photo_weights[indices[0]]) * cross_entropy(
        logits[:, :CULPRIT_COUNT],
        torch.from_numpy(targets.culprit_probabilities[indices]),
        reduction="none",
    )
    referral_loss = binary_cross_entropy_with_logits(
        logits[:, REFERRAL_INDEX], torch.from_numpy(targets.referral_probabilities[indices][:, 1])
    )
    no_skin_loss = binary_cross_entropy_with_logits(
        logits[:, NO_SKIN_INDEX], torch.from_numpy(targets.no_skin_probabilities[indices][:, 1])
    )
    similarities = cosine_similarity(
        student.projection(features), torch.from_numpy(targets.siglip_embeddings[indices])
    )
    embedding_loss = EMBEDDING_LOSS_WEIGHT * (1 - similarities.mean())
    return culprit_losses.mean() + referral_loss + no_skin_loss + embedding_loss
