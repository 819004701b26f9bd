import { createStore } from 'zustand';

import { EMPTY_ANSWERS } from '@/domain/scanDraft';
import type { DraftAnswers, ScanDraft } from '@/types/scanDraft';

const EMPTY_DRAFT: ScanDraft = {
  id: 0,
  photo: null,
  answers: EMPTY_ANSWERS,
  parentScanId: null,
  trackId: null,
  savedScanId: null,
  hasUnsavedAnswers: false,
};

/** The scan being entered on Capture and Questions. Not persisted. */
export const draftStore = createStore<ScanDraft>(() => EMPTY_DRAFT);

export function resetDraft(initialValues?: Partial<ScanDraft>): void {
  draftStore.setState(({ id }) => ({ ...EMPTY_DRAFT, ...initialValues, id: id + 1 }));
}

export function updateDraftAnswers(changes: Partial<DraftAnswers>): void {
  draftStore.setState(({ answers }) => ({
    answers: { ...answers, ...changes },
    hasUnsavedAnswers: true,
  }));
}
