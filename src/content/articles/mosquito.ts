import type { ContentArticle } from '@/types/content';

import { CDC, MEDLINE_PLUS, NHS, NICE } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DARK_SKIN_BUMPS, DO, DONT, PREVENT, WATCH_FOR } from './sharedAdvice';

export const MOSQUITO_ARTICLE: ContentArticle = {
  code: 'mosquito',
  title: 'Mosquito',
  category: 'Bite',
  markName: 'mosquito bites',
  summary: 'Puffy, itchy bumps that come up quickly on any bare skin.',
  appearance:
    'A puffy bump rises within minutes, often with a dot in the middle. It turns firmer and darker over a day or two, then fades. Young children can swell much more.',
  darkSkinAppearance: DARK_SKIN_BUMPS,
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also confusion, a stiff neck, bleeding or repeated vomiting during or just after a fever.`,
  dos: [DO.wash, DO.cool, DO.relieveItch, DO.elevate],
  donts: [
    DONT.scratch,
    DONT.useHomeRemedies,
    'Don’t take aspirin or ibuprofen for a fever if you’ve been where dengue spreads.',
  ],
  watchFor: [
    '**Fever**, even weeks later: go today, and say where you’ve traveled. Mosquitoes can carry malaria, dengue and West Nile virus.',
    WATCH_FOR.infection,
    WATCH_FOR.highRisk,
    WATCH_FOR.slowHealing,
  ],
  prevention: [
    PREVENT.repellent,
    'Wear long sleeves and long pants.',
    'Keep screens on windows and doors.',
    'Put sunscreen on first and repellent on top.',
  ],
  lookalikeRows: {
    pattern: 'Puffy bumps with a center dot',
    location: 'Any bare skin',
    timing: 'Minutes; firm the next day',
    itch: 'At once, then eases',
  },
  sources: [NHS, NICE, CDC, MEDLINE_PLUS],
};
