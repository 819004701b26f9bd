import { createStore } from 'zustand';

import type { ScanStage } from '@/types/api';

export type UploadStage = 'uploading' | ScanStage;

export interface ActiveUpload {
  scanId: string;
  stage: UploadStage;
  controller: AbortController;
  /** Resolves after the scan's new status is stored. Never rejects. */
  completion: Promise<void>;
}

/** At most one upload runs at a time. Not persisted. */
export const uploadStore = createStore<{ activeUpload: ActiveUpload | null }>(() => ({
  activeUpload: null,
}));

export function setUploadStage(scanId: string, stage: UploadStage): void {
  const { activeUpload } = uploadStore.getState();
  if (activeUpload?.scanId === scanId) {
    uploadStore.setState({ activeUpload: { ...activeUpload, stage } });
  }
}

/** Cancels the active upload if it belongs to one of `scanIds`, and waits for it to settle. */
export async function cancelUpload(scanIds: string[]): Promise<void> {
  const { activeUpload } = uploadStore.getState();
  if (activeUpload && scanIds.includes(activeUpload.scanId)) {
    activeUpload.controller.abort();
    await activeUpload.completion;
  }
}
