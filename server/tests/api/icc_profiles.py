"""Builds ICC profiles, since Pillow can create only sRGB."""

import struct

from PIL import ImageCms

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
HEADER_BYTE_COUNT = 128
# The XYZ values of each primary, adapted to D50.
DISPLAY_P3_PRIMARIES = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}


def build_display_p3_profile():
    """Keeps the description "sRGB", which the names of some real P3 profiles contain too."""
    profile = bytearray(SRGB_PROFILE)
    for signature, xyz in DISPLAY_P3_PRIMARIES.items():
        [offset] = struct.unpack_from(">I", profile, profile.index(signature) + 4)
        profile[offset + 8 : offset + 20] = pack_fixed_point(xyz)
    return bytes(profile)


def build_linear_gray_profile():
    identity_curve = b"curv" + bytes(8)
    return build_profile(b"mntrGRAYXYZ ", b"kTRC", identity_curve)


def build_black_ink_profile():
    """A CMYK profile in which cyan, magenta and yellow have no effect."""
    identity_matrix = pack_fixed_point([1, 0, 0, 0, 1, 0, 0, 0, 1])
    # Four inputs, three outputs and two grid points for each input.
    table_header = b"mft1" + bytes(4) + bytes([4, 3, 2, 0]) + identity_matrix
    identity_curve = bytes(range(256))
    lab_white, lab_black = bytes([255, 128, 128]), bytes([0, 128, 128])
    table = table_header + identity_curve * 4 + (lab_white + lab_black) * 8 + identity_curve * 3
    return build_profile(b"scnrCMYKLab ", b"A2B0", table)


def build_profile(class_and_color_spaces, tag_signature, tag):
    tag_offset = HEADER_BYTE_COUNT + 16
    header = bytearray(SRGB_PROFILE[:HEADER_BYTE_COUNT])
    header[0:4] = struct.pack(">I", tag_offset + len(tag))
    header[8:24] = bytes([2, 0, 0, 0]) + class_and_color_spaces
    return bytes(header) + struct.pack(">I4sII", 1, tag_signature, tag_offset, len(tag)) + tag


def pack_fixed_point(values):
    return b"".join(struct.pack(">i", round(value * 65536)) for value in values)
