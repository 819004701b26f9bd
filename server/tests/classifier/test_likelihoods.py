from itertools import combinations

import pytest

from classifier.likelihoods import compute_answer_factors
from classifier.types import BodySite, CulpritCode, Symptom
from tests.classifier.support import build_answers


@pytest.mark.parametrize("hours", [0, 12, 24, 48])
def test_site_other_without_symptoms_is_no_evidence(hours):
    factors = compute_answer_factors(build_answers(hours=hours))

    assert factors == dict.fromkeys(CulpritCode, 1)


@pytest.mark.parametrize("body_site", BodySite)
def test_combined_factor_stays_between_one_third_and_three(body_site):
    answer_sets = [
        build_answers(*symptoms, body_site=body_site, hours=720)
        for symptoms in combinations(Symptom, 3)
    ]

    factors = [
        factor for answers in answer_sets for factor in compute_answer_factors(answers).values()
    ]

    assert (min(factors), max(factors)) == (1 / 3, 3)


def test_pain_and_burning_count_once():
    factors = compute_answer_factors(build_answers(Symptom.PAIN, Symptom.BURNING))

    assert factors == compute_answer_factors(build_answers(Symptom.PAIN))


@pytest.mark.parametrize(
    ("answers", "raised", "lowered"),
    [
        (build_answers(Symptom.ITCH), CulpritCode.MOSQUITO, CulpritCode.SPIDER),
        (build_answers(Symptom.PAIN), CulpritCode.BEE_WASP, CulpritCode.BEDBUG),
        (build_answers(Symptom.EXPANDING_RING), CulpritCode.TICK, CulpritCode.FLEA),
        (build_answers(Symptom.PUS), CulpritCode.ANT, CulpritCode.HIVES_WELT),
        (build_answers(body_site=BodySite.ANKLE_FOOT), CulpritCode.FLEA, CulpritCode.BEDBUG),
        (build_answers(hours=200), CulpritCode.BEDBUG, CulpritCode.HIVES_WELT),
    ],
)
def test_answer_favours_the_culprit_that_it_fits(answers, raised, lowered):
    factors = compute_answer_factors(answers)

    assert factors[raised] > 1 > factors[lowered]
