import pytest

from classifier.types import Analysis, CulpritCode, QualityReason, RankedCulprit, TriageLevel
from tests.training.support import build_photo
from training.evaluation.metrics import Outcome, estimate_rate, format_mean_difference
from training.evaluation.tables import format_summary_table

REJECTED = Analysis("test", QualityReason.DARK, (), TriageLevel.SELF_CARE, ())


def build_analysis(*codes, triage=TriageLevel.SELF_CARE):
    culprits = tuple(RankedCulprit(CulpritCode(code), 0.25) for code in codes)
    return Analysis("test", None, culprits, triage, ())


def test_rejected_photo_is_a_miss_and_is_not_green():
    outcome = Outcome(build_photo(), REJECTED)

    assert (outcome.is_in_top(3), outcome.is_green) == (False, False)


@pytest.mark.parametrize(("label", "expected"), [("bedbug", True), ("flea", False)])
def test_top_3_ends_at_the_third_culprit(label, expected):
    outcome = Outcome(build_photo(label), build_analysis("ant", "tick", "bedbug", "flea"))

    assert outcome.is_in_top(3) is expected


@pytest.mark.parametrize(
    ("hit_count", "total_count", "expected"),
    [(0, 10, (0, 0.2775)), (50, 100, (0.4038, 0.5962)), (10, 10, (0.7225, 1))],
)
def test_rate_has_the_wilson_interval(hit_count, total_count, expected):
    rate = estimate_rate([index < hit_count for index in range(total_count)])

    assert (rate.lower, rate.upper) == pytest.approx(expected, abs=1e-4)


def test_mean_difference_is_in_percentage_points():
    assert format_mean_difference([0.1, 0.3]) == "+20.0 points (+0 to +40)"


@pytest.mark.parametrize(
    ("measure", "expected_counts"),
    [("Named-culprit top-1", "2/3"), ("Referral-required", "1/2"), ("Low-risk", "1/2")],
)
def test_summary_counts_each_measure_on_its_own_subset(measure, expected_counts):
    amber = build_analysis("other", triage=TriageLevel.SEE_DOCTOR_SOON)
    outcomes = [
        Outcome(build_photo("flea"), build_analysis("flea")),
        Outcome(build_photo("ant"), REJECTED),
        Outcome(build_photo("tick", "erythema_migrans"), build_analysis("tick")),
        Outcome(build_photo("other", "melanoma"), amber),
    ]

    rows = format_summary_table(outcomes).splitlines()

    assert expected_counts in next(row for row in rows if measure in row)
