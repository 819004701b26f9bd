"""Conversion of a photo to the model's input. Training and serving both use this module."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

INPUT_SIDE_PX = 224
INPUT_SIZE = (INPUT_SIDE_PX, INPUT_SIDE_PX)

FloatArray = NDArray[np.float32]


def resize_to_input(image: Image.Image) -> Image.Image:
    return image.resize(INPUT_SIZE, Image.Resampling.BICUBIC)


def create_views(image: Image.Image) -> list[Image.Image]:
    """Return the views whose logits are averaged.

    The centre square is undistorted. The whole frame keeps a mark that lies near an edge, and is
    mirrored so that the two views differ for a square photo too.
    """
    # Averaging pixel blocks down to twice the input size is much faster than bicubic alone.
    image = image.reduce(max(1, max(image.size) // (2 * INPUT_SIDE_PX)))
    center_view = ImageOps.fit(image, INPUT_SIZE, Image.Resampling.BICUBIC)
    return [center_view, ImageOps.mirror(resize_to_input(image))]


def convert_to_batch(views: Sequence[Image.Image]) -> FloatArray:
    """Return RGB values in [0, 1] with shape [view, channel, height, width]."""
    pixels = np.stack([np.asarray(view) for view in views]).transpose(0, 3, 1, 2)
    return pixels.astype(np.float32) / np.float32(255)
