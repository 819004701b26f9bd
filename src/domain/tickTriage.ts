import type { Scan } from '@/types/scan';
import { TICK_SIGNS, type TickTrack } from '@/types/tickTrack';
import type { ReasonCode, Triage } from '@/types/triage';

import { getOpenReasons } from './scanChain';
import { getOpenSigns } from './tickReports';
import { createTriage } from './triage';

const BULLSEYE_REASONS: readonly ReasonCode[] = [
  ...TICK_SIGNS,
  'expanding_ring',
  'large_tick_mark',
];

/** Includes the open warnings of the track's scans, so a report never lowers an emergency. */
export function getTrackTriage(track: TickTrack, scans: Scan[]): Triage {
  return createTriage([...getOpenSigns(track), ...getOpenReasons(scans)]);
}

/** The open reports on all of one person's tracks. */
export function getPersonReportReasons(
  tracks: TickTrack[],
  personLabel: string | null,
): ReasonCode[] {
  const personTracks = tracks.filter((track) => track.personLabel === personLabel);
  return createTriage(personTracks.flatMap(getOpenSigns)).reasons;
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
