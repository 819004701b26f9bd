import json
import shutil

import pytest
from PIL import Image, ImageDraw

from classifier.analyzer import (
    CALIBRATION_FILE_NAME,
    MODEL_FILE_NAME,
    WEIGHTS_DIRECTORY,
    Analyzer,
    load_analyzer,
)
from classifier.types import QualityReason
from tests.classifier.support import build_answers, load_fixture
from training.augmentation import reencode_jpeg
from training.dataset import LOW_RISK_CULPRITS


def analyze_image(image):
    return load_analyzer().analyze_image(image, build_answers())


def render_receipt():
    image = Image.new("RGB", (768, 1024), (60, 70, 80))
    draw = ImageDraw.Draw(image)
    draw.rectangle((120, 40, 650, 990), fill=(232, 232, 228))
    lines = [f"ITEM {index:03} ........ {index * 1.37:.2f}" for index in range(22)]
    draw.multiline_text((160, 70), "\n".join(lines), fill="black", font_size=36)
    return image


def test_rendered_bites_rank_an_insect_first_after_the_upload_encoding():
    analysis = analyze_image(reencode_jpeg(load_fixture(), quality=80))

    assert analysis.culprits[0].culprit_code in LOW_RISK_CULPRITS


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [("blurry.jpg", QualityReason.BLURRY), ("dark.jpg", QualityReason.DARK)],
)
def test_rejected_photo_has_a_reason_and_no_culprits(file_name, expected):
    analysis = analyze_image(load_fixture(file_name))

    assert (analysis.quality_reason, analysis.culprits) == (expected, ())


def test_photo_of_a_receipt_is_rejected_as_no_skin():
    assert analyze_image(render_receipt()).quality_reason is QualityReason.NO_SKIN


def test_same_photo_gets_the_same_analysis():
    assert analyze_image(load_fixture()) == analyze_image(load_fixture())


def test_model_file_is_at_most_30_megabytes():
    assert (WEIGHTS_DIRECTORY / MODEL_FILE_NAME).stat().st_size <= 30_000_000


def test_changed_calibration_changes_the_model_version(tmp_path):
    shutil.copytree(WEIGHTS_DIRECTORY, tmp_path, dirs_exist_ok=True)
    path = tmp_path / CALIBRATION_FILE_NAME
    path.write_text(json.dumps(json.loads(path.read_text()) | {"temperature": 9}))

    assert Analyzer(tmp_path).model_version != load_analyzer().model_version
