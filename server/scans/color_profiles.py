"""Converts pixels to sRGB, the colour space that the classifier expects."""

from functools import lru_cache
from io import BytesIO
from itertools import chain, product

from PIL import Image, ImageChops, ImageCms

SAMPLE_COLORS = list(product(range(0, 256, 51), repeat=3))
SAMPLE_IMAGE = Image.frombytes("RGB", (len(SAMPLE_COLORS), 1), bytes(chain(*SAMPLE_COLORS)))
# In 8-bit levels. Vendors' sRGB profiles differ from each other by rounding.
MAX_IDENTITY_ERROR = 2


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """`image` has mode RGB, L or CMYK; the result has mode RGB."""
    transform = _build_transform(icc_profile, image.mode) if icc_profile else None
    # Phones tag most JPEGs as sRGB, and transforming one would take longer than decoding it.
    if transform and not _is_identity(transform):
        return transform.apply(image)
    return convert_mode(image, "RGB")


def convert_mode(image: Image.Image, mode: str) -> Image.Image:
    """Unlike `Image.convert`, does not copy an `image` that already has `mode`."""
    return image if image.mode == mode else image.convert(mode)


@lru_cache(maxsize=8)
def _build_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    """Returns None if `icc_profile` is corrupt or not for `mode`. Viewers ignore it then too."""
    try:
        return ImageCms.buildTransform(
            BytesIO(icc_profile), ImageCms.createProfile("sRGB"), mode, "RGB"
        )
    except ImageCms.PyCMSError:
        return None


def _is_identity(transform: ImageCms.ImageCmsTransform) -> bool:
    if transform.input_mode != SAMPLE_IMAGE.mode:
        return False
    difference = ImageChops.difference(transform.apply(SAMPLE_IMAGE), SAMPLE_IMAGE)
    return max(difference.tobytes()) <= MAX_IDENTITY_ERROR
