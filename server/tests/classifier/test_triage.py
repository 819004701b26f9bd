"""The analyzer's triage, with the network's output replaced by chosen logits."""

import numpy as np
import pytest

from classifier.analyzer import load_analyzer
from classifier.runtime import ImageModel
from classifier.triage import find_ranking_reasons
from classifier.types import CulpritCode, RankedCulprit, Symptom, TriageLevel, TriageReason
from tests.classifier.support import build_answers, load_fixture

SYMPTOM_LEVELS = [
    (Symptom.SWELLING_OF_FACE_LIPS_TONGUE, TriageLevel.EMERGENCY),
    (Symptom.DIFFICULTY_BREATHING, TriageLevel.EMERGENCY),
    (Symptom.DIZZINESS, TriageLevel.EMERGENCY),
    (Symptom.FEVER, TriageLevel.SEE_DOCTOR_SOON),
    (Symptom.SPREADING_REDNESS, TriageLevel.SEE_DOCTOR_SOON),
    (Symptom.RED_STREAKS, TriageLevel.SEE_DOCTOR_SOON),
    (Symptom.PUS, TriageLevel.SEE_DOCTOR_SOON),
    (Symptom.EXPANDING_RING, TriageLevel.SEE_DOCTOR_SOON),
]


@pytest.fixture
def analyze_logits(monkeypatch):
    def run_analysis(answers, **logits):
        names = [*CulpritCode, "referral", "no_skin"]
        output = np.array([logits.get(name, -20) for name in names], dtype=np.float32)
        monkeypatch.setattr(ImageModel, "run_photo", lambda _model, _image: output)
        return load_analyzer().analyze_image(load_fixture(), answers)

    return run_analysis


@pytest.mark.parametrize("symptom", [Symptom.ITCH, Symptom.PAIN, Symptom.BURNING, Symptom.BLISTER])
def test_clear_bite_with_a_mild_symptom_is_self_care(analyze_logits, symptom):
    analysis = analyze_logits(build_answers(symptom), mosquito=0)

    assert (analysis.triage, analysis.triage_reasons) == (TriageLevel.SELF_CARE, ())


@pytest.mark.parametrize(("symptom", "expected"), SYMPTOM_LEVELS)
def test_red_flag_symptom_raises_a_clear_bite(analyze_logits, symptom, expected):
    analysis = analyze_logits(build_answers(symptom), mosquito=0)

    assert (analysis.triage, analysis.triage_reasons) == (expected, (TriageReason(symptom),))


@pytest.mark.parametrize(("symptom", "expected"), SYMPTOM_LEVELS)
def test_red_flag_symptom_raises_a_rejected_photo(symptom, expected):
    analysis = load_analyzer().analyze_image(load_fixture("dark.jpg"), build_answers(symptom))

    assert analysis.triage is expected


def test_emergency_symptom_raises_a_photo_without_skin(analyze_logits):
    analysis = analyze_logits(build_answers(Symptom.DIZZINESS), no_skin=20)

    assert (analysis.culprits, analysis.triage) == ((), TriageLevel.EMERGENCY)


def test_emergency_outranks_every_other_reason(analyze_logits):
    analysis = analyze_logits(build_answers(Symptom.FEVER, Symptom.DIZZINESS), other=0, referral=20)

    assert (analysis.triage, analysis.triage_reasons[0]) == ("emergency", "dizziness")


@pytest.mark.parametrize(
    ("logits", "reason"),
    [
        ({"mosquito": 0, "flea": 0, "bedbug": 0}, TriageReason.LOW_CONFIDENCE),
        ({"tick": 0, "referral": 20}, TriageReason.PHOTO_NEEDS_REVIEW),
        ({"other": 0}, TriageReason.OTHER_RANKED_FIRST),
    ],
)
def test_photo_alone_raises_triage(analyze_logits, logits, reason):
    analysis = analyze_logits(build_answers(), **logits)

    assert (analysis.triage, analysis.triage_reasons) == (TriageLevel.SEE_DOCTOR_SOON, (reason,))


def test_answers_that_raise_confidence_do_not_lower_triage(analyze_logits):
    analysis = analyze_logits(build_answers(Symptom.PAIN), mosquito=0, flea=0, bee_wasp=0)

    assert analysis.culprits[0].confidence > 0.4
    assert analysis.triage is TriageLevel.SEE_DOCTOR_SOON


def test_answers_that_lower_confidence_raise_triage(analyze_logits):
    logits = {"spider": 0.9, "mosquito": 0, "flea": 0}

    neutral = analyze_logits(build_answers(), **logits)
    contradicted = analyze_logits(build_answers(Symptom.ITCH), **logits)

    assert (neutral.triage, contradicted.triage) == ("self_care", "see_doctor_soon")


@pytest.mark.parametrize(
    ("confidence", "expected"), [(0.399, {TriageReason.LOW_CONFIDENCE}), (0.4, set())]
)
def test_confidence_is_low_under_forty_percent(confidence, expected):
    assert find_ranking_reasons(RankedCulprit(CulpritCode.FLEA, confidence)) == expected
