import { getHistorySections } from '@/domain/history';
import {
  getChainStatus,
  getEntryStatus,
  getOpenWarnings,
  groupScanChains,
} from '@/domain/scanChain';
import { getFollowUpAnswers } from '@/domain/scanDraft';
import { markReviewed, replaceRuleReasons } from '@/domain/scanTransitions';

import {
  buildFollowUp,
  buildPendingScan,
  buildScan,
  getTimestamp,
  NOW,
} from '../support/factories';

describe('grouping', () => {
  test('chains are ordered by their latest scan, and their scans by age', () => {
    const olderScan = buildScan({ createdAt: getTimestamp(-100) });
    const newerScan = buildScan({ createdAt: getTimestamp(-50) });
    const followUps = [buildFollowUp(olderScan, 10), buildFollowUp(olderScan, 90)];

    const chains = groupScanChains([followUps[1], newerScan, olderScan, followUps[0]]);

    expect(chains).toEqual([[olderScan, ...followUps], [newerScan]]);
  });

  test('the first scan heads its chain even when a follow-up is dated earlier', () => {
    const firstScan = buildScan();
    const followUp = buildFollowUp(firstScan, -2);

    expect(groupScanChains([firstScan, followUp])).toEqual([[firstScan, followUp]]);
  });

  test('follow-ups stay visible when their first scan is unreadable', () => {
    const missingScan = buildScan();
    const followUps = [buildFollowUp(missingScan, 1), buildFollowUp(missingScan, 2)];

    expect(groupScanChains(followUps)).toEqual([followUps]);
  });

  test.each([
    ['2027-06-08T00:00:00-04:00', 'recent'],
    ['2027-06-07T23:59:00-04:00', 'earlier'],
  ])('a scan of %s is in the %s section', (time, expected) => {
    const chain = [buildScan({ createdAt: new Date(time).toISOString() })];

    expect(getHistorySections([chain], NOW)).toEqual([{ key: expected, data: [chain] }]);
  });
});

describe('status', () => {
  const feverScan = buildScan({ symptoms: ['fever'] });

  test('a calm follow-up does not erase a warning', () => {
    expect(getChainStatus([feverScan, buildFollowUp(feverScan, 24)])).toBe('see_doctor_today');
  });

  test('a calm follow-up is not green in the timeline while an earlier warning is open', () => {
    const followUp = buildFollowUp(feverScan, 24);

    expect(getEntryStatus([feverScan, followUp], followUp)).toBe('no_new_warning');
  });

  test('an unsent follow-up raises the status', () => {
    const firstScan = buildScan();
    const followUp = buildPendingScan({ parentScanId: firstScan.id, symptoms: ['dizziness'] });

    expect(getChainStatus([firstScan, followUp])).toBe('emergency');
  });

  test('an unsent scan without warning signs is not green', () => {
    expect(getChainStatus([buildPendingScan()])).toBe('unanalyzed');
  });

  test('a green scan with an unsent follow-up is no longer green', () => {
    const firstScan = buildScan();

    expect(getChainStatus([firstScan, buildPendingScan({ parentScanId: firstScan.id })])).toBe(
      'unanalyzed',
    );
  });

  test('a warning seen by a clinician is closed but not green', () => {
    expect(getChainStatus([markReviewed(feverScan)])).toBe('reviewed');
  });

  test.each([
    [['itch'], 'self_care'],
    [['fever'], 'see_doctor_today'],
  ])('after a review, a follow-up with %j decides %s', (symptoms, expected) => {
    const followUp = buildFollowUp(feverScan, 24, { symptoms });

    expect(getChainStatus([markReviewed(feverScan), followUp])).toBe(expected);
  });

  test('a reason added to a reviewed scan opens a new warning', () => {
    const scan = replaceRuleReasons(markReviewed(feverScan), [], ['tick_ring_reported']);

    expect(getChainStatus([scan])).toBe('see_doctor_soon');
  });

  test('each open warning names the scan that it comes from', () => {
    const followUp = buildFollowUp(feverScan, 24, { symptoms: ['expanding_ring'] });

    expect(getOpenWarnings([feverScan, followUp])).toEqual([
      { reason: 'fever', scan: feverScan, occurredAt: feverScan.createdAt },
      { reason: 'expanding_ring', scan: followUp, occurredAt: followUp.createdAt },
    ]);
  });
});

test('a follow-up carries the site, person, personal risks and hours, but no symptom or note', () => {
  const scan = buildScan({
    bodySite: 'leg',
    personLabel: 'Maya',
    symptoms: ['fever'],
    warningSigns: ['high_risk_person', 'crusting'],
    note: 'At the lake',
  });

  expect(getFollowUpAnswers([scan], new Date(getTimestamp(48)))).toEqual({
    bodySite: 'leg',
    personLabel: 'Maya',
    hoursText: '54',
    symptoms: [],
    warningSigns: ['high_risk_person'],
    note: '',
  });
});

test('a follow-up counts its hours from the first scan, so rounding does not accumulate', () => {
  const scan = buildScan({ hoursSinceNoticed: 45 });
  const followUp = buildFollowUp(scan, 1.9, { hoursSinceNoticed: 46 });

  expect(getFollowUpAnswers([scan, followUp], new Date(getTimestamp(3.8))).hoursText).toBe('48');
});
