import pytest
from PIL import Image

from scans.color_profiles import convert_to_srgb
from tests.api.icc_profiles import (
    SRGB_PROFILE,
    build_black_ink_profile,
    build_display_p3_profile,
    build_linear_gray_profile,
)
from tests.api.support import encode_image, open_normalized

# One colour in both spaces.
SRGB_RED = (200, 80, 80)
DISPLAY_P3_RED = (186, 88, 84)


def normalize_color(mode, color, profile, image_format="JPEG"):
    upload = encode_image(Image.new(mode, (64, 64), color), image_format, icc_profile=profile)
    return open_normalized(upload).getpixel((0, 0))


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGB", "JPEG"), ("RGB", "WEBP"), ("RGB", "PNG"), ("RGBA", "PNG"), ("P", "PNG")],
)
def test_display_p3_is_converted_to_srgb(mode, image_format):
    color = normalize_color(mode, DISPLAY_P3_RED, build_display_p3_profile(), image_format)

    assert color == pytest.approx(SRGB_RED, abs=3)


def test_cmyk_profile_is_applied():
    color = normalize_color("CMYK", (255, 0, 0, 0), build_black_ink_profile())

    assert color == pytest.approx((255, 255, 255), abs=3)


def test_gray_profile_is_applied():
    color = normalize_color("L", 128, build_linear_gray_profile())

    assert color == pytest.approx((188, 188, 188), abs=3)


@pytest.mark.parametrize(
    "profile",
    [SRGB_PROFILE[:200], b"not a profile", build_black_ink_profile()],
    ids=["truncated", "corrupt", "other_color_space"],
)
def test_unusable_profile_is_ignored(profile):
    assert normalize_color("RGB", SRGB_RED, profile) == pytest.approx(SRGB_RED, abs=3)


def test_srgb_photo_is_not_transformed():
    image = Image.new("RGB", (64, 64), SRGB_RED)

    assert convert_to_srgb(image, SRGB_PROFILE) is image
