import struct
from unittest.mock import patch

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageFile

from tests.api.support import (
    encode_image,
    get_error,
    list_stored_images,
    open_bite_image,
    open_normalized,
    post_scan,
)
from tests.photos import BITE_PHOTO

MAX_MEAN_PIXEL_ERROR = 2
SECRET = b"51.5007N-0.1246W"
CORRUPT_EXIF = b"Exif\0\0not a TIFF header"
# Orientation 6, and an XResolution that is text instead of a rational number.
MISTYPED_EXIF = b"Exif\0\0MM\0*" + struct.pack(
    ">IH HHIH2x HHI4s 4x", 8, 2, 0x112, 3, 1, 6, 0x11A, 2, 3, b"72"
)


def build_asymmetric_image():
    image = open_bite_image().crop((0, 0, 800, 600))
    image.paste("black", (0, 0, 208, 112))
    return image


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def encode_rotated(image, image_format, exif=None):
    exif = exif or build_exif(ExifTags.Base.Orientation, 6)
    return encode_image(image.transpose(Image.Transpose.ROTATE_90), image_format, exif=exif)


def get_mean_pixel_error(image, expected_image):
    return np.abs(np.asarray(image, float) - np.asarray(expected_image.convert("RGB"))).mean()


COLOR_ENCODERS = {
    "progressive": lambda image: encode_image(image, progressive=True),
    "cmyk": lambda image: encode_image(image.convert("CMYK")),
    "multi_picture": lambda image: encode_image(
        image, "MPO", save_all=True, append_images=[Image.new("RGB", (80, 80))]
    ),
    "trailing_video": lambda image: encode_image(image) + b"ftypmp42" * 100,
    "rotated_jpeg": lambda image: encode_rotated(image, "JPEG"),
    "rotated_cmyk": lambda image: encode_rotated(image.convert("CMYK"), "JPEG"),
    "rotated_png": lambda image: encode_rotated(image, "PNG"),
    "rotated_webp": lambda image: encode_rotated(image, "WEBP"),
    "rotated_with_mistyped_exif": lambda image: encode_rotated(image, "JPEG", MISTYPED_EXIF),
    "corrupt_exif": lambda image: encode_image(image, dpi=(72, 72), exif=CORRUPT_EXIF),
    "animated_webp": lambda image: encode_image(
        image, "WEBP", save_all=True, append_images=[Image.new("RGB", image.size)]
    ),
    "png": lambda image: encode_image(image, "PNG"),
    "png_with_alpha": lambda image: encode_image(image.convert("RGBA"), "PNG"),
    "webp": lambda image: encode_image(image, "WEBP"),
}
GREYSCALE_ENCODERS = {
    "greyscale_jpeg": encode_image,
    "palette_png": lambda image: encode_image(image.convert("P"), "PNG"),
    "16_bit_png": lambda image: encode_image(
        Image.fromarray(np.asarray(image, np.uint16) * 257), "PNG"
    ),
}


@pytest.mark.parametrize("variant", COLOR_ENCODERS | GREYSCALE_ENCODERS)
def test_variant_decodes_to_the_upright_rgb_pixels(variant):
    expected_image = build_asymmetric_image().convert("RGB" if variant in COLOR_ENCODERS else "L")

    image = open_normalized((COLOR_ENCODERS | GREYSCALE_ENCODERS)[variant](expected_image))

    assert (image.mode, image.size) == ("RGB", expected_image.size)
    assert get_mean_pixel_error(image, expected_image) < MAX_MEAN_PIXEL_ERROR


@pytest.mark.parametrize("variant", ["progressive", "cmyk", "multi_picture", "png", "webp"])
def test_variant_is_analysed(variant):
    result = post_scan(COLOR_ENCODERS[variant](open_bite_image())).json()

    assert result["quality"] == "good"


def test_pixels_hidden_by_transparency_are_not_kept():
    erased_image = open_bite_image()
    erased_image.putalpha(0)

    image = open_normalized(encode_image(erased_image, "PNG"))

    assert len(image.getcolors()) == 1


@pytest.mark.parametrize(
    ("size", "image_format", "expected_size"),
    [
        ((4032, 3024), "JPEG", (1008, 756)),
        ((1500, 3000), "JPEG", (512, 1024)),
        ((2048, 1536), "PNG", (1024, 768)),
        ((5000, 1), "JPEG", (1024, 1)),
        ((320, 240), "JPEG", (320, 240)),
    ],
)
def test_long_edge_is_at_most_1024_px(size, image_format, expected_size):
    assert open_normalized(encode_image(Image.new("RGB", size), image_format)).size == expected_size


def test_tiny_image_is_a_poor_photo():
    result = post_scan(encode_image(open_bite_image().resize((32, 32)))).json()

    assert result["qualityReason"] == "too_small"


def test_stored_image_has_no_metadata():
    exif = build_exif(ExifTags.Base.ImageDescription, SECRET.decode())
    metadata = {"exif": exif, "comment": SECRET, "xmp": SECRET, "icc_profile": SECRET}

    post_scan(encode_image(open_bite_image(), **metadata) + SECRET)

    [image_path] = list_stored_images()
    assert SECRET not in image_path.read_bytes()


@pytest.mark.parametrize(
    ("upload", "expected_cause"),
    [
        pytest.param(b"", "empty", id="empty"),
        pytest.param(b"plain text", "not a JPEG, PNG or WebP", id="text"),
        pytest.param(encode_image(Image.new("L", (80, 80)), "GIF"), "not a JPEG", id="gif"),
        pytest.param(BITE_PHOTO[: len(BITE_PHOTO) // 2], "truncated", id="half_jpeg"),
        pytest.param(encode_image(open_bite_image(), "PNG")[:9000], "truncated", id="part_png"),
        pytest.param(encode_image(open_bite_image(), "WEBP")[:900], "truncated", id="part_webp"),
    ],
)
def test_unreadable_upload_names_the_cause(upload, expected_cause):
    response = post_scan(upload)

    assert get_error(response) == (400, "invalid_image", "image")
    assert expected_cause in response.json()["errors"][0]["message"]


@pytest.mark.parametrize(("extra_byte_count", "expected_status"), [(0, 200), (1, 413)])
def test_upload_may_have_at_most_10_mb(extra_byte_count, expected_status):
    upload = BITE_PHOTO.ljust(10 * 1024 * 1024 + extra_byte_count, b"\0")

    assert post_scan(upload).status_code == expected_status


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(7100, 7100), (10000, 10000), (14000, 14000), (1, 70000)])
def test_image_with_too_many_pixels_is_refused_without_decoding(size):
    upload = encode_image(Image.new("1", size), "PNG")

    with patch.object(ImageFile.ImageFile, "load") as load:
        response = post_scan(upload)

    assert get_error(response) == (413, "image_too_large", "image")
    load.assert_not_called()
