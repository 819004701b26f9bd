"""Measure the shipped model on the validation split and print Markdown tables."""

import argparse
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial
from pathlib import Path

import httpx
from PIL import Image
from tqdm import tqdm

from classifier.types import Analysis
from training.augmentation import Transform
from training.dataset import Photo, create_photo_rng, load_image, load_photos
from training.evaluation import tables
from training.evaluation.clients import analyze_in_process, analyze_over_http
from training.evaluation.conditions import DEFECTS, VARIATIONS
from training.evaluation.metrics import Outcome
from training.evaluation.plots import save_plots

THREAD_COUNT = 2
TRANSFORM_SEED = 1
HTTP_TIMEOUT_SECONDS = 30

AnalyzeImage = Callable[[Image.Image], Analysis]


def collect_outcomes(
    analyze_image: AnalyzeImage, photos: list[Photo], transform: Transform | None = None
) -> list[Outcome]:
    def analyze_photo(photo: Photo) -> Outcome:
        image = load_image(photo.path)
        if transform:
            image = transform(image, create_photo_rng(photo, TRANSFORM_SEED))
        return Outcome(photo, analyze_image(image))

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(tqdm(executor.map(analyze_photo, photos), total=len(photos), leave=False))


def evaluate_quality_gate(
    analyze_image: AnalyzeImage, validation: list[Outcome], training_photos: list[Photo]
) -> str:
    skin = [outcome for outcome in validation if outcome.photo.is_skin]
    training_skin_photos = [photo for photo in training_photos if photo.is_skin]
    both_splits = skin + collect_outcomes(analyze_image, training_skin_photos)
    full_size_photos = [
        replace(outcome.photo, path=outcome.photo.full_size_path)
        for outcome in both_splits
        if outcome.photo.full_size_path
    ]
    outcomes_by_name = {
        "Usable skin": skin,
        "Usable skin, both splits": both_splits,
        "Darker-skin tags, both splits": [
            outcome for outcome in both_splits if outcome.photo.has_darker_skin_tag
        ],
        "Sharp 1024 px photos, both splits": collect_outcomes(analyze_image, full_size_photos),
        "Not skin": [outcome for outcome in validation if not outcome.photo.is_skin],
    }
    skin_photos = [outcome.photo for outcome in skin]
    for name, transform in DEFECTS.items():
        outcomes_by_name[name] = collect_outcomes(analyze_image, skin_photos, transform)
    return tables.format_rejection_table(outcomes_by_name)


def evaluate_variations(analyze_image: AnalyzeImage, validation: list[Outcome]) -> str:
    photos = [
        outcome.photo
        for outcome in validation
        if outcome.photo.is_named_culprit or outcome.photo.needs_referral
    ]
    outcomes_by_name = {
        name: collect_outcomes(analyze_image, photos, transform)
        for name, transform in VARIATIONS.items()
    }
    return tables.format_variation_table(validation, outcomes_by_name)


def print_report(analyze_image: AnalyzeImage, arguments: argparse.Namespace) -> None:
    outcomes = collect_outcomes(analyze_image, load_photos(arguments.data_directory, "validation"))
    print(f"Model {outcomes[0].analysis.model_version}\n")
    print(tables.format_summary_table(outcomes))
    print(tables.format_class_table(outcomes))
    print(tables.format_referral_table(outcomes))
    print(tables.format_skin_tone_table(outcomes))
    if arguments.plot_directory:
        save_plots(outcomes, arguments.plot_directory)
    if arguments.quality_gate:
        training_photos = load_photos(arguments.data_directory, "train")
        print(evaluate_quality_gate(analyze_image, outcomes, training_photos))
    if arguments.variations:
        print(evaluate_variations(analyze_image, outcomes))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--base-url", help="upload to this server instead of analyzing in process")
    parser.add_argument("--plot-directory", type=Path)
    parser.add_argument("--quality-gate", action="store_true", help="add the rejection rates")
    parser.add_argument("--variations", action="store_true", help="add each augmentation's effect")
    arguments = parser.parse_args()
    if arguments.base_url:
        with httpx.Client(base_url=arguments.base_url, timeout=HTTP_TIMEOUT_SECONDS) as client:
            print_report(partial(analyze_over_http, client), arguments)
    else:
        print_report(analyze_in_process, arguments)


if __name__ == "__main__":
    main()
