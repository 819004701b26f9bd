"""Enums and value objects that the classifier, the API and the training code share."""

from dataclasses import dataclass
from enum import StrEnum, auto


class BodySite(StrEnum):
    HEAD = auto()
    FACE = auto()
    NECK = auto()
    CHEST = auto()
    ABDOMEN = auto()
    BACK = auto()
    ARM = auto()
    HAND = auto()
    GROIN = auto()
    LEG = auto()
    ANKLE_FOOT = auto()
    OTHER = auto()


class Symptom(StrEnum):
    ITCH = auto()
    PAIN = auto()
    BURNING = auto()
    SPREADING_REDNESS = auto()
    EXPANDING_RING = auto()
    BLISTER = auto()
    FEVER = auto()
    SWELLING_OF_FACE_LIPS_TONGUE = auto()
    DIFFICULTY_BREATHING = auto()
    DIZZINESS = auto()
    PUS = auto()
    RED_STREAKS = auto()


class CulpritCode(StrEnum):
    MOSQUITO = auto()
    FLEA = auto()
    BEDBUG = auto()
    TICK = auto()
    SPIDER = auto()
    BEE_WASP = auto()
    ANT = auto()
    CHIGGER = auto()
    CONTACT_RASH = auto()
    HIVES_WELT = auto()
    OTHER = auto()


class TriageLevel(StrEnum):
    SELF_CARE = auto()
    SEE_DOCTOR_SOON = auto()
    EMERGENCY = auto()


class TriageReason(StrEnum):
    """Why the level is above `self_care`. A symptom's reason has the symptom's value."""

    SWELLING_OF_FACE_LIPS_TONGUE = auto()
    DIFFICULTY_BREATHING = auto()
    DIZZINESS = auto()
    FEVER = auto()
    SPREADING_REDNESS = auto()
    RED_STREAKS = auto()
    PUS = auto()
    EXPANDING_RING = auto()
    LOW_CONFIDENCE = auto()
    PHOTO_NEEDS_REVIEW = auto()
    OTHER_RANKED_FIRST = auto()


class QualityReason(StrEnum):
    BLURRY = auto()
    DARK = auto()
    OVEREXPOSED = auto()
    TOO_SMALL = auto()
    NO_SKIN = auto()


@dataclass(frozen=True)
class Answers:
    body_site: BodySite
    hours_since_noticed: int
    symptoms: frozenset[Symptom]


@dataclass(frozen=True)
class RankedCulprit:
    culprit_code: CulpritCode
    confidence: float


@dataclass(frozen=True)
class Analysis:
    """`quality_reason` is None for a usable photo. A rejected photo has no `culprits`."""

    model_version: str
    quality_reason: QualityReason | None
    culprits: tuple[RankedCulprit, ...]
    triage: TriageLevel
    triage_reasons: tuple[TriageReason, ...]
