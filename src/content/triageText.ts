import type { ChainStatus, EntryStatus } from '@/domain/scanChain';
import type { ReasonCode } from '@/types/triage';

import { parseEmphasis } from './text';

export const DOCTOR_REMINDER = 'Educational only – see a doctor to confirm';
export const UNCLEAR_MESSAGE = 'Unclear – a clinician should look at this';

export const STATUS_TEXT: Record<EntryStatus, { title: string; shortTitle: string }> = {
  emergency: { title: 'Get emergency help now', shortTitle: 'Emergency' },
  see_doctor_today: { title: 'See a doctor today', shortTitle: 'See a doctor' },
  see_doctor_soon: { title: 'See a doctor soon', shortTitle: 'See a doctor' },
  self_care: { title: 'No warning signs reported', shortTitle: 'Self-care' },
  reviewed: { title: 'Marked as seen by a clinician', shortTitle: 'Seen' },
  no_new_warning: { title: 'No new warning; the earlier one stands', shortTitle: 'No new warning' },
  unanalyzed: { title: 'Not analyzed yet', shortTitle: 'Pending' },
};

/** The emphasized part of each sentence is also shown alone, as the reason's short form. */
export const REASON_TEXT: Record<ReasonCode, string> = {
  swelling_of_face_lips_tongue:
    '**A swollen face, lips or tongue** can mean a serious allergic reaction.',
  difficulty_breathing: '**Difficulty breathing** can mean a serious allergic reaction.',
  dizziness: '**Dizziness** can mean a serious allergic reaction.',
  throat_tightness: '**A tight throat** can mean that the airway is swelling.',
  fainting_or_confusion: '**Fainting or confusion** can mean a dangerous reaction.',
  systemic_reaction: '**Vomiting, cramps or hives far from a sting** can mean a serious allergy.',
  muscle_cramps_or_weakness: '**Muscle cramps or weakness** can be caused by venom.',
  mouth_or_multiple_stings: '**A sting in the mouth, or many stings**, can turn dangerous fast.',
  fever_with_rash:
    '**Fever with a rash or stiff neck, or spots that don’t fade**, can mean a dangerous infection.',
  severe_pain_or_necrosis: '**Severe pain or darkening skin** can mean a deep infection.',
  suspected_venomous_animal:
    '**A possible snake, scorpion or funnel-web** needs help even if the person feels well.',
  service_emergency: '**Signs of an emergency** were found in this scan.',

  fever: '**Fever** after a bite needs a same-day check, whatever the scan shows.',
  pus: '**Pus** can mean that the mark is infected.',
  red_streaks: '**Red streaks** can mean that an infection is spreading.',
  spreading_redness: '**Spreading redness** can mean that the skin is infected.',
  painful_blister: '**A blister that hurts or burns** may need early treatment.',
  near_eye: '**A bite or sting near an eye** can harm it.',
  previous_severe_reaction: '**A serious reaction in the past** makes another more likely.',
  high_risk_person: '**Babies, and people with weak immunity or diabetes**, can get worse fast.',
  mammal_bite: '**A bite from a bat or another animal** needs care however small it is.',
  tick_fever_reported: '**A fever after a tick bite** needs a same-day check.',

  expanding_ring: '**An expanding ring** needs a doctor’s look, even if it doesn’t hurt.',
  crusting: '**Golden crusts or peeling** can mean a skin infection.',
  persistent_pain: '**Pain or burning after two days** is unusual for a simple bite.',
  persistent_mark: '**A mark that lasts two weeks** may not be a bite.',
  low_confidence: '**No cause stands out** clearly in the photo.',
  photo_needs_review: '**This mark needs a clinician’s look**. A photo can’t settle what it is.',
  other_ranked_first: '**No common bite or sting matches** this photo.',
  tick_ring_reported: '**A ring or growing patch after a tick bite** needs a doctor’s look.',
  mark_growing: '**The mark has grown** at a time when most bites are settling.',
  large_tick_mark: '**A mark of 5 cm (2 in) or more after a tick bite** needs a doctor’s look.',
};

export function getReasonSubject(reason: ReasonCode): string | undefined {
  return parseEmphasis(REASON_TEXT[reason]).find(({ isEmphasized }) => isEmphasized)?.text;
}

const SAME_DAY_SIGNS = 'fever, pus, red streaks or spreading redness';
const EMERGENCY_SIGNS = 'trouble breathing, dizziness or a swollen face, lips or tongue';

/** What to do next, and which changes would call for more urgent care. */
export function getStatusAdvice(status: ChainStatus, emergencyNumber: string): string[] {
  const callAdvice = `**Call ${emergencyNumber}** for ${EMERGENCY_SIGNS}.`;
  switch (status) {
    case 'emergency':
      return [`**Call ${emergencyNumber} now.** Don’t wait to see if it passes.`];
    case 'see_doctor_today':
      return [callAdvice];
    case 'see_doctor_soon':
      return [`**Go today** for ${SAME_DAY_SIGNS}.`, callAdvice];
    case 'self_care':
      return ['Care for it at home and keep watching. Seek care if it gets worse.', callAdvice];
    case 'reviewed':
      return ['Follow their advice, and go back if it gets worse.', callAdvice];
    case 'unanalyzed':
      return [SAME_DAY_ADVICE, callAdvice];
  }
}

export const SAME_DAY_ADVICE = `See a doctor today for ${SAME_DAY_SIGNS}.`;
export const GENERAL_EMERGENCY_ADVICE = `Call for **${EMERGENCY_SIGNS}**, or if someone seems very ill.`;
