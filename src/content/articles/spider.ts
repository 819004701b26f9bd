import type { ContentArticle } from '@/types/content';

import { AVRU, CDC, MEDLINE_PLUS, NHS } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DARK_SKIN_BUMPS, DO, DONT, WATCH_FOR } from './sharedAdvice';

// Funnel-web first aid is shown in every region, because the region setting can differ
// from the user's location.
export const SPIDER_ARTICLE: ContentArticle = {
  code: 'spider',
  title: 'Spider',
  category: 'Bite',
  markName: 'a spider bite',
  summary: 'Nearly always a single sore, swollen mark.',
  appearance:
    'One red, sore, swollen mark, much like a bee sting. A dangerous bite can look small at first. If no one saw a spider, it may be a skin infection instead.',
  darkSkinAppearance: DARK_SKIN_BUMPS,
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also severe pain, cramps, twitching, heavy sweating, vomiting, skin turning purple or black, or any bite from a big black spider in Australia.`,
  urgentDos: [
    '**Call a doctor or poison center now** for a young child, or if it could be a widow, redback or recluse spider.',
    '**In Australia, call 000 after any big black spider.** Bandage the whole limb firmly, splint it and keep still.',
  ],
  dos: [DO.wash, DO.cool, DO.traceEdge],
  donts: [
    'Don’t try to get the venom out.',
    'Don’t put a pressure bandage on a redback or widow bite.',
    DONT.squeeze,
  ],
  watchFor: [
    '**Pain that builds over hours**, a blister or an open sore: go today.',
    '**A warm, tender lump that grows:** go today. It may be an infection.',
    WATCH_FOR.infection,
    WATCH_FOR.fever,
    WATCH_FOR.highRisk,
  ],
  prevention: [
    '**Shake out shoes and clothes** before putting them on.',
    'Check bedding that hasn’t been used for a while.',
    'Wear gloves and long sleeves in sheds, attics and woodpiles.',
  ],
  lookalikeRows: {
    pattern: 'One sore, swollen mark',
    location: 'Arms, legs or trunk',
    timing: 'Hurts at once or within hours',
    itch: 'More pain than itch',
  },
  sources: [MEDLINE_PLUS, CDC, NHS, AVRU],
};
