import type { ContentArticle } from '@/types/content';

import { CDC, MEDLINE_PLUS, NHS, NICE } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DARK_SKIN_BUMPS, DO, DONT, PREVENT, WATCH_FOR } from './sharedAdvice';

export const CHIGGER_ARTICLE: ContentArticle = {
  code: 'chigger',
  title: 'Chigger',
  category: 'Bite',
  markName: 'chigger bites',
  summary: 'Very itchy bumps where socks or waistbands grip.',
  appearance:
    'Crops of small, very itchy bumps along a sock line or waistband, or in skin folds. The itch starts hours after time in long grass and can last for weeks.',
  darkSkinAppearance: DARK_SKIN_BUMPS,
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also a fever with confusion or a widespread rash, above all after time in Asia or northern Australia.`,
  dos: [DO.wash, DO.cool, DO.relieveItch],
  donts: [
    '**Don’t use nail polish or bleach.** There is nothing under the skin to kill.',
    'Don’t try to dig them out. Chiggers don’t burrow.',
    DONT.scratch,
  ],
  watchFor: [
    '**Fever, or a dark scab at a bite:** go today. In Asia and the Pacific, chiggers can carry scrub typhus.',
    WATCH_FOR.infection,
    WATCH_FOR.highRisk,
    WATCH_FOR.slowHealing,
  ],
  prevention: [
    '**Keep out of tall grass**, weeds and brush where you can.',
    PREVENT.repellent,
    'Treat clothes and boots with permethrin. Keep the spray off skin.',
  ],
  lookalikeRows: {
    pattern: 'Many small bumps, close together',
    location: 'Sock line, waist, skin folds',
    timing: 'Hours after time in grass',
    itch: 'Intense; can last weeks',
  },
  sources: [MEDLINE_PLUS, CDC, NHS, NICE],
};
