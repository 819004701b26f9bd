import numpy as np
import pytest

from tests.classifier.support import load_fixture
from training.augmentation import TRANSFORM_PROBABILITIES, augment_image, rotate_randomly
from training.overlays import add_coin


@pytest.fixture
def image():
    return load_fixture().resize((300, 224))


@pytest.mark.parametrize("transform", TRANSFORM_PROBABILITIES)
def test_transform_changes_a_copy_of_its_input(image, transform):
    original = image.tobytes()

    result = transform(image, np.random.default_rng(0))

    assert image.tobytes() == original != result.tobytes()


def test_same_seed_gives_the_same_augmentation(image):
    first, second = (augment_image(image, np.random.default_rng(3)) for _ in range(2))

    assert first.tobytes() == second.tobytes()


def test_rotation_leaves_no_black_corners(image):
    assert np.asarray(rotate_randomly(image, np.random.default_rng(0))).min() > 0


@pytest.mark.parametrize("seed", range(5))
def test_coin_does_not_cover_the_centre(image, seed):
    center = (image.width // 2, image.height // 2)

    result = add_coin(image, np.random.default_rng(seed))

    assert result.getpixel(center) == image.getpixel(center)
