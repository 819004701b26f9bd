import type { ScanResult, TriageLevel } from '@/types/api';
import type { ScanAnswers } from '@/types/scan';
import type { ReasonCode, Triage, Urgency } from '@/types/triage';

import { isUnclear } from './ranking';

const PERSISTENT_PAIN_HOURS = 48;
const PERSISTENT_MARK_HOURS = 336;

const URGENCY_RANKS: Record<Urgency, number> = {
  self_care: 0,
  see_doctor_soon: 1,
  see_doctor_today: 2,
  emergency: 3,
};

const REASON_URGENCIES: Record<ReasonCode, Exclude<Urgency, 'self_care'>> = {
  swelling_of_face_lips_tongue: 'emergency',
  difficulty_breathing: 'emergency',
  dizziness: 'emergency',
  throat_tightness: 'emergency',
  fainting_or_confusion: 'emergency',
  systemic_reaction: 'emergency',
  muscle_cramps_or_weakness: 'emergency',
  mouth_or_multiple_stings: 'emergency',
  fever_with_rash: 'emergency',
  severe_pain_or_necrosis: 'emergency',
  suspected_venomous_animal: 'emergency',
  service_emergency: 'emergency',

  fever: 'see_doctor_today',
  pus: 'see_doctor_today',
  red_streaks: 'see_doctor_today',
  spreading_redness: 'see_doctor_today',
  painful_blister: 'see_doctor_today',
  near_eye: 'see_doctor_today',
  previous_severe_reaction: 'see_doctor_today',
  high_risk_person: 'see_doctor_today',
  mammal_bite: 'see_doctor_today',
  tick_fever_reported: 'see_doctor_today',

  expanding_ring: 'see_doctor_soon',
  crusting: 'see_doctor_soon',
  persistent_pain: 'see_doctor_soon',
  persistent_mark: 'see_doctor_soon',
  low_confidence: 'see_doctor_soon',
  photo_needs_review: 'see_doctor_soon',
  other_ranked_first: 'see_doctor_soon',
  tick_ring_reported: 'see_doctor_soon',
  mark_growing: 'see_doctor_soon',
  large_tick_mark: 'see_doctor_soon',
};

const ALLERGIC_REASONS: readonly ReasonCode[] = [
  'swelling_of_face_lips_tongue',
  'difficulty_breathing',
  'dizziness',
  'throat_tightness',
  'fainting_or_confusion',
  'systemic_reaction',
  'mouth_or_multiple_stings',
];

interface LocalTriageInput extends Pick<ScanAnswers, 'symptoms' | 'warningSigns'> {
  /** Null while the question is unanswered. */
  hoursSinceNoticed: number | null;
}

export function getLocalTriage({
  symptoms,
  warningSigns,
  hoursSinceNoticed,
}: LocalTriageInput): Triage {
  const hours = hoursSinceNoticed ?? 0;
  const isPainful = symptoms.includes('pain') || symptoms.includes('burning');
  const answerCodes: string[] = [...symptoms, ...warningSigns];
  const reasons = answerCodes.filter(isReasonCode);

  if (isPainful && symptoms.includes('blister')) reasons.push('painful_blister');
  if (isPainful && hours >= PERSISTENT_PAIN_HOURS) reasons.push('persistent_pain');
  if (hours >= PERSISTENT_MARK_HOURS) reasons.push('persistent_mark');
  return createTriage(reasons);
}

/** The maximum of the local rules, the service's level and the confidence rule. */
export function getFinalTriage(localReasons: ReasonCode[], result: ScanResult): Triage {
  const reasons = [...localReasons, ...result.triageReasons];
  if (result.quality === 'good' && isUnclear(result.culprits)) reasons.push('low_confidence');

  const isServiceLevelUnexplained =
    URGENCY_RANKS[result.triage] > URGENCY_RANKS[getUrgency(reasons)];
  if (isServiceLevelUnexplained) {
    reasons.push(result.triage === 'emergency' ? 'service_emergency' : 'photo_needs_review');
  }
  return createTriage(reasons);
}

/** The level is derived from the reasons alone, so adding a reason can never lower it. */
export function createTriage(reasons: ReasonCode[]): Triage {
  return { level: getTriageLevel(getUrgency(reasons)), reasons: sortReasons(reasons) };
}

export function getUrgency(reasons: ReasonCode[]): Urgency {
  const [mostUrgentReason] = sortReasons(reasons);
  return mostUrgentReason ? REASON_URGENCIES[mostUrgentReason] : 'self_care';
}

export function getEmergencyReasons(reasons: ReasonCode[]): ReasonCode[] {
  return reasons.filter((reason) => REASON_URGENCIES[reason] === 'emergency');
}

export function hasAllergicSign(reasons: ReasonCode[]): boolean {
  return reasons.some((reason) => ALLERGIC_REASONS.includes(reason));
}

function getTriageLevel(urgency: Urgency): TriageLevel {
  return urgency === 'see_doctor_today' ? 'see_doctor_soon' : urgency;
}

function sortReasons(reasons: ReasonCode[]): ReasonCode[] {
  const getRank = (reason: ReasonCode): number => URGENCY_RANKS[REASON_URGENCIES[reason]];
  return [...new Set(reasons)].sort((first, second) => getRank(second) - getRank(first));
}

function isReasonCode(code: string): code is ReasonCode {
  return code in REASON_URGENCIES;
}
