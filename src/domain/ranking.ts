import type { RankedCulprit } from '@/types/api';
import type { Culprit } from '@/types/scan';

const MAX_CULPRIT_COUNT = 5;
const MIN_LISTED_CONFIDENCE = 0.05;
export const MIN_CLEAR_PERCENT = 40;

export function rankCulprits(scanId: string, culprits: RankedCulprit[]): Culprit[] {
  return culprits
    .filter(({ confidence }) => confidence >= MIN_LISTED_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_CULPRIT_COUNT)
    .map((culprit, index) => ({
      ...culprit,
      id: `${scanId}:${culprit.culpritCode}`,
      scanId,
      rank: index + 1,
    }));
}

export function isUnclear(culprits: RankedCulprit[]): boolean {
  return !culprits.some(({ confidence }) => isClearConfidence(confidence));
}

/** The top culprit, unless the result is unclear. */
export function getLikelyCulprit(rankedCulprits: Culprit[]): Culprit | undefined {
  return isUnclear(rankedCulprits) ? undefined : rankedCulprits[0];
}

/** Rounds, except that a confidence below the "Unclear" threshold never displays as reaching it. */
export function getConfidencePercent(confidence: number): number {
  const percent = Math.round(confidence * 100);
  return isClearConfidence(confidence) ? percent : Math.min(percent, MIN_CLEAR_PERCENT - 1);
}

function isClearConfidence(confidence: number): boolean {
  return confidence >= MIN_CLEAR_PERCENT / 100;
}
