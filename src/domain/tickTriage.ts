import type { Scan } from '@/types/scan';
import type { TickReport, TickTrack } from '@/types/tickTrack';
import type { ReasonCode, Triage } from '@/types/triage';

import { getOpenReasons } from './scanChain';
import { replaceRuleReasons } from './scanTransitions';
import { getOpenReports } from './tickTrack';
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
  return createTriage([...getReportReasons(track), ...getOpenReasons(scans)]);
}

/** The open reports on all of one person's tracks. */
export function getPersonReportReasons(
  tracks: TickTrack[],
  personLabel: string | null,
): ReasonCode[] {
  const personTracks = tracks.filter((track) => track.personLabel === personLabel);
  return createTriage(personTracks.flatMap(getReportReasons)).reasons;
}

/** The reason is removed first, so that a repeated report is open even after a review. */
export function addTickReport(scan: Scan, report: TickReport, now: Date): Scan {
  const reason = REPORT_REASONS[report];
  return {
    ...replaceRuleReasons(removeTickReport(scan, report), [], [reason]),
    reportTimes: { ...scan.reportTimes, [reason]: now.toISOString() },
  };
}

export function removeTickReport(scan: Scan, report: TickReport): Scan {
  return replaceRuleReasons(scan, [REPORT_REASONS[report]], []);
}

export function isTickResult(scan: Scan): boolean {
  return scan.culprits[0]?.culpritCode === 'tick';
}

export function isPossibleTickBite(scans: Scan[], track: TickTrack | undefined): boolean {
  return track !== undefined || scans.some(isTickResult);
}

export function needsBullseyeCard(
  reasons: ReasonCode[],
  scans: Scan[],
  track: TickTrack | undefined,
): boolean {
  return reasons.some(
    (reason) =>
      BULLSEYE_REASONS.includes(reason) || (reason === 'fever' && isPossibleTickBite(scans, track)),
  );
}

function getReportReasons(track: TickTrack): ReasonCode[] {
  return getOpenReports(track).map((report) => REPORT_REASONS[report]);
}
