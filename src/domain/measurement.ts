import type { Circle } from '@/types/geometry';
import type { Measurement } from '@/types/scan';

import { parseDecimal } from './decimal';

const MIN_REFERENCE_DIAMETER_PX = 20;
export const MIN_REFERENCE_WIDTH_MM = 5;
export const MAX_REFERENCE_WIDTH_MM = 300;
const MIN_MARK_WIDTH_MM = 1;
const MAX_MARK_WIDTH_MM = 700;

export const MILLIMETERS_PER_UNIT = { mm: 1, cm: 10, in: 25.4 } as const;
export type LengthUnit = keyof typeof MILLIMETERS_PER_UNIT;

export type MeasurementError =
  | 'circle_not_fitted'
  | 'invalid_reference_width'
  | 'reference_too_small'
  | 'implausible_mark_width';

export type MeasurementOutcome =
  { measurement: Measurement; error?: never } | { measurement?: never; error: MeasurementError };

interface MeasurementInput {
  /** A circle is absent until the user has adjusted it, because its initial size is arbitrary. */
  referenceCircle?: Circle;
  markCircle?: Circle;
  referenceWidthMm: number | null;
}

export function parseWidthMm(text: string, unit: LengthUnit): number | null {
  const width = parseDecimal(text);
  return width === null ? null : width * MILLIMETERS_PER_UNIT[unit];
}

/** The width is rounded to whole millimeters, so the triage rules act on the displayed value. */
export function measureMark(input: MeasurementInput): MeasurementOutcome {
  const { referenceCircle, markCircle, referenceWidthMm } = input;
  if (!referenceCircle || !markCircle) return { error: 'circle_not_fitted' };
  if (
    referenceWidthMm === null ||
    referenceWidthMm < MIN_REFERENCE_WIDTH_MM ||
    referenceWidthMm > MAX_REFERENCE_WIDTH_MM
  ) {
    return { error: 'invalid_reference_width' };
  }
  if (referenceCircle.diameter < MIN_REFERENCE_DIAMETER_PX) return { error: 'reference_too_small' };

  const markWidthMm = Math.round(
    (markCircle.diameter / referenceCircle.diameter) * referenceWidthMm,
  );
  if (markWidthMm < MIN_MARK_WIDTH_MM || markWidthMm > MAX_MARK_WIDTH_MM) {
    return { error: 'implausible_mark_width' };
  }
  return { measurement: { referenceCircle, markCircle, referenceWidthMm, markWidthMm } };
}
