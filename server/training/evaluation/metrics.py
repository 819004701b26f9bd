"""What counts as correct or green for one photo, and 95% intervals over many."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from math import sqrt
from statistics import fmean, stdev

from classifier.types import Analysis, TriageLevel
from training.dataset import Photo

Z_95 = 1.96


@dataclass(frozen=True)
class Outcome:
    """A rejected photo is a miss and is not green."""

    photo: Photo
    analysis: Analysis

    @property
    def is_rejected(self) -> bool:
        return self.analysis.quality_reason is not None

    @property
    def is_green(self) -> bool:
        return not self.is_rejected and self.analysis.triage is TriageLevel.SELF_CARE

    @property
    def top_confidence(self) -> float:
        return self.analysis.culprits[0].confidence

    def is_in_top(self, rank_count: int) -> bool:
        top_culprits = self.analysis.culprits[:rank_count]
        return any(culprit.culprit_code is self.photo.culprit_code for culprit in top_culprits)


@dataclass(frozen=True)
class Estimate:
    """A fraction with the bounds of its 95% interval."""

    value: float
    lower: float
    upper: float


def estimate_rate(flags: Sequence[bool]) -> Estimate:
    """Use the Wilson interval, which stays valid for small samples and rates near 0 or 1."""
    rate = fmean(flags)
    weight = Z_95**2 / len(flags)
    center = (rate + weight / 2) / (1 + weight)
    margin = sqrt(weight * rate * (1 - rate) + weight**2 / 4) / (1 + weight)
    return Estimate(rate, max(center - margin, 0), min(center + margin, 1))


def format_rate(flags: Iterable[bool]) -> str:
    flag_list = list(flags)
    if not flag_list:
        return "no photos"
    rate = estimate_rate(flag_list)
    interval = f"{100 * rate.lower:.0f} to {100 * rate.upper:.0f}"
    return f"{rate.value:.1%} ({interval}), {sum(flag_list)}/{len(flag_list)}"


def format_mean_difference(paired_differences: Sequence[float]) -> str:
    """Format the mean in percentage points, with a normal interval."""
    mean = 100 * fmean(paired_differences)
    margin = 100 * Z_95 * stdev(paired_differences) / sqrt(len(paired_differences))
    return f"{mean:+.1f} points ({mean - margin:+.0f} to {mean + margin:+.0f})"
