"""The ranked culprits of a result."""

from classifier.likelihoods import compute_answer_factors
from classifier.scores import CulpritProbabilities
from classifier.types import Answers, RankedCulprit

MAX_CULPRIT_COUNT = 5
MIN_LISTED_CONFIDENCE = 0.05


def apply_answers(probabilities: CulpritProbabilities, answers: Answers) -> CulpritProbabilities:
    factors = compute_answer_factors(answers)
    weights = {code: probability * factors[code] for code, probability in probabilities.items()}
    total_weight = sum(weights.values())
    return {code: weight / total_weight for code, weight in weights.items()}


def rank_culprits(probabilities: CulpritProbabilities) -> tuple[RankedCulprit, ...]:
    """The result is never empty: the largest of 11 probabilities is at least 0.09."""
    culprits = [
        RankedCulprit(code, confidence)
        for code, confidence in probabilities.items()
        if confidence >= MIN_LISTED_CONFIDENCE
    ]
    culprits.sort(key=lambda culprit: culprit.confidence, reverse=True)
    return tuple(culprits[:MAX_CULPRIT_COUNT])
