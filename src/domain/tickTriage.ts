import type { Scan } from '@/types/scan';
import { TICK_REPORTS, type TickReport, type TickTrack } from '@/types/tickTrack';
import type { ReasonCode, Triage } from '@/types/triage';

import { getOpenReasons } from './scanChain';
import { replaceRuleReasons } from './scanTransitions';
import { createTriage } from './triage';

const REPORT_REASONS: Record<TickReport, ReasonCode> = {
  rashRingReported: 'tick_ring_reported',
  feverReported: 'tick_fever_reported',
};

const BULLSEYE_REASONS: readonly ReasonCode[] = [
  ...Object.values(REPORT_REASONS),
  'expanding_ring',
  'large_tick_mark',
];

/** Includes the open warnings of the track's scans, so a report never lowers an emergency. */
export function getTrackTriage(track: TickTrack, scans: Scan[]): Triage {
  const reportReasons = TICK_REPORTS.filter((report) => track[report]).map(
    (report) => REPORT_REASONS[report],
  );
  return createTriage([...reportReasons, ...getOpenReasons(scans)]);
}

/** The reason is removed first, so that a repeated report is open even after a review. */
export function applyTickReport(scan: Scan, report: TickReport, isReported: boolean): Scan {
  const reason = REPORT_REASONS[report];
  const unreportedScan = replaceRuleReasons(scan, [reason], []);
  return isReported ? replaceRuleReasons(unreportedScan, [], [reason]) : unreportedScan;
}

export function isTickResult(scan: Scan): boolean {
  return scan.culprits[0]?.culpritCode === 'tick';
}

/** A fever calls for the bullseye card only when the mark is, or may be, a tick bite. */
export function needsBullseyeCard(
  reasons: ReasonCode[],
  scans: Scan[],
  track: TickTrack | undefined,
): boolean {
  const isTickBite = track !== undefined || scans.some(isTickResult);
  return reasons.some(
    (reason) => BULLSEYE_REASONS.includes(reason) || (isTickBite && reason === 'fever'),
  );
}
