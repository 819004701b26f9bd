import pytest

from classifier.ranking import apply_answers, rank_culprits
from classifier.types import BodySite, CulpritCode, Symptom
from tests.classifier.support import build_answers, build_probabilities


def rank_codes(probabilities):
    return [culprit.culprit_code for culprit in rank_culprits(probabilities)]


def test_culprits_are_sorted_by_descending_confidence():
    assert rank_codes(build_probabilities(flea=0.2, tick=0.1, ant=0.6)) == ["ant", "flea", "tick"]


def test_at_most_five_culprits_are_listed():
    assert len(rank_codes(build_probabilities())) == 5


def test_culprit_under_five_percent_is_dropped():
    assert rank_codes(build_probabilities(ant=0.8, flea=0.05, tick=0.049)) == ["ant", "flea"]


def test_adjusted_probabilities_sum_to_one():
    adjusted = apply_answers(build_probabilities(flea=0.5), build_answers(Symptom.PAIN))

    assert sum(adjusted.values()) == pytest.approx(1)


def test_answers_reorder_a_close_ranking():
    probabilities = build_probabilities(bedbug=0.45, flea=0.4)

    adjusted = apply_answers(probabilities, build_answers(body_site=BodySite.ANKLE_FOOT))

    assert rank_codes(adjusted)[0] is CulpritCode.FLEA


def test_answers_do_not_overturn_a_clear_photo():
    probabilities = build_probabilities(mosquito=0.9, tick=0.09)

    adjusted = apply_answers(probabilities, build_answers(*Symptom, hours=720))

    assert rank_codes(adjusted)[0] is CulpritCode.MOSQUITO
