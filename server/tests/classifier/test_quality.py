import pytest
from PIL import Image, ImageFilter

from classifier.quality import find_quality_defect
from classifier.types import QualityReason
from tests.classifier.support import load_fixture
from training.augmentation import reencode_jpeg, scale_channels


@pytest.mark.parametrize("size", [(1024, 1024), (1024, 576), (150, 150), (64, 64), (1024, 64)])
def test_sharp_photo_passes_at_any_supported_size(size):
    assert find_quality_defect(load_fixture().resize(size)) is None


@pytest.mark.parametrize("size", [(63, 63), (1024, 63), (1, 1)])
def test_short_edge_under_64_px_is_too_small(size):
    assert find_quality_defect(load_fixture().resize(size)) is QualityReason.TOO_SMALL


@pytest.mark.parametrize("radius", [8, 16, 60])
def test_blurred_upload_is_blurry(radius):
    image = reencode_jpeg(load_fixture().filter(ImageFilter.GaussianBlur(radius)), quality=80)

    assert find_quality_defect(image) is QualityReason.BLURRY


def test_uniform_frame_is_blurry():
    image = Image.new("RGB", (512, 512), (220, 170, 145))

    assert find_quality_defect(image) is QualityReason.BLURRY


def test_sharp_mark_against_a_blurred_background_passes():
    box = (340, 340, 690, 690)
    image = load_fixture().filter(ImageFilter.GaussianBlur(12))
    image.paste(load_fixture().crop(box), box)

    assert find_quality_defect(image) is None


@pytest.mark.parametrize("gain", [0, 0.1, 0.25])
def test_underexposed_photo_is_dark(gain):
    assert find_quality_defect(scale_channels(load_fixture(), gain)) is QualityReason.DARK


def test_dark_skin_is_not_taken_for_a_dark_photo():
    image = scale_channels(load_fixture(), (0.36, 0.28, 0.24))

    assert find_quality_defect(image) is None


def test_lit_skin_against_a_black_background_passes():
    image = Image.new("RGB", (1024, 1024))
    image.paste(load_fixture().resize((300, 300)), (360, 360))

    assert find_quality_defect(image) is None


def test_clipped_photo_is_overexposed():
    assert find_quality_defect(scale_channels(load_fixture(), 2.2)) is QualityReason.OVEREXPOSED
