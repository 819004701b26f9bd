import { getNetworkStateAsync } from 'expo-network';

import type { ScanAccess } from '@/domain/entitlement';
import {
  applyFailure,
  applyResult,
  markAnalyzing,
  resetInterruptedScan,
} from '@/domain/scanTransitions';
import type { ScanFailure } from '@/types/scan';
import type { Billing, Services } from '@/types/services';

import { entitlementStore, getCurrentScanAccess } from '../entitlementStore';
import { scanStore, updateScan } from '../scanStore';
import { uploadStore } from '../uploadStore';
import { refreshEntitlement } from './billing';
import { requestAnalysis } from './requestAnalysis';

/**
 * Moves an unsent scan through `analyzing` to `done`, `failed` or back to `pending`. A repeated
 * call joins the running upload. An upload of another scan is cancelled and awaited first, so two
 * scans can never share the one free scan. Never rejects.
 */
export function sendScan(services: Services, scanId: string): Promise<void> {
  const previousUpload = uploadStore.getState().activeUpload;
  if (previousUpload?.scanId === scanId && !previousUpload.controller.signal.aborted) {
    return previousUpload.completion;
  }
  previousUpload?.controller.abort();

  const controller = new AbortController();
  const completion = Promise.resolve(previousUpload?.completion)
    .then(() => runUpload(services, scanId, controller.signal))
    .catch(() => reportStorageError(scanId))
    .finally(() => {
      const isCurrent = uploadStore.getState().activeUpload?.controller === controller;
      if (isCurrent) uploadStore.setState({ activeUpload: null });
    });
  uploadStore.setState({ activeUpload: { scanId, stage: 'uploading', controller, completion } });
  return completion;
}

/** Rejects only when storage refuses a write. */
async function runUpload(services: Services, scanId: string, signal: AbortSignal): Promise<void> {
  const saveFailure = (failure: ScanFailure): Promise<void> =>
    updateScan(scanId, (current) => applyFailure(current, failure));

  const access = await confirmScanAccess(services.billing);
  const { isConnected } = await getNetworkStateAsync();
  const scan = scanStore.getItem(scanId);
  if (!scan || scan.status === 'done' || signal.aborted || access === 'exhausted') return;
  if (access === 'unconfirmed') return saveFailure({ reason: 'subscription_unconfirmed' });
  if (isConnected === false) return saveFailure({ reason: 'offline' });
  if (!services.fileStorage.hasPhoto(scan.imageLocalUri)) {
    return saveFailure({ reason: 'photo_missing' });
  }

  // Stores a new install's `customerId`, because the server refuses a retry under another one.
  await entitlementStore.saveChanges({});
  await updateScan(scanId, markAnalyzing);
  const outcome = await requestAnalysis(services, scan, signal);
  if (signal.aborted) return updateScan(scanId, resetInterruptedScan);
  if ('failure' in outcome) return saveFailure(outcome.failure);

  await updateScan(scanId, (current) => applyResult(current, outcome.result));
  if (access === 'free_scan' && scanStore.getItem(scanId)?.status === 'done') {
    const { freeScansUsed } = entitlementStore.getValue();
    await entitlementStore.saveChanges({ freeScansUsed: freeScansUsed + 1 });
  }
}

async function confirmScanAccess(billing: Billing): Promise<ScanAccess> {
  if (getCurrentScanAccess() === 'unconfirmed') {
    // A failed check leaves the access `unconfirmed`, which the caller reports.
    await refreshEntitlement(billing).catch(() => undefined);
  }
  return getCurrentScanAccess();
}

function reportStorageError(scanId: string): void {
  const scan = scanStore.getItem(scanId);
  if (scan && scan.status !== 'done') {
    scanStore.setUnsavedItem(applyFailure(scan, { reason: 'storage_error' }));
  }
}
