import type { BodySite, Symptom } from './api';
import type { Size } from './geometry';
import type { WarningSign } from './triage';

/** A photo that is already resized, stripped of metadata and face-blurred. */
export interface PreparedPhoto {
  uri: string;
  size: Size;
  createdAt: string;
  hasBlurredFace: boolean;
}

/** The Questions form as entered, before validation. */
export interface DraftAnswers {
  bodySite: BodySite | null;
  hoursText: string;
  symptoms: Symptom[];
  warningSigns: WarningSign[];
  personLabel: string | null;
  note: string;
}

export interface ScanDraft {
  /** Changes whenever the draft is discarded or replaced. */
  id: number;
  photo: PreparedPhoto | null;
  answers: DraftAnswers;
  parentScanId: string | null;
  /** The tick track whose first scan this will be. */
  trackId: string | null;
  /** The unsent scan that saving this draft replaces. */
  savedScanId: string | null;
  hasUnsavedAnswers: boolean;
}
