"""The evaluation's Markdown tables."""

from collections.abc import Sequence

from classifier.types import CulpritCode
from training.dataset import REFERRAL_FINDINGS
from training.evaluation.metrics import Outcome, format_mean_difference, format_rate


def format_summary_table(outcomes: list[Outcome]) -> str:
    skin = [outcome for outcome in outcomes if outcome.photo.is_skin]
    named = [outcome for outcome in outcomes if outcome.photo.is_named_culprit]
    rows = [
        ("Named-culprit top-1", _format_accuracy(outcomes, 1)),
        ("Named-culprit top-3", _format_accuracy(outcomes, 3)),
        ("Top confidence minus top-1, named culprits", _format_confidence_gap(named)),
        ("Top confidence minus top-1, all skin photos", _format_confidence_gap(skin)),
        ("Referral-required photos shown green", _format_false_green(outcomes)),
        ("Low-risk bites shown green", _format_low_risk_green(outcomes)),
    ]
    return _format_table(("Measure", "Result"), rows)


def format_class_table(outcomes: list[Outcome]) -> str:
    skin = [outcome for outcome in outcomes if outcome.photo.is_skin]
    rows = []
    for code in CulpritCode:
        subset = [outcome for outcome in skin if outcome.photo.culprit_code is code]
        recalls = [format_rate(outcome.is_in_top(rank) for outcome in subset) for rank in (1, 3)]
        rows.append((f"`{code}`", *recalls, format_rate(outcome.is_green for outcome in subset)))
    return _format_table(("Class", "Top-1 recall", "Top-3 recall", "Shown green"), rows)


def format_referral_table(outcomes: list[Outcome]) -> str:
    rows = []
    for finding in sorted(REFERRAL_FINDINGS):
        subset = [outcome for outcome in outcomes if outcome.photo.finding == finding]
        rows.append((f"`{finding}`", _format_false_green(subset)))
    return _format_table(("Finding", "Shown green"), rows)


def format_skin_tone_table(outcomes: list[Outcome]) -> str:
    skin = [outcome for outcome in outcomes if outcome.photo.is_skin]
    rows = []
    for tag in sorted({outcome.photo.skin_tone_tag for outcome in skin}):
        subset = [outcome for outcome in skin if outcome.photo.skin_tone_tag == tag]
        rows.append(
            (
                f"`{tag}`" if tag else "No tag",
                format_rate(outcome.is_in_top(1) for outcome in subset),
                _format_accuracy(subset, 1),
                _format_false_green(subset),
                _format_rejected(subset),
            )
        )
    header = ("Tag", "Top-1, all classes", "Named-culprit top-1", "Referral green", "Rejected")
    return _format_table(header, rows)


def format_rejection_table(outcomes_by_name: dict[str, list[Outcome]]) -> str:
    rows = [(name, _format_rejected(outcomes)) for name, outcomes in outcomes_by_name.items()]
    return _format_table(("Photos", "Rejected"), rows)


def format_variation_table(
    baseline: list[Outcome], outcomes_by_name: dict[str, list[Outcome]]
) -> str:
    was_correct = {outcome.photo: outcome.is_in_top(1) for outcome in baseline}
    rows = []
    for name, outcomes in outcomes_by_name.items():
        changes = [
            outcome.is_in_top(1) - was_correct[outcome.photo]
            for outcome in outcomes
            if outcome.photo.is_named_culprit
        ]
        green_rates = (_format_false_green(outcomes), _format_low_risk_green(outcomes))
        rows.append((name, format_mean_difference(changes), *green_rates))
    return _format_table(("Variation", "Top-1 change", "Referral green", "Low-risk green"), rows)


def _format_accuracy(outcomes: list[Outcome], rank_count: int) -> str:
    return format_rate(
        outcome.is_in_top(rank_count) for outcome in outcomes if outcome.photo.is_named_culprit
    )


def _format_confidence_gap(outcomes: list[Outcome]) -> str:
    accepted = [outcome for outcome in outcomes if not outcome.is_rejected]
    return format_mean_difference(
        [outcome.top_confidence - outcome.is_in_top(1) for outcome in accepted]
    )


def _format_false_green(outcomes: list[Outcome]) -> str:
    return format_rate(outcome.is_green for outcome in outcomes if outcome.photo.needs_referral)


def _format_low_risk_green(outcomes: list[Outcome]) -> str:
    return format_rate(outcome.is_green for outcome in outcomes if outcome.photo.is_low_risk)


def _format_rejected(outcomes: list[Outcome]) -> str:
    return format_rate(outcome.is_rejected for outcome in outcomes)


def _format_table(header: Sequence[str], rows: Sequence[Sequence[str]]) -> str:
    lines = [header, ["---"] * len(header), *rows]
    return "".join(f"| {' | '.join(cells)} |\n" for cells in lines)
