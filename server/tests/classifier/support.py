from pathlib import Path

from classifier.types import Answers, BodySite, CulpritCode
from training.dataset import load_image

PHOTO_DIRECTORY = Path(__file__).parents[3] / "test" / "fixtures" / "photos"


def load_fixture(file_name="bite.jpg"):
    return load_image(PHOTO_DIRECTORY / file_name)


def build_answers(*symptoms, body_site=BodySite.OTHER, hours=12):
    return Answers(body_site, hours, frozenset(symptoms))


def build_probabilities(**probabilities):
    """The culprits that are not named share the remaining probability equally."""
    remainder = (1 - sum(probabilities.values())) / (len(CulpritCode) - len(probabilities))
    return {code: probabilities.get(code, remainder) for code in CulpritCode}
