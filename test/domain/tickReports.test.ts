import { getChainStatus } from '@/domain/scanChain';
import {
  addReport,
  applyTrackReports,
  setReportsReviewed,
  withdrawReport,
} from '@/domain/tickReports';
import { getTrackTriage, needsBullseyeCard } from '@/domain/tickTriage';

import {
  buildFeverTrack,
  buildFollowUp,
  buildScan,
  buildTickResult,
  buildTickTrack,
  getTimestamp,
  NOW,
} from '../support/factories';

const reviewedTrack = setReportsReviewed(buildFeverTrack(), true);

test.each(['tick_ring_reported', 'tick_fever_reported'])(
  '%s raises the track and its scan',
  (sign) => {
    const track = addReport(buildTickTrack(), sign, NOW);

    expect(getTrackTriage(track, []).level).toBe('see_doctor_soon');
    expect(applyTrackReports(buildScan(), track).triage).toBe('see_doctor_soon');
  },
);

test('a ring report sets rashRingReported', () => {
  expect(addReport(buildTickTrack(), 'tick_ring_reported', NOW).rashRingReported).toBe(true);
});

test('a report never lowers an emergency', () => {
  const scan = buildScan({ symptoms: ['dizziness'] });

  expect(getTrackTriage(buildFeverTrack(), [scan]).level).toBe('emergency');
  expect(applyTrackReports(scan, buildFeverTrack()).triage).toBe('emergency');
});

test('a scan added later takes the time of the report', () => {
  const scan = applyTrackReports(buildScan({ createdAt: getTimestamp(100) }), buildFeverTrack());

  expect(scan.reportTimes).toEqual({ tick_fever_reported: NOW.toISOString() });
});

test('withdrawing a report keeps the same symptom from the scan itself', () => {
  const track = buildFeverTrack();
  const scan = applyTrackReports(buildScan({ symptoms: ['fever'] }), track);

  const { triageReasons } = applyTrackReports(scan, withdrawReport(track, 'tick_fever_reported'));

  expect(triageReasons).toEqual(['fever']);
});

test('withdrawing a repeated report keeps the one that a clinician saw', () => {
  const track = addReport(reviewedTrack, 'tick_fever_reported', NOW);

  expect(withdrawReport(track, 'tick_fever_reported')).toEqual(reviewedTrack);
});

test.each([
  ['before', 24, 'reviewed'],
  ['after', 124, 'self_care'],
])(
  'with a reviewed report, a calm follow-up from %s it at %d hours gives %s',
  (_, hoursLater, expected) => {
    const scan = applyTrackReports(buildScan({ createdAt: getTimestamp(-100) }), reviewedTrack);

    expect(getChainStatus([scan, buildFollowUp(scan, hoursLater)])).toBe(expected);
  },
);

test.each([
  ['fever', 'tick', true],
  ['fever', 'flea', false],
  ['expanding_ring', 'flea', true],
])('%s on a %s result needs the bullseye card: %s', (reason, culprit, expected) => {
  const scan = buildScan({}, culprit === 'tick' ? buildTickResult() : undefined);

  expect(needsBullseyeCard([reason], [scan], undefined)).toBe(expected);
});
