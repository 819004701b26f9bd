import { type CulpritCode, culpritCodeValues, type RankedCulprit } from '@/types/api';

const CLASSIC_LOOKALIKES: readonly CulpritCode[] = ['flea', 'mosquito', 'bedbug'];
const COLUMN_COUNT = 3;

/**
 * The columns for "compare": the classic table for one of its members, otherwise the culprit and
 * the result's highest-ranked other causes. A sole result is set beside the classic look-alikes.
 */
export function getComparisonCodes(
  culpritCode: CulpritCode,
  rankedCulprits: RankedCulprit[],
): readonly CulpritCode[] {
  if (CLASSIC_LOOKALIKES.includes(culpritCode)) return CLASSIC_LOOKALIKES;

  const otherCodes = rankedCulprits
    .map((culprit) => culprit.culpritCode)
    .filter((code) => code !== culpritCode);
  const comparedCodes = otherCodes.length > 0 ? otherCodes : CLASSIC_LOOKALIKES;
  return [culpritCode, ...comparedCodes].slice(0, COLUMN_COUNT);
}

/** Parses a comma-separated route parameter. Anything unusable gives the classic table. */
export function parseComparisonCodes(parameter: string): readonly CulpritCode[] {
  const codes = [...new Set(parameter.split(','))].filter(isCulpritCode).slice(0, COLUMN_COUNT);
  return codes.length >= 2 ? codes : CLASSIC_LOOKALIKES;
}

export function isCulpritCode(value: string): value is CulpritCode {
  return culpritCodeValues.some((code) => code === value);
}
