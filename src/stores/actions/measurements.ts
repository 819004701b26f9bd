import { applyMeasurementRules } from '@/domain/measurementTriage';
import { getChainId } from '@/domain/scanChain';
import { isPossibleTickBite } from '@/domain/tickTriage';
import type { Measurement, Scan } from '@/types/scan';

import { getChainScans, scanStore } from '../scanStore';
import { getChainTrack } from '../tickTrackStore';

/** Sets or removes a measurement, and stores the chain's new triage in the same write. */
export function saveMeasurement(scan: Scan, measurement: Measurement | undefined): Promise<void> {
  const chainId = getChainId(scan);
  const scans = getChainScans(chainId).map((chainScan) =>
    chainScan.id === scan.id ? { ...chainScan, measurement } : chainScan,
  );
  return saveWithMeasurementRules(chainId, scans);
}

export function reapplyMeasurementRules(chainId: string): Promise<void> {
  return saveWithMeasurementRules(chainId, getChainScans(chainId));
}

function saveWithMeasurementRules(chainId: string, scans: Scan[]): Promise<void> {
  const isTickBite = isPossibleTickBite(scans, getChainTrack(chainId));
  return scanStore.saveItems(applyMeasurementRules(scans, isTickBite));
}
