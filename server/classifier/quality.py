"""Photo checks that need no model. docs/model.md gives the data behind each threshold."""

import numpy as np
from PIL import Image

from classifier.types import QualityReason

MIN_SIDE_PX = 64
MEASUREMENT_SIDE_PX = 256
HIGHLIGHT_PERCENTILE = 99
MIN_HIGHLIGHT_LEVEL = 68
CLIPPED_LEVEL = 245
MAX_CLIPPED_FRACTION = 0.7
MEDIUM_DETAIL_SCALE = 8
MEDIUM_DETAIL_FLOOR = 9
MIN_SHARPNESS = 1.0


def find_quality_defect(image: Image.Image) -> QualityReason | None:
    """Exposure is checked before sharpness, because a badly exposed photo lacks detail too."""
    if min(image.size) < MIN_SIDE_PX:
        return QualityReason.TOO_SMALL
    thumbnail = _create_thumbnail(image)
    if _measure_highlight_level(thumbnail) < MIN_HIGHLIGHT_LEVEL:
        return QualityReason.DARK
    luminance = thumbnail.convert("F")
    if np.mean(np.asarray(luminance) >= CLIPPED_LEVEL) > MAX_CLIPPED_FRACTION:
        return QualityReason.OVEREXPOSED
    if _measure_sharpness(luminance) < MIN_SHARPNESS:
        return QualityReason.BLURRY
    return None


def _create_thumbnail(image: Image.Image) -> Image.Image:
    """Never enlarge, which would look like blur, and keep `MIN_SIDE_PX` of a narrow photo."""
    scale = min(1, max(MEASUREMENT_SIDE_PX / max(image.size), MIN_SIDE_PX / min(image.size)))
    return image.resize((round(image.width * scale), round(image.height * scale)), reducing_gap=1)


def _measure_highlight_level(image: Image.Image) -> float:
    """Well-lit dark skin has a low mean but bright highlights; an underexposed photo has none."""
    brightest_channel = np.max([np.asarray(channel) for channel in image.split()], axis=0)
    return float(np.percentile(brightest_channel, HIGHLIGHT_PERCENTILE))


def _measure_sharpness(luminance: Image.Image) -> float:
    """Compare fine with medium detail, because sharp skin has little of either.

    The square root and the floor keep a featureless photo's JPEG noise from counting as sharpness.
    """
    medium_detail = _measure_detail(luminance.reduce(MEDIUM_DETAIL_SCALE))
    return _measure_detail(luminance) / float(np.sqrt(max(medium_detail, MEDIUM_DETAIL_FLOOR)))


def _measure_detail(luminance: Image.Image) -> float:
    """Return the Laplacian's 4-norm, in which a small sharp mark outweighs smooth skin."""
    pixels = np.asarray(luminance)
    laplacian = np.diff(pixels, 2, axis=0)[:, 1:-1] + np.diff(pixels, 2, axis=1)[1:-1]
    return float(np.mean(np.square(np.square(laplacian))) ** 0.25)
