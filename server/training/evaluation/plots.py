"""The confusion and reliability plots of docs/model.md."""

from collections import Counter
from pathlib import Path

import numpy as np
from matplotlib.figure import Figure
from matplotlib.ticker import PercentFormatter

from classifier.triage import MIN_CLEAR_CONFIDENCE
from classifier.types import CulpritCode
from training.evaluation.metrics import Outcome, estimate_rate

REJECTED_LABEL = "rejected"
RELIABILITY_BIN_COUNT = 5
PLOT_DPI = 110


def save_plots(outcomes: list[Outcome], plot_directory: Path) -> None:
    skin = [outcome for outcome in outcomes if outcome.photo.is_skin]
    plot_directory.mkdir(parents=True, exist_ok=True)
    _plot_confusion(skin).savefig(plot_directory / "confusion.png", dpi=PLOT_DPI)
    _plot_reliability(skin).savefig(plot_directory / "reliability.png", dpi=PLOT_DPI)


def _get_predicted_label(outcome: Outcome) -> str:
    return REJECTED_LABEL if outcome.is_rejected else outcome.analysis.culprits[0].culprit_code


def _plot_confusion(outcomes: list[Outcome]) -> Figure:
    columns = [*CulpritCode, REJECTED_LABEL]
    pair_counts = Counter(
        (outcome.photo.culprit_code, _get_predicted_label(outcome)) for outcome in outcomes
    )
    counts = np.array([[pair_counts[code, column] for column in columns] for code in CulpritCode])
    shares = counts / counts.sum(axis=1, keepdims=True)
    figure = Figure(figsize=(7, 6), layout="constrained")
    axes = figure.subplots()
    axes.imshow(shares, cmap="Blues", vmin=0, vmax=1)
    for row, column in np.argwhere(counts):
        color = "white" if shares[row, column] > 0.55 else "black"
        axes.text(column, row, str(counts[row, column]), ha="center", va="center", color=color)
    axes.set_xticks(range(len(columns)), columns, rotation=45, ha="right")
    axes.set_yticks(range(len(CulpritCode)), list(CulpritCode))
    axes.set(xlabel="Ranked first", ylabel="Label", title="Photo counts, shaded by share of row")
    return figure


def _plot_reliability(outcomes: list[Outcome]) -> Figure:
    accepted = [outcome for outcome in outcomes if not outcome.is_rejected]
    named = [outcome for outcome in accepted if outcome.photo.is_named_culprit]
    figure = Figure(figsize=(6, 5), layout="constrained")
    axes = figure.subplots()
    axes.plot((0, 1), (0, 1), color="gray", linewidth=1, label="Perfect calibration")
    axes.axvline(MIN_CLEAR_CONFIDENCE, color="gray", linestyle=":", label="Unclear below this")
    for label, subset in (("Named culprits", named), ("All skin photos", accepted)):
        confidences = np.array([outcome.top_confidence for outcome in subset])
        bins = np.array_split(confidences.argsort(), RELIABILITY_BIN_COUNT)
        means = [confidences[indices].mean() for indices in bins]
        rates = [
            estimate_rate([subset[index].is_in_top(1) for index in indices]) for indices in bins
        ]
        axes.plot(means, [rate.value for rate in rates], marker="o", label=label)
        axes.fill_between(
            means, [rate.lower for rate in rates], [rate.upper for rate in rates], alpha=0.15
        )
    axes.set(xlim=(0, 1), ylim=(0, 1), xlabel="Mean top confidence", ylabel="Top-1 accuracy")
    axes.set_title("Bins of equal size, with 95% intervals")
    for axis in (axes.xaxis, axes.yaxis):
        axis.set_major_formatter(PercentFormatter(xmax=1))
    axes.legend(loc="lower right")
    return figure
