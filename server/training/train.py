"""Train, calibrate and export the model. Run the same command again to resume it."""

import argparse
import json
from dataclasses import asdict
from pathlib import Path

import numpy as np
import torch
from sklearn.model_selection import StratifiedGroupKFold

from classifier.analyzer import CALIBRATION_FILE_NAME, MODEL_FILE_NAME
from classifier.preprocessing import INPUT_SIDE_PX
from classifier.runtime import ImageModel
from training.calibration import fit_calibration
from training.dataset import Photo, load_image, load_photos
from training.embeddings import (
    EFFICIENTNET_FILE_NAME,
    cache_embeddings,
    create_training_views,
    load_embeddings,
)
from training.export import export_model
from training.student import Student
from training.teacher import build_targets
from training.trainer import THREAD_COUNT, Phase, Trainer

FOLD_COUNT = 5
HOLDOUT_FOLD_INDEX = 3

PHASES_WITHOUT_HOLDOUT = (
    Phase(range(50), 128, (0.02, 1), trains_early_layers=True),
    Phase(range(50, 450), 128, (1, 0.85), trains_early_layers=True),
    Phase(range(450, 1200), 160, (0.85, 0.6)),
    Phase(range(1200, 2100), INPUT_SIDE_PX, (0.6, 0)),
)
PHASES_WITH_HOLDOUT = (Phase(range(2100, 2800), INPUT_SIDE_PX, (0.4, 0)),)


def split_holdout(photos: list[Photo], seed: int) -> tuple[list[Photo], list[Photo]]:
    """Return the photos to fit on and a held-out fold that shares no group with them."""
    strata = [f"{photo.culprit_code}/{photo.needs_referral}/{photo.is_skin}" for photo in photos]
    splitter = StratifiedGroupKFold(FOLD_COUNT, shuffle=True, random_state=seed)
    folds = list(splitter.split(photos, strata, [photo.group_id for photo in photos]))
    fit_indices, holdout_indices = folds[HOLDOUT_FOLD_INDEX]
    return [photos[index] for index in fit_indices], [photos[index] for index in holdout_indices]


def distill_teacher(
    trainer: Trainer,
    phases: tuple[Phase, ...],
    photos: list[Photo],
    cache_directory: Path,
    seed: int,
) -> None:
    embeddings = load_embeddings(photos, cache_directory)
    targets = build_targets(photos, embeddings)
    views = [create_training_views(photo, seed) for photo in photos]
    if trainer.step == 0:
        trainer.warm_up_heads(embeddings.efficientnet, targets)
    for phase in phases:
        trainer.run_phase(phase, views, targets)


def write_calibration(model: ImageModel, holdout_photos: list[Photo], output_path: Path) -> None:
    photos = [photo for photo in holdout_photos if photo.is_skin]
    logits = np.stack([model.run_photo(load_image(photo.path)) for photo in photos])
    output_path.write_text(json.dumps(asdict(fit_calibration(photos, logits)), indent=2) + "\n")


def train_model(
    data_directory: Path, encoder_directory: Path, output_directory: Path, seed: int
) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(seed)
    run_directory = output_directory / f"seed-{seed}"
    cache_directory = run_directory / "embeddings"
    photos = load_photos(data_directory, "train")
    fit_photos, holdout_photos = split_holdout(photos, seed)
    cache_embeddings(photos, encoder_directory, cache_directory, seed, THREAD_COUNT)
    student = Student(encoder_directory / EFFICIENTNET_FILE_NAME)
    trainer = Trainer(student, run_directory / "checkpoint.pt", seed)

    holdout_model_path = run_directory / "holdout" / MODEL_FILE_NAME
    if not holdout_model_path.exists():
        distill_teacher(trainer, PHASES_WITHOUT_HOLDOUT, fit_photos, cache_directory, seed)
        export_model(student, holdout_model_path)
    final_model_path = run_directory / "final" / MODEL_FILE_NAME
    if not final_model_path.exists():
        distill_teacher(trainer, PHASES_WITH_HOLDOUT, photos, cache_directory, seed)
        export_model(student, final_model_path)
    calibration_path = final_model_path.with_name(CALIBRATION_FILE_NAME)
    write_calibration(ImageModel(holdout_model_path), holdout_photos, calibration_path)
    print(f"Wrote {final_model_path} and {calibration_path}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--encoder-directory", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--seed", type=int, default=0)
    train_model(**vars(parser.parse_args()))


if __name__ == "__main__":
    main()
