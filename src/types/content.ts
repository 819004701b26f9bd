import type { CulpritCode } from '@/types/api';

export type SkinTone = 'light' | 'medium' | 'dark';

export type SkinMark = CulpritCode | 'bullseye' | 'lyme_patch';

export type TickRemovalDrawing = 'grip' | 'pull' | 'clean' | 'leave' | 'freeze' | 'wait';

/** One column of the look-alike table. A value has at most 40 characters. */
interface LookalikeRows {
  pattern: string;
  location: string;
  timing: string;
  itch: string;
}

/** Items of `dos`, `donts`, `watchFor` and `prevention` can contain `**bold**` markup. */
export interface ContentArticle {
  code: CulpritCode;
  title: string;
  category: 'Bite' | 'Sting' | 'Rash' | 'No match';
  /** Completes the sentence "It looks most like …". */
  markName: string;
  /** At most 70 characters. */
  summary: string;
  appearance: string;
  darkSkinAppearance: string;
  /** Completes the heading "Call 911 right away for". */
  emergencySigns: string;
  /** Steps that call for professional care. A green banner shows them too. */
  urgentDos?: readonly string[];
  /** Result shows the first three items without the others. */
  dos: readonly string[];
  donts: readonly string[];
  /** Signs that need a doctor. An item that needs same-day care contains "today". */
  watchFor: readonly string[];
  prevention: readonly string[];
  lookalikeRows: LookalikeRows;
  /** Names of the health authorities on whose guidance the article is based. */
  sources: readonly string[];
}

export interface Advice {
  title: string;
  detail: string;
}

interface TickRemovalStep extends Advice {
  drawing: TickRemovalDrawing;
}

export interface TickRemovalGuide {
  steps: readonly [TickRemovalStep, TickRemovalStep, TickRemovalStep];
  /** Items can contain `**bold**` markup. The first item applies before the first step. */
  warnings: readonly string[];
  sources: readonly string[];
}

export interface BullseyeGuide {
  title: string;
  description: string;
  feverAdvice: string;
  /** Items can contain `**bold**` markup. */
  otherSigns: readonly string[];
  sources: readonly string[];
}

export interface EmergencyRegion {
  /** ISO 3166-1 alpha-2 code, or the CLDR codes AC and XK. */
  code: string;
  name: string;
  /** A string, because leading zeros are significant: '000', '003'. */
  emergencyNumber: string;
  /** False when the user should be asked to confirm `emergencyNumber`. */
  isCrossChecked: boolean;
}

export interface Coin {
  name: string;
  diameterMm: number;
}

export type LegalDocumentId = 'disclaimer' | 'privacy' | 'terms';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: readonly { heading: string; body: string }[];
}
