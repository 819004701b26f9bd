import { randomUUID } from 'node:crypto';

import { applyResult, createPendingScan, markAnalyzing } from '@/domain/scanTransitions';
import { addReport } from '@/domain/tickReports';
import { createTickTrack } from '@/domain/tickTrack';
import type { CulpritCode, ErrorCode, ErrorResponse, QualityReason, ScanResult } from '@/types/api';
import type { Entitlement } from '@/types/entitlement';
import type { Measurement, Scan } from '@/types/scan';
import type { Settings } from '@/types/settings';
import type { TickTrack } from '@/types/tickTrack';

/** Noon in the tests' time zone. */
export const NOW = new Date('2027-06-14T12:00:00-04:00');

/** An ISO timestamp `hourOffset` hours after NOW. */
export function getTimestamp(hourOffset: number) {
  return new Date(NOW.getTime() + hourOffset * 3_600_000).toISOString();
}

export function buildCulprits(confidences: Partial<Record<CulpritCode, number>>) {
  return Object.entries(confidences).map(([culpritCode, confidence]) => ({
    culpritCode: culpritCode as CulpritCode,
    confidence,
    conceptId: null,
  }));
}

export function buildScanResult(overrides: Partial<ScanResult> = {}): ScanResult {
  return {
    scanId: randomUUID(),
    quality: 'good',
    qualityReason: null,
    modelVersion: 'test-model',
    triage: 'self_care',
    triageReasons: [],
    culprits: buildCulprits({ flea: 0.62, bedbug: 0.19, mosquito: 0.11, chigger: 0.06 }),
    ...overrides,
  };
}

export function buildPoorResult(qualityReason: QualityReason) {
  return buildScanResult({ quality: 'poor', qualityReason, culprits: [] });
}

export function buildTickResult() {
  return buildScanResult({ culprits: buildCulprits({ tick: 0.7, spider: 0.2 }) });
}

export function buildErrorResponse(code: ErrorCode, field: string | null = null): ErrorResponse {
  return { errors: [{ code, field, message: `Test error ${code}` }] };
}

/** The triage follows from the answers in `overrides`, as it does in the app. */
export function buildPendingScan(overrides: Partial<Scan> = {}): Scan {
  const { id = randomUUID(), createdAt = NOW.toISOString() } = overrides;
  const scan = createPendingScan(
    {
      id,
      createdAt,
      personLabel: null,
      bodySite: 'arm',
      hoursSinceNoticed: 6,
      symptoms: ['itch'],
      warningSigns: [],
      note: null,
      imageLocalUri: `photos/${id}.jpg`,
      imageSize: { width: 1024, height: 768 },
      parentScanId: null,
      ...overrides,
    },
    new Date(createdAt),
  );
  return { ...scan, ...overrides };
}

export function buildScan(overrides: Partial<Scan> = {}, result = buildScanResult()): Scan {
  return applyResult(markAnalyzing(buildPendingScan(overrides)), result);
}

export function buildFollowUp(firstScan: Scan, hoursLater: number, overrides: Partial<Scan> = {}) {
  return buildScan({
    parentScanId: firstScan.id,
    createdAt: new Date(Date.parse(firstScan.createdAt) + hoursLater * 3_600_000).toISOString(),
    hoursSinceNoticed: firstScan.hoursSinceNoticed + hoursLater,
    ...overrides,
  });
}

export function buildMeasurement(markWidthMm: number): Measurement {
  return {
    referenceCircle: { centerX: 200, centerY: 500, diameter: 100 },
    markCircle: { centerX: 500, centerY: 380, diameter: markWidthMm * 5 },
    referenceWidthMm: 20,
    markWidthMm,
  };
}

export function buildTickTrack(overrides: Partial<TickTrack> = {}): TickTrack {
  const details = { personLabel: null, bodySite: null, biteDate: '2027-06-14', removedDate: null };
  return { ...createTickTrack(randomUUID(), null, details), ...overrides };
}

/** A track on which a fever was reported at NOW. */
export function buildFeverTrack(overrides: Partial<TickTrack> = {}) {
  return addReport(buildTickTrack(overrides), 'tick_fever_reported', NOW);
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    plan: 'free',
    activeUntil: null,
    periodEndsAt: null,
    checkedAt: null,
    freeScansUsed: 0,
    customerId: randomUUID(),
    ...overrides,
  };
}

export function buildSubscription(overrides: Partial<Entitlement> = {}) {
  return buildEntitlement({
    plan: 'annual',
    activeUntil: getTimestamp(1000),
    checkedAt: getTimestamp(0),
    freeScansUsed: 1,
    ...overrides,
  });
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    disclaimerAccepted: true,
    region: 'US',
    emergencyNumber: '911',
    isEmergencyNumberConfirmed: true,
    trackingConsent: false,
    persons: [],
    appearance: 'system',
    ...overrides,
  };
}
