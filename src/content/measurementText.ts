import {
  MAX_REFERENCE_WIDTH_MM,
  type MeasurementError,
  MIN_REFERENCE_WIDTH_MM,
} from '@/domain/measurement';

export const SIZE_CHART_CAPTION =
  'Sizes are estimates from photos. A mark that shrinks can still need a doctor.';

export const MEASUREMENT_ERROR_MESSAGES: Record<MeasurementError, string> = {
  circle_not_fitted: 'Fit both circles first: one to the coin and one to the mark.',
  invalid_reference_width: `Choose the coin, or enter a width from ${MIN_REFERENCE_WIDTH_MM} to ${MAX_REFERENCE_WIDTH_MM} mm.`,
  reference_too_small: 'The coin is too small in this photo to measure from. Take a closer one.',
  implausible_mark_width: 'That size doesn’t look right. Check both circles and the coin.',
};
