import { getScanAccess } from '@/domain/entitlement';

import { buildEntitlement, buildSubscription, getTimestamp, NOW } from '../support/factories';

const ONE_SECOND_IN_HOURS = 1 / 3600;

test.each([
  [0, 'free_scan'],
  [1, 'exhausted'],
])('a free user who has used %d scans has %s access', (freeScansUsed, expected) => {
  expect(getScanAccess(buildEntitlement({ freeScansUsed }), NOW)).toBe(expected);
});

test.each([
  ['one second after now', ONE_SECOND_IN_HOURS, 'unlimited'],
  ['exactly now', 0, 'unconfirmed'],
])('a subscription active until %s is not assumed to have renewed', (_, hourOffset, expected) => {
  const entitlement = buildSubscription({
    activeUntil: getTimestamp(hourOffset),
    checkedAt: getTimestamp(-1),
  });

  expect(getScanAccess(entitlement, NOW)).toBe(expected);
});

test.each([
  { age: 'exactly 72 hours ago', hourOffset: -72, expected: 'unlimited' },
  { age: 'just over 72 hours ago', hourOffset: -72 - ONE_SECOND_IN_HOURS, expected: 'unconfirmed' },
  { age: 'far in the future', hourOffset: 100, expected: 'unconfirmed' },
])('a subscription checked $age is $expected', ({ hourOffset, expected }) => {
  const entitlement = buildSubscription({ checkedAt: getTimestamp(hourOffset) });

  expect(getScanAccess(entitlement, NOW)).toBe(expected);
});

test('a subscription that had already ended at the last check gives no access', () => {
  const entitlement = buildSubscription({
    activeUntil: getTimestamp(-5),
    checkedAt: getTimestamp(-1),
  });

  expect(getScanAccess(entitlement, NOW)).toBe('exhausted');
});
