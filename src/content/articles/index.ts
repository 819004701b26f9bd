import type { CulpritCode } from '@/types/api';
import type { ContentArticle } from '@/types/content';

import { ANT_ARTICLE } from './ant';
import { BEDBUG_ARTICLE } from './bedbug';
import { BEE_WASP_ARTICLE } from './beeWasp';
import { CHIGGER_ARTICLE } from './chigger';
import { CONTACT_RASH_ARTICLE } from './contactRash';
import { FLEA_ARTICLE } from './flea';
import { HIVES_WELT_ARTICLE } from './hivesWelt';
import { MOSQUITO_ARTICLE } from './mosquito';
import { OTHER_ARTICLE } from './other';
import { SPIDER_ARTICLE } from './spider';
import { TICK_ARTICLE } from './tick';

export const ARTICLES: Record<CulpritCode, ContentArticle> = {
  mosquito: MOSQUITO_ARTICLE,
  flea: FLEA_ARTICLE,
  bedbug: BEDBUG_ARTICLE,
  tick: TICK_ARTICLE,
  spider: SPIDER_ARTICLE,
  bee_wasp: BEE_WASP_ARTICLE,
  ant: ANT_ARTICLE,
  chigger: CHIGGER_ARTICLE,
  contact_rash: CONTACT_RASH_ARTICLE,
  hives_welt: HIVES_WELT_ARTICLE,
  other: OTHER_ARTICLE,
};
