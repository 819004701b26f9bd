import type { Advice, BullseyeGuide, TickRemovalGuide } from '@/types/content';

import { ASCIA, AUSTRALIAN_RED_CROSS, CDC, IDSA, NHS } from './articles/healthAuthorities';

const TWEEZER_GUIDE: TickRemovalGuide = {
  steps: [
    {
      drawing: 'grip',
      title: 'Grip at skin level',
      detail: 'Use clean, fine-tipped tweezers, as soon as you can.',
    },
    {
      drawing: 'pull',
      title: 'Pull straight out',
      detail: 'Keep it steady and even. Don’t twist or jerk.',
    },
    {
      drawing: 'clean',
      title: 'Clean the skin',
      detail: 'Wash with soap and water. Keep the tick in a sealed container.',
    },
  ],
  warnings: [
    // The region setting can differ from the user's location.
    '**In Australia, don’t use tweezers.** Freeze the tick with an ether spray.',
    'Don’t use a match, nail polish or petroleum jelly.',
    'Don’t crush the tick with your fingers.',
    'Don’t dig for mouthparts that won’t come out easily. Let the skin heal.',
  ],
  sources: [CDC, IDSA],
};

// Squeezing or disturbing a live Australian paralysis tick can cause anaphylaxis.
const FREEZING_GUIDE: TickRemovalGuide = {
  steps: [
    {
      drawing: 'leave',
      title: 'Leave it in place',
      detail:
        'Don’t scratch, squeeze or pull it. If you’re allergic to ticks, go to a hospital now.',
    },
    {
      drawing: 'freeze',
      title: 'Freeze it where it is',
      detail: 'Use an ether freezing spray from a pharmacy. Dab tiny ticks with permethrin cream.',
    },
    {
      drawing: 'wait',
      title: 'Let it drop off',
      detail:
        'Then wash with soap and water. If it stays on or you have no spray, have a clinician remove it.',
    },
  ],
  warnings: [
    '**Don’t use tweezers on a live tick.** Squeezing it can set off a severe allergic reaction.',
    'Don’t use a match, alcohol, nail polish or petroleum jelly.',
    'Don’t spray a tick near an eye or another sensitive spot. Get urgent medical help.',
  ],
  sources: [ASCIA, AUSTRALIAN_RED_CROSS],
};

const PROPHYLAXIS_REGION_CODES = ['US', 'CA'];

const PROPHYLAXIS_ADVICE: Advice = {
  title: 'Ask a clinician today',
  detail:
    'After some tick bites, preventive treatment lowers the chance of Lyme disease. It has to start within three days of removing the tick.',
};

const DEFAULT_TREATMENT_ADVICE: Advice = {
  title: 'If in doubt, ask a clinician',
  detail:
    'Advice on preventive treatment differs from country to country. Say where you were bitten and how long the tick was attached.',
};

export const BULLSEYE_GUIDE: BullseyeGuide = {
  title: 'A Lyme rash isn’t always a bullseye',
  description:
    'It usually shows 3 to 30 days after a bite and keeps growing, often with no ring. It may feel warm but seldom itches. On dark skin it can look like a bruise. Any growing patch needs a doctor.',
  feverAdvice: 'See a doctor today for a fever, even with no rash.',
  otherSigns: [
    'Headache, tiredness, or aching muscles and joints.',
    'More patches on other parts of the body.',
    'A drooping face, an uneven heartbeat or a swollen joint: **go today**.',
    'Weak legs, fainting, trouble breathing, or a fever with a stiff neck or widespread rash: **call your emergency number**.',
  ],
  sources: [CDC, NHS],
};

export function getTickRemovalGuide(regionCode: string): TickRemovalGuide {
  return regionCode === 'AU' ? FREEZING_GUIDE : TWEEZER_GUIDE;
}

/** Applies to a tick that was removed within the last three days. */
export function getPreventiveTreatmentAdvice(regionCode: string): Advice {
  return PROPHYLAXIS_REGION_CODES.includes(regionCode)
    ? PROPHYLAXIS_ADVICE
    : DEFAULT_TREATMENT_ADVICE;
}
