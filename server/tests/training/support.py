from pathlib import Path

from classifier.types import CulpritCode
from training.dataset import Photo


def build_photo(culprit_code="flea", finding=""):
    return Photo(Path("photo.jpg"), None, "group", CulpritCode(culprit_code), finding, "")
