import type { ContentArticle } from '@/types/content';

import { MEDLINE_PLUS, NHS } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DO, DONT, WATCH_FOR } from './sharedAdvice';

export const CONTACT_RASH_ARTICLE: ContentArticle = {
  code: 'contact_rash',
  title: 'Contact rash',
  category: 'Rash',
  markName: 'a contact rash',
  summary: 'Itchy streaks or patches where something touched the skin.',
  appearance:
    'Itchy streaks or patches where a plant, metal or product touched the skin. They show hours or days later and can blister, weep or crack. A poison ivy rash lasts one to three weeks.',
  darkSkinAppearance: 'On dark skin the rash can look dark brown, purple or gray instead of red.',
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also a painful rash with fever or mouth sores, above all after a new medicine.`,
  dos: [
    '**Wash the skin** right away, and any clothes that touched the cause.',
    'Soothe it with a **cool, damp cloth** or an oatmeal bath.',
    DO.relieveItch,
    'Stop using any new soap, cosmetic or jewelry that touched the spot.',
  ],
  donts: [
    DONT.scratch,
    '**Never burn poison ivy, oak or sumac.** The smoke harms the eyes and lungs.',
  ],
  watchFor: [
    'A rash on the **face or genitals**, near the eyes, or over a large area: go today.',
    '**Large or painful blisters**, or a burning rash on one side of the body: go today. It could be shingles.',
    WATCH_FOR.infection,
    WATCH_FOR.fever,
    'A rash that **keeps you awake**, keeps coming back or is still there after two weeks.',
  ],
  prevention: [
    '**Learn to spot** poison ivy, oak and sumac, or the plants that cause rashes where you live.',
    'Wear gloves for gardening and cleaning.',
    'Check labels for anything you’ve reacted to before.',
  ],
  lookalikeRows: {
    pattern: 'Streaks or patches; may blister',
    location: 'Where it touched; often hands',
    timing: 'Hours to days after contact',
    itch: 'Strong',
  },
  sources: [NHS, MEDLINE_PLUS],
};
