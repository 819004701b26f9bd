"""The API's enums, and every enum as the choices that models, serializers and the schema take."""

from enum import StrEnum, auto

from classifier.types import (
    BodySite,
    CulpritCode,
    QualityReason,
    Symptom,
    TriageLevel,
    TriageReason,
)


class Quality(StrEnum):
    GOOD = auto()
    POOR = auto()


class ScanStage(StrEnum):
    RECEIVED = auto()
    ANALYZING = auto()
    DONE = auto()


class ErrorCode(StrEnum):
    INVALID_FIELD = auto()
    UNKNOWN_FIELD = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    SCAN_ID_CONFLICT = auto()
    SCAN_DELETED = auto()
    RATE_LIMITED = auto()
    UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


def build_choices(enum_class: type[StrEnum]) -> list[tuple[str, str]]:
    return [(member.value, member.value) for member in enum_class]


BODY_SITES = build_choices(BodySite)
CULPRIT_CODES = build_choices(CulpritCode)
ERROR_CODES = build_choices(ErrorCode)
QUALITIES = build_choices(Quality)
QUALITY_REASONS = build_choices(QualityReason)
SCAN_STAGES = build_choices(ScanStage)
SYMPTOMS = build_choices(Symptom)
TRIAGE_LEVELS = build_choices(TriageLevel)
TRIAGE_REASONS = build_choices(TriageReason)
