"""Random photo changes that imitate real use and hide the dataset's shortcuts."""

from collections.abc import Callable
from io import BytesIO

import numpy as np
from numpy.random import Generator
from numpy.typing import ArrayLike
from PIL import Image, ImageEnhance, ImageFilter, ImageOps

from training.overlays import add_coin, add_pen_outline

Transform = Callable[[Image.Image, Generator], Image.Image]

# Relative optical density per RGB channel: melanin absorbs blue most and red least.
MELANIN_DENSITY = np.array([0.6, 0.8, 0.95])


def convert_to_image(pixels: ArrayLike) -> Image.Image:
    return Image.fromarray(np.asarray(pixels).clip(0, 255).round().astype(np.uint8))


def scale_channels(image: Image.Image, gains: ArrayLike) -> Image.Image:
    return convert_to_image(np.asarray(image) * np.asarray(gains, dtype=np.float32))


def crop_randomly(image: Image.Image, rng: Generator) -> Image.Image:
    """Crop to a random aspect ratio, so that the source's own ratio predicts no class."""
    side = min(image.size) * rng.uniform(0.6, 1.0)
    stretch = np.exp(rng.uniform(-0.2, 0.2))
    width = min(image.width, round(side * stretch))
    height = min(image.height, round(side / stretch))
    left = round((image.width - width) * rng.beta(2, 2))
    top = round((image.height - height) * rng.beta(2, 2))
    return image.crop((left, top, left + width, top + height))


def rotate_randomly(image: Image.Image, rng: Generator) -> Image.Image:
    """Rotate by any angle and fill the corners by reflection."""
    margin = max(image.size) // 2
    padded = np.pad(np.asarray(image), ((margin, margin), (margin, margin), (0, 0)), "reflect")
    rotated = Image.fromarray(padded).rotate(rng.uniform(0, 360), Image.Resampling.BILINEAR)
    return ImageOps.crop(rotated, margin)


def shrink_to_quarter(image: Image.Image, rng: Generator) -> Image.Image:
    """Shrink the photo to about a quarter of the frame's area, on its own median colour.

    Reflection padding would turn one mark into several, which is a different class.
    """
    inset = ImageOps.scale(image, rng.uniform(0.45, 0.6))
    median_color = np.median(np.asarray(inset), axis=(0, 1))
    frame = convert_to_image(median_color + rng.normal(0, 2.5, (image.height, image.width, 1)))
    feather_px = round(min(inset.size) * rng.uniform(0, 0.08))
    mask = ImageOps.expand(ImageOps.crop(Image.new("L", inset.size, 255), feather_px), feather_px)
    left = round((image.width - inset.width) * rng.uniform(0.25, 0.75))
    top = round((image.height - inset.height) * rng.uniform(0.25, 0.75))
    frame.paste(inset, (left, top), mask.filter(ImageFilter.GaussianBlur(feather_px / 2)))
    return frame


def apply_warm_light(image: Image.Image, rng: Generator) -> Image.Image:
    return scale_channels(image, 1 + rng.uniform(0.05, 0.2) * np.array([0.4, -0.1, -1]))


def apply_cool_light(image: Image.Image, rng: Generator) -> Image.Image:
    return scale_channels(image, 1 + rng.uniform(0.05, 0.2) * np.array([-0.7, -0.1, 0.7]))


def darken_skin(image: Image.Image, rng: Generator) -> Image.Image:
    """Approximate more melanin. It does not reproduce how inflammation looks on dark skin."""
    return scale_channels(image, np.exp(-rng.uniform(0.4, 1.2) * MELANIN_DENSITY))


def jitter_tone(image: Image.Image, rng: Generator) -> Image.Image:
    for enhancer in (ImageEnhance.Brightness, ImageEnhance.Contrast, ImageEnhance.Color):
        image = enhancer(image).enhance(rng.uniform(0.8, 1.18))
    return image


def reduce_resolution(image: Image.Image, rng: Generator) -> Image.Image:
    """Limit the short edge to between 100 and 180 px, the size of most ant photos."""
    return ImageOps.scale(image, min(1, rng.uniform(100, 180) / min(image.size)))


def reencode_jpeg(image: Image.Image, quality: int) -> Image.Image:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality)
    return Image.open(buffer).convert("RGB")


def add_jpeg_loss(image: Image.Image, rng: Generator) -> Image.Image:
    return reencode_jpeg(image, quality=int(rng.integers(30, 80)))


# Applied in this order, each with its probability. Darkening precedes the overlays because
# melanin does not change a coin, and lighting follows them because light does.
TRANSFORM_PROBABILITIES: dict[Transform, float] = {
    rotate_randomly: 0.4,
    darken_skin: 0.18,
    add_pen_outline: 0.12,
    shrink_to_quarter: 0.12,
    add_coin: 0.22,
    apply_warm_light: 0.18,
    apply_cool_light: 0.18,
    jitter_tone: 0.6,
    reduce_resolution: 0.3,
    add_jpeg_loss: 0.3,
}


def augment_image(image: Image.Image, rng: Generator) -> Image.Image:
    for transform, probability in TRANSFORM_PROBABILITIES.items():
        if rng.random() < probability:
            image = transform(image, rng)
    return image
