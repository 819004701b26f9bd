"""The server's triage rules. Each rule adds a reason, so none can lower the level."""

from collections.abc import Set

from classifier.ranking import rank_culprits
from classifier.scores import PhotoScores
from classifier.types import CulpritCode, RankedCulprit, Symptom, TriageLevel, TriageReason

MIN_CLEAR_CONFIDENCE = 0.40

EMERGENCY_REASONS = frozenset(
    {
        TriageReason.SWELLING_OF_FACE_LIPS_TONGUE,
        TriageReason.DIFFICULTY_BREATHING,
        TriageReason.DIZZINESS,
    }
)


def find_symptom_reasons(symptoms: Set[Symptom]) -> set[TriageReason]:
    """A symptom raises triage when a `TriageReason` has its value."""
    return {reason for reason in TriageReason if reason.value in symptoms}


def find_ranking_reasons(top_culprit: RankedCulprit) -> set[TriageReason]:
    reasons = set()
    if top_culprit.confidence < MIN_CLEAR_CONFIDENCE:
        reasons.add(TriageReason.LOW_CONFIDENCE)
    if top_culprit.culprit_code is CulpritCode.OTHER:
        reasons.add(TriageReason.OTHER_RANKED_FIRST)
    return reasons


def find_photo_reasons(scores: PhotoScores) -> set[TriageReason]:
    reasons = find_ranking_reasons(rank_culprits(scores.culprit_probabilities)[0])
    if scores.needs_review:
        reasons.add(TriageReason.PHOTO_NEEDS_REVIEW)
    return reasons


def get_triage_level(reasons: Set[TriageReason]) -> TriageLevel:
    if reasons & EMERGENCY_REASONS:
        return TriageLevel.EMERGENCY
    return TriageLevel.SEE_DOCTOR_SOON if reasons else TriageLevel.SELF_CARE
