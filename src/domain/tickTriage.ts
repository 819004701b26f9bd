import type { Scan } from '@/types/scan';
import type { TickTrack } from '@/types/tickTrack';
import type { ReasonCode, Triage } from '@/types/triage';

import { getOpenReasons } from './scanChain';
import { replaceRuleReasons } from './scanTransitions';
import { createTriage } from './triage';

const REPORT_REASONS: readonly ReasonCode[] = ['tick_ring_reported', 'tick_fever_reported'];

const BULLSEYE_REASONS: readonly ReasonCode[] = [
  ...REPORT_REASONS,
  'expanding_ring',
  'large_tick_mark',
];

/** Includes the open warnings of the track's scans, so a report never lowers an emergency. */
export function getTrackTriage(track: TickTrack, scans: Scan[]): Triage {
  return createTriage([...getReportReasons(track), ...getOpenReasons(scans)]);
}

export function applyTrackReports(scan: Scan, track: TickTrack): Scan {
  return replaceRuleReasons(scan, REPORT_REASONS, getReportReasons(track));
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

function getReportReasons(track: TickTrack): ReasonCode[] {
  const reasons: ReasonCode[] = [];
  if (track.rashRingReported) reasons.push('tick_ring_reported');
  if (track.feverReported) reasons.push('tick_fever_reported');
  return reasons;
}
