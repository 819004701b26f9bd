import { useEffect } from 'react';
import { useStore } from 'zustand';

import { cancelUpload, type UploadStage, uploadStore } from '@/stores/uploadStore';

/** The stage of the scan's upload, or null when none is running. Unmounting cancels the upload. */
export function useUploadStage(scanId: string): UploadStage | null {
  useEffect(() => () => void cancelUpload([scanId]), [scanId]);
  return useStore(uploadStore, ({ activeUpload }) =>
    activeUpload?.scanId === scanId ? activeUpload.stage : null,
  );
}
