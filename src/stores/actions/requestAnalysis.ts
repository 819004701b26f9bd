import type { Scan } from '@/types/scan';
import type { ScanUpload, Services, UploadOutcome } from '@/types/services';

import { entitlementStore } from '../entitlementStore';
import { setUploadStage } from '../uploadStore';

// Enforced with a timer because the native timeout measures only idle time on iOS.
const UPLOAD_TIMEOUT_MS = 30_000;

/** Uploads the scan once. The person label, note and warning signs never leave the phone. */
export async function requestAnalysis(
  { scanApi, fileStorage }: Services,
  scan: Scan,
  cancelSignal: AbortSignal,
): Promise<UploadOutcome> {
  const upload: ScanUpload = {
    scanId: scan.id,
    customerId: entitlementStore.getValue().customerId,
    image: fileStorage.createUploadPart(scan.imageLocalUri),
    bodySite: scan.bodySite,
    hoursSinceNoticed: scan.hoursSinceNoticed,
    symptoms: scan.symptoms,
  };
  const unsubscribe = scanApi.subscribeToStages(scan.id, (stage) => setUploadStage(scan.id, stage));
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), UPLOAD_TIMEOUT_MS);

  const signal = AbortSignal.any([cancelSignal, timeoutController.signal]);
  const outcome = await scanApi.uploadScan(upload, signal);
  clearTimeout(timer);
  unsubscribe();
  return timeoutController.signal.aborted ? { failure: { reason: 'timeout' } } : outcome;
}
