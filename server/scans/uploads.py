"""Turns an untrusted upload into the one form that is stored and analysed."""

from contextlib import suppress
from io import BytesIO

from django.conf import settings
from PIL import Image, ImageOps, UnidentifiedImageError

from scans.color_profiles import convert_mode, convert_to_srgb
from scans.errors import ImageTooLargeError, InvalidImageError

# Pillow's JPEG plugin also opens multi-picture files, at their first picture.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
# JPEG's own limit. A PNG of one column and millions of rows takes a gigabyte to decode.
MAX_UPLOAD_EDGE_PX = 65_535
MAX_EDGE_PX = 1024
# Just under MAX_EDGE_PX, so that libjpeg decodes a 12-megapixel photo (4000 px) at 1/4 scale.
MIN_DRAFT_EDGE_PX = 1000
# Halves the quantisation steps of the app's quality 80, so re-encoding adds almost no error.
JPEG_QUALITY = 90
# The mode that a colour profile describes, for each file mode where it is not RGB.
PROFILE_MODES = {"1": "L", "L": "L", "LA": "L", "I;16": "L", "CMYK": "CMYK"}


def normalize_upload(upload: bytes) -> bytes:
    """Returns `upload` as an upright sRGB JPEG of at most MAX_EDGE_PX, without metadata."""
    image = _decode_upload(upload)
    # Pillow would copy the comment in `info` to the new file.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_upload(upload: bytes) -> Image.Image:
    if not upload:
        raise InvalidImageError("image is empty")
    if len(upload) > settings.MAX_IMAGE_BYTES:
        raise ImageTooLargeError(
            f"image must be at most {settings.MAX_IMAGE_BYTES} bytes, got {len(upload)}"
        )
    try:
        return _decode_pixels(Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS))
    except UnidentifiedImageError as error:
        raise InvalidImageError("image is not a JPEG, PNG or WebP file") from error
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(
            f"image must have at most {MAX_PIXEL_COUNT} pixels and {MAX_UPLOAD_EDGE_PX} per edge"
        ) from error
    # Pillow's parsers report damage as OSError, SyntaxError, ValueError, struct.error and more.
    except Exception as error:
        raise InvalidImageError("image is truncated or corrupt") from error


def _decode_pixels(image: Image.Image) -> Image.Image:
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_UPLOAD_EDGE_PX:
        raise Image.DecompressionBombError
    image.draft("RGB", _limit_size(image.size, MIN_DRAFT_EDGE_PX))
    image.load()
    # Damaged EXIF raises many types of error, and is no reason to refuse intact pixels.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    return _resize_to_srgb(image, _limit_size(image.size, MAX_EDGE_PX))


def _limit_size(size: tuple[int, int], max_edge_px: int) -> tuple[int, int]:
    long_edge_px = max(*size, max_edge_px)
    width, height = (max(1, edge_px * max_edge_px // long_edge_px) for edge_px in size)
    return width, height


def _resize_to_srgb(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257)
    profile_mode = PROFILE_MODES.get(image.mode, "RGB")
    resize_mode = "RGBA" if image.has_transparency_data else profile_mode
    resized = convert_mode(image, resize_mode).resize(size, reducing_gap=2)
    srgb_image = convert_to_srgb(convert_mode(resized, profile_mode), image.info.get("icc_profile"))
    if resize_mode != "RGBA":
        return srgb_image
    # Dropping the alpha channel would reveal the pixels of an area that the user erased.
    return Image.composite(srgb_image, Image.new("RGB", size, "gray"), resized.getchannel("A"))
