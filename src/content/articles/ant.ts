import type { ContentArticle } from '@/types/content';

import { ASCIA, NHS, OSHA } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DARK_SKIN_BUMPS, DO, DONT, PREVENT, WATCH_FOR } from './sharedAdvice';

export const ANT_ARTICLE: ContentArticle = {
  code: 'ant',
  title: 'Ant',
  category: 'Sting',
  markName: 'ant stings',
  summary: 'Burning bumps in a cluster or arc, often with white tips later.',
  appearance:
    'Fire ant stings burn at once and come in clusters or arcs. In a day or two, each one forms a small white blister that can last 10 days.',
  darkSkinAppearance: DARK_SKIN_BUMPS,
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also chest pain, vomiting, hives away from the stings, or many stings at once.`,
  dos: [
    '**Move away and brush the ants off** with a cloth or glove.',
    DO.wash,
    DO.cool,
    DO.elevate,
    DO.relievePain,
  ],
  donts: [
    '**Don’t pop the white blisters.** Open ones can get infected.',
    'Don’t scratch the stings.',
    DONT.useHomeRemedies,
  ],
  watchFor: [
    WATCH_FOR.previousReaction,
    WATCH_FOR.infection,
    '**Swelling of a whole arm or leg:** go today.',
    '**Fever, aches or hives**, even a week or two later: go today.',
    WATCH_FOR.highRisk,
  ],
  prevention: [
    '**Look for mounds** before you stand or sit on the ground.',
    'Wear boots, and tuck pants into socks.',
    PREVENT.injector,
  ],
  lookalikeRows: {
    pattern: 'Arcs of bumps with white tips',
    location: 'Feet, legs, hands',
    timing: 'At once; white tips in a day or two',
    itch: 'Burns first, then itches',
  },
  sources: [NHS, OSHA, ASCIA],
};
