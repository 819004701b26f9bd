import { getCurrentHours, hasStaleAnswers, parseHours } from '@/domain/hours';

import { buildPendingScan, getTimestamp } from '../support/factories';

test.each([
  ['0', 0],
  [' 12', 12],
  ['12 ', 12],
  ['012', 12],
  ['12,5', 13],
  ['12.5', 13],
  ['12.', 12],
  ['.4', 0],
  ['１２', 12],
  ['720', 720],
])('%j is read as %d hours', (text, expected) => {
  expect(parseHours(text)).toBe(expected);
});

test.each(['', ' ', '721', '-1', 'twelve', '1e2', '0x10', '1.2.3', '1,000', '1.000'])(
  '%j is refused as hours',
  (text) => {
    expect(parseHours(text)).toBeNull();
  },
);

test.each([
  { hoursSinceNoticed: 6, elapsedHours: 30, expected: 36 },
  { hoursSinceNoticed: 700, elapsedHours: 30, expected: 720 },
  { hoursSinceNoticed: 6, elapsedHours: -30, expected: 6 },
])(
  '$hoursSinceNoticed hours become $expected after $elapsedHours hours',
  ({ hoursSinceNoticed, elapsedHours, expected }) => {
    const scan = buildPendingScan({ hoursSinceNoticed });

    expect(getCurrentHours(scan, new Date(getTimestamp(elapsedHours)))).toBe(expected);
  },
);

test.each([
  [0.99, false],
  [1, true],
])('answers that are %d hours old are stale: %s', (elapsedHours, expected) => {
  expect(hasStaleAnswers(buildPendingScan(), new Date(getTimestamp(elapsedHours)))).toBe(expected);
});
