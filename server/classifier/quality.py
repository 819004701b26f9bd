"""Photo checks that need no model. docs/model.md gives the data behind each threshold."""

import numpy as np
from PIL import Image, ImageOps

from classifier.types import QualityReason

MIN_SIDE_PX = 64
MEASUREMENT_SIDE_PX = 256
HIGHLIGHT_PERCENTILE = 99
MIN_HIGHLIGHT_LEVEL = 68
CLIPPED_LEVEL = 245
MAX_CLIPPED_FRACTION = 0.7
MEDIUM_DETAIL_SCALE = 8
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
    scale = max(MEASUREMENT_SIDE_PX / max(image.size), MIN_SIDE_PX / min(image.size))
    return ImageOps.scale(image, min(scale, 1))


def _measure_highlight_level(image: Image.Image) -> float:
    """Well-lit dark skin has a low mean but bright highlights; an underexposed photo has none."""
    return float(np.percentile(np.asarray(image).max(axis=2), HIGHLIGHT_PERCENTILE))


def _measure_sharpness(luminance: Image.Image) -> float:
    """Compare fine with medium detail, because sharp skin has little of either.

    The square root keeps compression noise in a featureless photo from counting as sharpness.
    """
    medium_detail = _measure_detail(luminance.reduce(MEDIUM_DETAIL_SCALE))
    return _measure_detail(luminance) / float(np.sqrt(max(medium_detail, 1)))


def _measure_detail(luminance: Image.Image) -> float:
    """Return the Laplacian's 4-norm, in which a small sharp mark outweighs smooth skin."""
    pixels = np.asarray(luminance)
    laplacian = np.diff(pixels, 2, axis=0)[:, 1:-1] + np.diff(pixels, 2, axis=1)[1:-1]
    return float(np.mean(np.square(np.square(laplacian))) ** 0.25)
