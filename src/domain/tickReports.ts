import type { Scan } from '@/types/scan';
import { TICK_SIGNS, type TickReport, type TickSign, type TickTrack } from '@/types/tickTrack';

import { replaceRuleReasons } from './scanTransitions';

/** The reported signs that are not marked as seen by a clinician. */
export function getOpenSigns({ reports }: Pick<TickTrack, 'reports'>): TickSign[] {
  return TICK_SIGNS.filter((sign) => reports.some((report) => isOpenReport(report, sign)));
}

export function addReport(track: TickTrack, sign: TickSign, now: Date): TickTrack {
  const report = { sign, reportedAt: now.toISOString(), isReviewed: false };
  return setReports(track, [...track.reports, report]);
}

/** An earlier report of the same sign that a clinician has seen is kept. */
export function withdrawReport(track: TickTrack, sign: TickSign): TickTrack {
  return setReports(
    track,
    track.reports.filter((report) => !isOpenReport(report, sign)),
  );
}

export function setReportsReviewed(track: TickTrack, isReviewed: boolean): TickTrack {
  return setReports(
    track,
    track.reports.map((report) => ({ ...report, isReviewed })),
  );
}

/** Makes the scan mirror the latest report of each sign, with its time and review state. */
export function applyTrackReports(scan: Scan, track: TickTrack): Scan {
  const latestReports = TICK_SIGNS.flatMap(
    (sign) => track.reports.findLast((report) => report.sign === sign) ?? [],
  );
  const unreportedScan = replaceRuleReasons(scan, TICK_SIGNS, []);
  return {
    ...replaceRuleReasons(
      unreportedScan,
      TICK_SIGNS,
      latestReports.map(({ sign }) => sign),
    ),
    reviewedReasons: [
      ...unreportedScan.reviewedReasons,
      ...latestReports.filter(({ isReviewed }) => isReviewed).map(({ sign }) => sign),
    ],
    reportTimes: Object.fromEntries(
      latestReports.map(({ sign, reportedAt }) => [sign, reportedAt]),
    ),
  };
}

function setReports(track: TickTrack, reports: TickReport[]): TickTrack {
  const rashRingReported = reports.some(({ sign }) => sign === 'tick_ring_reported');
  return { ...track, reports, rashRingReported };
}

function isOpenReport(report: TickReport, sign: TickSign): boolean {
  return report.sign === sign && !report.isReviewed;
}
