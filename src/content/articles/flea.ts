import type { ContentArticle } from '@/types/content';

import { CDC, NHS, NICE } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DARK_SKIN_BUMPS, DO, DONT, WATCH_FOR } from './sharedAdvice';

export const FLEA_ARTICLE: ContentArticle = {
  code: 'flea',
  title: 'Flea',
  category: 'Bite',
  markName: 'flea bites',
  summary: 'Small, itchy bumps in groups, most often around the ankles.',
  appearance:
    'Small, very itchy bumps, each with a pinpoint spot in the middle. They come in groups, often of three, on the ankles and lower legs. Some blister.',
  darkSkinAppearance: DARK_SKIN_BUMPS,
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also a fever with confusion or a widespread rash.`,
  dos: [
    DO.wash,
    DO.cool,
    DO.relieveItch,
    '**Treat every pet and the home at the same time.** Ask a vet which product to use.',
  ],
  donts: [
    'Don’t scratch. Scratched flea bites often get infected.',
    DONT.useHomeRemedies,
    'Don’t stop after treating the home once. Flea eggs keep hatching.',
  ],
  watchFor: [
    '**Fever, headache or swollen glands:** go today. Fleas can carry typhus and plague.',
    WATCH_FOR.infection,
    WATCH_FOR.highRisk,
    WATCH_FOR.slowHealing,
  ],
  prevention: [
    '**Check cats and dogs** with a flea comb, around the neck and above the tail.',
    'Vacuum floors, rugs and sofas often.',
    'Wash your bedding and your pets’ bedding.',
  ],
  lookalikeRows: {
    pattern: 'Small bumps in groups, often threes',
    location: 'Ankles, lower legs',
    timing: 'Minutes; around pets',
    itch: 'Strong',
  },
  sources: [NHS, NICE, CDC],
};
