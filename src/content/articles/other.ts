import type { ContentArticle } from '@/types/content';

import { CDC, MEDLINE_PLUS, NHS, NICE } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DO, DONT, PREVENT, WATCH_FOR } from './sharedAdvice';

export const OTHER_ARTICLE: ContentArticle = {
  code: 'other',
  title: 'Other cause',
  category: 'No match',
  markName: 'another cause',
  summary: 'Another insect, or a skin problem that isn’t a bite.',
  appearance:
    'Some marks match none of the common causes. Flies, mites and caterpillars leave marks too, and infections, shingles and scabies can all pass for bites. A clinician should take a look.',
  darkSkinAppearance:
    'An infection may not look red on dark skin, so feel for heat and swelling. In someone who is ill, look for spots on the palms, soles and inner eyelids too.',
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also spots that stay visible under a pressed glass, a fever with a stiff neck or widespread rash, pain far worse than it looks, skin turning purple or black, or a possible snake bite or scorpion sting.`,
  dos: [
    '**Have a clinician look at it.** Some causes need treatment.',
    DO.wash,
    DO.traceEdge,
    'Note when it started, where you’ve been and any new medicines.',
  ],
  donts: [
    DONT.squeeze,
    'Don’t use antihistamine cream if a caterpillar touched the skin.',
    '**Don’t wait for a rash** before getting help for someone who seems very ill.',
  ],
  watchFor: [
    '**Any animal bite or contact with a bat**, even with no mark: go today, as soon as you can.',
    WATCH_FOR.infection,
    WATCH_FOR.fever,
    '**Burning or tingling on one side** of the body, then blisters: go today.',
    WATCH_FOR.highRisk,
    '**Golden crusts**, or itching at night that others at home have too.',
  ],
  prevention: [
    PREVENT.repellent,
    'Cover your arms and legs outdoors.',
    'Keep bites and scratches clean while they heal.',
  ],
  lookalikeRows: {
    pattern: 'No typical pattern',
    location: 'Any skin',
    timing: 'Varies with the cause',
    itch: 'May itch, hurt or neither',
  },
  sources: [NHS, NICE, CDC, MEDLINE_PLUS],
};
