"""How the answers change each culprit's probability.

No study gives these frequencies across culprits. They are model-labelled estimates from clinical
descriptions, so `MAX_FACTOR` keeps the photo decisive.
"""

from statistics import fmean

from classifier.types import Answers, BodySite, CulpritCode, Symptom

MAX_FACTOR = 3.0
USUAL_SITE_WEIGHT = 1.6
OVERDUE_WEIGHT = 0.5

# Pain and burning overlap, so they share a column and count once. Other symptoms affect triage
# only.
SYMPTOM_COLUMNS = (
    {Symptom.ITCH},
    {Symptom.PAIN, Symptom.BURNING},
    {Symptom.BLISTER},
    {Symptom.PUS},
    {Symptom.SPREADING_REDNESS},
    {Symptom.EXPANDING_RING},
    {Symptom.FEVER},
)

# The probability that a symptom is reported, given the culprit.
# fmt: off
SYMPTOM_PROBABILITIES = {
    #                          itch  pain  blist pus   spread ring fever
    CulpritCode.MOSQUITO:     (0.90, 0.10, 0.05, 0.02, 0.10, 0.02, 0.02),
    CulpritCode.FLEA:         (0.90, 0.10, 0.10, 0.05, 0.05, 0.02, 0.02),
    CulpritCode.BEDBUG:       (0.90, 0.10, 0.05, 0.02, 0.05, 0.02, 0.02),
    CulpritCode.TICK:         (0.40, 0.15, 0.02, 0.02, 0.25, 0.20, 0.10),
    CulpritCode.SPIDER:       (0.30, 0.90, 0.10, 0.02, 0.25, 0.05, 0.05),
    CulpritCode.BEE_WASP:     (0.50, 0.90, 0.05, 0.02, 0.25, 0.02, 0.02),
    CulpritCode.ANT:          (0.70, 0.70, 0.40, 0.40, 0.15, 0.02, 0.02),
    CulpritCode.CHIGGER:      (0.95, 0.05, 0.10, 0.05, 0.05, 0.02, 0.02),
    CulpritCode.CONTACT_RASH: (0.87, 0.28, 0.20, 0.02, 0.37, 0.02, 0.02),
    CulpritCode.HIVES_WELT:   (0.85, 0.24, 0.02, 0.02, 0.31, 0.05, 0.02),
    CulpritCode.OTHER:        (0.50, 0.40, 0.20, 0.20, 0.30, 0.10, 0.15),
}
# fmt: on

UPPER_LIMB = {BodySite.ARM, BodySite.HAND}
LOWER_LIMB = {BodySite.LEG, BodySite.ANKLE_FOOT}
TRUNK = {BodySite.CHEST, BodySite.ABDOMEN, BodySite.BACK}

USUAL_SITES = {
    CulpritCode.MOSQUITO: UPPER_LIMB | LOWER_LIMB | {BodySite.FACE, BodySite.NECK},
    CulpritCode.FLEA: LOWER_LIMB,
    CulpritCode.BEDBUG: UPPER_LIMB | {BodySite.FACE, BodySite.NECK},
    CulpritCode.TICK: TRUNK | {BodySite.LEG, BodySite.GROIN, BodySite.HEAD},
    CulpritCode.SPIDER: UPPER_LIMB | LOWER_LIMB | TRUNK,
    CulpritCode.BEE_WASP: UPPER_LIMB | {BodySite.ANKLE_FOOT, BodySite.HEAD, BodySite.FACE},
    CulpritCode.ANT: LOWER_LIMB | {BodySite.HAND},
    CulpritCode.CHIGGER: {BodySite.ANKLE_FOOT, BodySite.ABDOMEN, BodySite.GROIN},
    CulpritCode.CONTACT_RASH: UPPER_LIMB | {BodySite.LEG, BodySite.FACE},
    CulpritCode.HIVES_WELT: TRUNK | {BodySite.ARM, BodySite.LEG},
    CulpritCode.OTHER: set(BodySite),
}

# There is no minimum: a delayed reaction delays noticing too, so 0 hours fits every culprit.
USUAL_MAX_HOURS = {
    CulpritCode.MOSQUITO: 72,
    CulpritCode.FLEA: 240,
    CulpritCode.BEDBUG: 336,
    CulpritCode.TICK: 720,
    CulpritCode.SPIDER: 72,
    CulpritCode.BEE_WASP: 72,
    CulpritCode.ANT: 240,
    CulpritCode.CHIGGER: 336,
    CulpritCode.CONTACT_RASH: 504,
    CulpritCode.HIVES_WELT: 48,
    CulpritCode.OTHER: 720,
}


def compute_answer_factors(answers: Answers) -> dict[CulpritCode, float]:
    """Return each culprit's multiplier, from 1 / `MAX_FACTOR` to `MAX_FACTOR`.

    Each likelihood is divided by its mean over the culprits, so that 1 means no evidence.
    """
    factors = dict.fromkeys(CulpritCode, 1.0)
    for likelihoods in _list_likelihoods(answers):
        mean_likelihood = fmean(likelihoods.values())
        for code, likelihood in likelihoods.items():
            factors[code] *= likelihood / mean_likelihood
    return {code: min(max(factor, 1 / MAX_FACTOR), MAX_FACTOR) for code, factor in factors.items()}


def _list_likelihoods(answers: Answers) -> list[dict[CulpritCode, float]]:
    likelihoods = [
        {code: row[column_index] for code, row in SYMPTOM_PROBABILITIES.items()}
        for column_index, symptoms in enumerate(SYMPTOM_COLUMNS)
        if symptoms & answers.symptoms
    ]
    likelihoods.append(
        {
            code: OVERDUE_WEIGHT if answers.hours_since_noticed > max_hours else 1.0
            for code, max_hours in USUAL_MAX_HOURS.items()
        }
    )
    if answers.body_site != BodySite.OTHER:
        likelihoods.append(
            {
                code: USUAL_SITE_WEIGHT if answers.body_site in sites else 1.0
                for code, sites in USUAL_SITES.items()
            }
        )
    return likelihoods
