import type { ContentArticle } from '@/types/content';

import { ASCIA, MEDLINE_PLUS, NHS, NICE, SINGAPORE_MOH } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DARK_SKIN_BUMPS, DO, DONT, PREVENT, WATCH_FOR } from './sharedAdvice';

export const BEE_WASP_ARTICLE: ContentArticle = {
  code: 'bee_wasp',
  title: 'Bee or wasp',
  category: 'Sting',
  markName: 'a bee or wasp sting',
  summary: 'A sudden, painful welt that swells, then itches.',
  appearance:
    'A raised welt with sharp pain for an hour or two, then itch. Swelling can keep building for two days. A black dot in the middle can be the stinger.',
  darkSkinAppearance: DARK_SKIN_BUMPS,
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also vomiting, belly cramps, hives away from the sting, a sting in the mouth or throat, or many stings at once.`,
  dos: [
    'If you can see a stinger, **flick or scrape it out** now.',
    DO.wash,
    DO.cool,
    '**Stay with someone for the next few hours.** A severe allergy can take time to start.',
    DO.elevate,
    DO.relievePain,
  ],
  donts: [
    'Don’t lose time looking for a tool. A fingernail will do.',
    DONT.scratch,
    DONT.useHomeRemedies,
  ],
  watchFor: [
    WATCH_FOR.previousReaction,
    WATCH_FOR.infection,
    WATCH_FOR.fever,
    WATCH_FOR.highRisk,
    '**Swelling wider than 4 inches (10 cm)**, or pain that lasts two days.',
  ],
  prevention: [
    '**Wear shoes outdoors.**',
    'Keep food and drinks covered outside.',
    'Don’t count on repellent. It doesn’t work on bees or wasps.',
    PREVENT.injector,
  ],
  lookalikeRows: {
    pattern: 'A raised welt with wide swelling',
    location: 'Where you felt the sting',
    timing: 'At once; swells for two days',
    itch: 'Sharp pain first, then itch',
  },
  sources: [NHS, NICE, ASCIA, MEDLINE_PLUS, SINGAPORE_MOH],
};
