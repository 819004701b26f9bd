import numpy as np
import pytest
from PIL import Image

from classifier.preprocessing import convert_to_batch, create_views


@pytest.mark.parametrize("size", [(64, 64), (1024, 768), (64, 1024)])
def test_any_photo_becomes_two_channel_first_views(size):
    batch = convert_to_batch(create_views(Image.new("RGB", size)))

    assert (batch.shape, batch.dtype) == ((2, 3, 224, 224), np.float32)


def test_batch_holds_rgb_values_from_zero_to_one():
    batch = convert_to_batch([Image.new("RGB", (8, 8), (255, 51, 0))])

    assert batch[0, :, 0, 0] == pytest.approx([1, 0.2, 0])


def test_mark_at_the_edge_of_a_wide_photo_reaches_the_model():
    image = Image.new("RGB", (1024, 400))
    image.paste("red", (0, 150, 100, 250))

    batch = convert_to_batch(create_views(image))

    assert batch[:, 0].max() == 1
