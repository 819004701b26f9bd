import type { ContentArticle } from '@/types/content';

import { AAD, ASCIA, MEDLINE_PLUS, NHS } from './healthAuthorities';
import { ANAPHYLAXIS_SIGNS, DO, PREVENT, WATCH_FOR } from './sharedAdvice';

export const HIVES_WELT_ARTICLE: ContentArticle = {
  code: 'hives_welt',
  title: 'Hives or welt',
  category: 'Rash',
  markName: 'hives',
  summary: 'Raised welts that move around, each fading within a day.',
  appearance:
    'Raised, itchy welts, from the size of a pea to the size of a plate. Each one fades within a day while new ones may rise elsewhere. A bite stays in one place.',
  darkSkinAppearance:
    'On dark skin the welts can be purplish or the same color as the skin around them. Feel for raised edges.',
  emergencySigns: `${ANAPHYLAXIS_SIGNS} Also hives, vomiting or belly cramps after a sting, or a widespread rash with a fever.`,
  dos: [
    '**Keep watching breathing, lips and tongue.** Hives can be the first sign of a severe allergy.',
    'Soothe the itch with a **cool, damp cloth**, unless cold is what set it off.',
    DO.relieveItch,
    'Wear loose cotton clothes.',
  ],
  donts: [
    'Don’t scratch or rub. It can bring up more hives.',
    '**Don’t rely on an antihistamine** for trouble breathing or faintness. It can’t treat a severe allergy.',
    'Don’t use scented soap or lotion.',
  ],
  watchFor: [
    'Hives that **keep spreading**, or swelling deeper under the skin: go today.',
    WATCH_FOR.fever,
    WATCH_FOR.infection,
    'Hives after a **new medicine or food**: get advice today.',
    'Hives that are **no better in two days**, or keep coming back.',
    'A welt that **hurts, lasts more than a day** or leaves a bruise.',
  ],
  prevention: [
    '**Note what came before each outbreak:** food, medicine, illness or stress.',
    'Avoid the trigger once you know it.',
    PREVENT.injector,
  ],
  lookalikeRows: {
    pattern: 'Raised welts that change shape',
    location: 'Any skin; they move around',
    timing: 'Each fades within a day',
    itch: 'Itchy; may sting or burn',
  },
  sources: [NHS, MEDLINE_PLUS, AAD, ASCIA],
};
