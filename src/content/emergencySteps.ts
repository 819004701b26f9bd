import type { Advice } from '@/types/content';

const CPR_STEP: Advice = { title: 'Unresponsive, not breathing normally?', detail: 'Start CPR.' };

/** Based on the anaphylaxis first-aid plans of ASCIA and the NHS. */
export const ALLERGIC_EMERGENCY_STEPS: readonly Advice[] = [
  {
    title: 'Use an epinephrine injector now',
    detail: 'If there is one. It may say adrenaline. If unsure, use it.',
  },
  { title: 'Lie flat. Don’t stand or walk', detail: 'Hard to breathe? Sit with legs out.' },
  { title: 'Unconscious or pregnant?', detail: 'Roll onto the left side.' },
  { title: 'Flick out a stinger', detail: 'If you can see one. Don’t pull at a tick.' },
  { title: 'No better after 5 minutes?', detail: 'Use a second injector.' },
  CPR_STEP,
  { title: 'Go to the hospital by ambulance', detail: 'Even if it seems to get better.' },
];

export const GENERAL_EMERGENCY_STEPS: readonly Advice[] = [
  { title: 'Call now', detail: 'Say where you are, what happened and when.' },
  { title: 'Keep the person still', detail: 'Stay with them. Don’t let them walk around.' },
  { title: 'Follow the call handler', detail: 'Stay on the line and tell them about any change.' },
  CPR_STEP,
];
