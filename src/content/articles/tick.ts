import type { ContentArticle } from '@/types/content';

import { CDC, IDSA, MEDLINE_PLUS, NHS } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DO, PREVENT, WATCH_FOR } from './sharedAdvice';

// The removal method depends on the region, so it belongs in tickGuidance.ts and not here.
export const TICK_ARTICLE: ContentArticle = {
  code: 'tick',
  title: 'Tick',
  category: 'Bite',
  markName: 'a tick bite',
  summary: 'One small bump, often painless. The tick may still be attached.',
  appearance:
    'An attached tick, or one small bump that fades in a day or two. It usually doesn’t hurt. A patch or ring that keeps growing days or weeks later can be Lyme disease.',
  darkSkinAppearance:
    'A Lyme rash is easier to miss on dark skin and can look like a bruise. Check in good light and feel for warmth.',
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also weakness that starts in the legs, or a fever with a stiff neck, confusion or a widespread rash.`,
  urgentDos: [
    'If the tick came off in the last three days, **ask a clinician today** whether you need preventive treatment.',
  ],
  dos: [
    '**Look for more ticks**, including on the scalp, armpits and groin and behind the ears.',
    'Note the date and **watch for a rash or fever for 30 days**.',
    'Once the tick is off, **wash the bite and your hands** with soap and water.',
    DO.traceEdge,
  ],
  donts: [
    'Don’t scratch at a tick or squeeze its body.',
    '**Don’t wait for a bullseye.** Many Lyme rashes have no ring, and some people get no rash.',
    'Don’t rely on a lab test of the tick to tell whether you’re infected.',
  ],
  watchFor: [
    '**Fever, headache or body aches**, even with no rash: go today, and mention the tick.',
    '**A patch or ring that grows**, or is 2 inches (5 cm) or more across, even months later.',
    '**A drooping face**, an uneven heartbeat or a swollen joint: go today.',
    WATCH_FOR.infection,
    WATCH_FOR.highRisk,
    'Hives or an upset stomach **after eating red meat**, weeks or months later.',
  ],
  prevention: [
    PREVENT.repellent,
    'Tuck pants into socks in woods and long grass.',
    '**Check people and pets** after every day outdoors.',
    'Shower when you come in, and put your clothes in a hot dryer.',
  ],
  lookalikeRows: {
    pattern: 'One small bump, or the tick itself',
    location: 'Legs, belly, groin, scalp',
    timing: 'Bump at first; rash in 3 to 30 days',
    itch: 'Often not felt at all',
  },
  sources: [CDC, IDSA, NHS, MEDLINE_PLUS],
};
