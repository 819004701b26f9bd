import type { ContentArticle } from '@/types/content';

import { MEDLINE_PLUS, NHS, NICE } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DARK_SKIN_BUMPS, DO, DONT, WATCH_FOR } from './sharedAdvice';

export const BEDBUG_ARTICLE: ContentArticle = {
  code: 'bedbug',
  title: 'Bedbug',
  category: 'Bite',
  markName: 'bedbug bites',
  summary: 'Rows or clusters on skin left uncovered in bed.',
  appearance:
    'Itchy bumps in rough rows or clusters, usually on the face, neck, arms or hands. They can take from a few hours to 14 days to show. There may be specks of blood on the sheets.',
  darkSkinAppearance: `The bumps can look purple. ${DARK_SKIN_BUMPS}`,
  emergencySigns: `${ANAPHYLAXIS_SIGNS} A severe allergy to bedbugs is rare, but it can’t wait.`,
  dos: [
    DO.wash,
    DO.cool,
    '**Check the seams of the mattress** and nearby furniture for bugs or rusty spots.',
    DO.relieveItch,
    'Wash and dry bedding and clothes on a hot setting.',
  ],
  donts: [
    DONT.scratch,
    DONT.useHomeRemedies,
    'Don’t rule out bedbugs because someone in the same bed has no marks. Some people never react.',
  ],
  watchFor: [
    WATCH_FOR.infection,
    WATCH_FOR.fever,
    WATCH_FOR.highRisk,
    '**Intense itching at night**, shared by others at home. It could be scabies.',
    WATCH_FOR.slowHealing,
  ],
  prevention: [
    '**Check hotel beds**, and keep luggage on a rack.',
    'Wash your clothes as soon as you get back from a trip.',
    'Look over used furniture before bringing it home.',
    'Zip the mattress into a bedbug-proof cover.',
  ],
  lookalikeRows: {
    pattern: 'Rows or clusters',
    location: 'Skin left bare in bed',
    timing: 'Hours to 14 days later',
    itch: 'None at first, then itchy',
  },
  sources: [NHS, NICE, MEDLINE_PLUS],
};
