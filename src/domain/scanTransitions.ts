import type { ScanResult } from '@/types/api';
import {
  type FailureReason,
  type Scan,
  type ScanAnswers,
  type ScanFailure,
  TRANSIENT_FAILURE_REASONS,
} from '@/types/scan';
import type { ReasonCode } from '@/types/triage';

import { excludeItems } from './collections';
import { rankCulprits } from './ranking';
import { createTriage, getFinalTriage, getLocalTriage } from './triage';

type NewScanFields = ScanAnswers &
  Pick<Scan, 'id' | 'createdAt' | 'imageLocalUri' | 'imageSize' | 'parentScanId' | 'measurement'>;

export function createPendingScan(fields: NewScanFields, now: Date): Scan {
  const triage = getLocalTriage(fields);
  return {
    ...fields,
    answeredAt: now.toISOString(),
    imageRemoteKey: null,
    status: 'pending',
    failure: null,
    triage: triage.level,
    triageReasons: triage.reasons,
    reviewedReasons: [],
    culprits: [],
    modelVersion: null,
  };
}

export function markAnalyzing(scan: Scan): Scan {
  return { ...scan, status: 'analyzing', failure: null, imageRemoteKey: scan.id };
}

/** Applies after Cancel, and to an upload that was running when the app stopped. */
export function resetInterruptedScan(scan: Scan): Scan {
  return scan.status === 'analyzing' ? { ...scan, status: 'pending' } : scan;
}

export function applyFailure(scan: Scan, failure: ScanFailure): Scan {
  return { ...scan, status: isTransient(failure.reason) ? 'pending' : 'failed', failure };
}

export function applyResult(scan: Scan, result: ScanResult): Scan {
  const triagedScan = setReasons(scan, getFinalTriage(scan.triageReasons, result).reasons);
  if (result.quality === 'poor') {
    return applyFailure(triagedScan, { reason: result.qualityReason ?? 'invalid_image' });
  }
  return {
    ...triagedScan,
    status: 'done',
    culprits: rankCulprits(scan.id, result.culprits),
    modelVersion: result.modelVersion,
  };
}

/** Replaces the reasons that one rule owns with those it now gives, and keeps every other one. */
export function replaceRuleReasons(
  scan: Scan,
  ownedReasons: readonly ReasonCode[],
  currentReasons: ReasonCode[],
): Scan {
  return setReasons(scan, [...excludeItems(scan.triageReasons, ownedReasons), ...currentReasons]);
}

export function markReviewed(scan: Scan): Scan {
  return { ...scan, reviewedReasons: scan.triageReasons };
}

export function clearReview(scan: Scan): Scan {
  return { ...scan, reviewedReasons: [] };
}

function setReasons(scan: Scan, reasons: ReasonCode[]): Scan {
  const triage = createTriage(reasons);
  return {
    ...scan,
    triage: triage.level,
    triageReasons: triage.reasons,
    reviewedReasons: scan.reviewedReasons.filter((reason) => reasons.includes(reason)),
  };
}

function isTransient(reason: FailureReason): boolean {
  return TRANSIENT_FAILURE_REASONS.some((transientReason) => transientReason === reason);
}
