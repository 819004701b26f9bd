import { differenceInHours } from 'date-fns/differenceInHours';
import { min as getEarliestDate } from 'date-fns/min';

import type { Scan } from '@/types/scan';
import type { ReasonCode } from '@/types/triage';

import { getNoticedAt } from './hours';
import { replaceRuleReasons } from './scanTransitions';

/** Ordinary bites swell for up to two days, so earlier growth is not a warning. */
const MIN_GROWTH_AGE_HOURS = 48;
const MIN_GROWTH_PERCENT = 20;
const MIN_GROWTH_MM = 5;
const LARGE_TICK_MARK_MM = 50;

const MEASUREMENT_REASONS: readonly ReasonCode[] = ['mark_growing', 'large_tick_mark'];

/** Recomputes both measurement reasons for every scan of a chain, oldest first. */
export function applyMeasurementRules(chain: Scan[], isTickBite: boolean): Scan[] {
  return chain.map((scan, index) => {
    const widthMm = scan.measurement?.markWidthMm ?? 0;
    const reasons: ReasonCode[] = [];
    if (hasGrown(scan, chain.slice(0, index))) reasons.push('mark_growing');
    if (isTickBite && widthMm >= LARGE_TICK_MARK_MM) reasons.push('large_tick_mark');
    return replaceRuleReasons(scan, MEASUREMENT_REASONS, reasons);
  });
}

function hasGrown(scan: Scan, earlierScans: Scan[]): boolean {
  const earlierWidthsMm = earlierScans.flatMap(({ measurement }) => measurement?.markWidthMm ?? []);
  if (!scan.measurement || earlierWidthsMm.length === 0) return false;

  const smallestWidthMm = Math.min(...earlierWidthsMm);
  const growthMm = scan.measurement.markWidthMm - smallestWidthMm;
  return (
    getMarkAgeHours(scan, earlierScans) >= MIN_GROWTH_AGE_HOURS &&
    growthMm >= MIN_GROWTH_MM &&
    growthMm * 100 >= smallestWidthMm * MIN_GROWTH_PERCENT
  );
}

/** Rounded, because the photo precedes the answers by a few minutes. */
function getMarkAgeHours(scan: Scan, earlierScans: Scan[]): number {
  const noticedAt = getEarliestDate([...earlierScans, scan].map(getNoticedAt));
  return differenceInHours(scan.createdAt, noticedAt, { roundingMethod: 'round' });
}
