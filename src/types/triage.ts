import { type TriageLevel, triageReasonValues } from './api';

export const WARNING_SIGNS = [
  'throat_tightness',
  'fainting_or_confusion',
  'systemic_reaction',
  'muscle_cramps_or_weakness',
  'mouth_or_multiple_stings',
  'fever_with_rash',
  'severe_pain_or_necrosis',
  'suspected_venomous_animal',
  'near_eye',
  'previous_severe_reaction',
  'high_risk_person',
  'crusting',
  'mammal_bite',
] as const;
export type WarningSign = (typeof WARNING_SIGNS)[number];

/** The server's reasons, plus those that only the app can determine. */
export const REASON_CODES = [
  ...triageReasonValues,
  ...WARNING_SIGNS,
  'painful_blister',
  'persistent_pain',
  'persistent_mark',
  'service_emergency',
  'tick_ring_reported',
  'tick_fever_reported',
  'mark_growing',
  'large_tick_mark',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

export interface Triage {
  level: TriageLevel;
  /** Sorted by urgency, descending. Empty exactly when `level` is `self_care`. */
  reasons: ReasonCode[];
}

/** `TriageLevel`, with `see_doctor_soon` split by whether care is needed on the same day. */
export type Urgency = TriageLevel | 'see_doctor_today';
