"""The changes under which the validation photos are measured again."""

from numpy.random import Generator
from PIL import Image, ImageFilter, ImageOps

from training import augmentation, overlays
from training.augmentation import Transform

UPLOAD_SIZE = (1024, 1024)
UPLOAD_JPEG_QUALITY = 80


def blur_upload(image: Image.Image, _rng: Generator) -> Image.Image:
    blurred = ImageOps.contain(image, UPLOAD_SIZE).filter(ImageFilter.GaussianBlur(8))
    return augmentation.reencode_jpeg(blurred, UPLOAD_JPEG_QUALITY)


def underexpose_upload(image: Image.Image, rng: Generator) -> Image.Image:
    darkened = augmentation.scale_channels(image, rng.uniform(0.1, 0.25))
    return augmentation.reencode_jpeg(darkened, UPLOAD_JPEG_QUALITY)


DEFECTS: dict[str, Transform] = {
    "Blurred, radius 8 at 1024 px": blur_upload,
    "Underexposed to 10% to 25%": underexpose_upload,
}

VARIATIONS: dict[str, Transform] = {
    "Coin": overlays.add_coin,
    "Pen outline": overlays.add_pen_outline,
    "Any rotation": augmentation.rotate_randomly,
    "Quarter of the frame": augmentation.shrink_to_quarter,
    "Warm light": augmentation.apply_warm_light,
    "Cool light": augmentation.apply_cool_light,
    "Simulated darker skin": augmentation.darken_skin,
    "JPEG quality 30 to 80": augmentation.add_jpeg_loss,
    "Short edge 100 to 180 px": augmentation.reduce_resolution,
}
