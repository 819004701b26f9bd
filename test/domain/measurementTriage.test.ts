import { applyMeasurementRules } from '@/domain/measurementTriage';
import { getChainStatus } from '@/domain/scanChain';
import { getSizeChartLayout } from '@/domain/sizeChart';

import { buildFollowUp, buildMeasurement, buildScan } from '../support/factories';

/** Each follow-up is `[hours since the mark was noticed, width in mm, overrides]`. */
function buildChain(firstWidthMm, ...followUps) {
  const firstScan = buildScan({
    hoursSinceNoticed: 0,
    measurement: buildMeasurement(firstWidthMm),
  });
  return [
    firstScan,
    ...followUps.map(([hours, widthMm, overrides]) =>
      buildFollowUp(firstScan, hours, { measurement: buildMeasurement(widthMm), ...overrides }),
    ),
  ];
}

function getLatestReasons(chain, isTickBite = false) {
  return applyMeasurementRules(chain, isTickBite).at(-1).triageReasons;
}

test.each([
  { fromMm: 25, toMm: 30, hours: 48, expected: ['mark_growing'] },
  { fromMm: 25, toMm: 30, hours: 47, expected: [] },
  { fromMm: 26, toMm: 31, hours: 48, expected: [] },
  { fromMm: 10, toMm: 14, hours: 48, expected: [] },
  { fromMm: 10, toMm: 15, hours: 48, expected: ['mark_growing'] },
])(
  'a measurement growing from $fromMm to $toMm mm at $hours hours gives $expected',
  ({ fromMm, toMm, hours, expected }) => {
    expect(getLatestReasons(buildChain(fromMm, [hours, toMm]))).toEqual(expected);
  },
);

test('a measurement is compared with the smallest earlier one', () => {
  expect(getLatestReasons(buildChain(30, [48, 20], [72, 23], [96, 26]))).toEqual(['mark_growing']);
});

test('a measurement counts its age from the first scan when a follow-up states fewer hours', () => {
  const chain = buildChain(20, [72, 30, { hoursSinceNoticed: 0 }]);

  expect(getLatestReasons(chain)).toEqual(['mark_growing']);
});

test.each([
  { widthMm: 50, isTickBite: true, expected: ['large_tick_mark'] },
  { widthMm: 49, isTickBite: true, expected: [] },
  { widthMm: 50, isTickBite: false, expected: [] },
])(
  'a measurement of $widthMm mm with isTickBite $isTickBite gives $expected',
  ({ widthMm, isTickBite, expected }) => {
    expect(getLatestReasons(buildChain(widthMm), isTickBite)).toEqual(expected);
  },
);

test('a shrinking measurement leaves an earlier growth warning open', () => {
  const chain = applyMeasurementRules(buildChain(20, [48, 30], [96, 5]), false);

  expect(getChainStatus(chain)).toBe('see_doctor_soon');
});

test('correcting a measurement removes only the reason that it added', () => {
  const [firstScan, followUp] = applyMeasurementRules(
    buildChain(20, [48, 40, { symptoms: ['fever'] }]),
    false,
  );

  const reasons = getLatestReasons([firstScan, { ...followUp, measurement: buildMeasurement(21) }]);

  expect(reasons).toEqual(['fever']);
});

test('the measurement chart spaces points by time and scales them from zero', () => {
  const { points, baselineY } = getSizeChartLayout(buildChain(10, [24, 20], [96, 40]), {
    width: 460,
    height: 152,
  });

  expect(points.map(({ x, y }) => [x, baselineY - y])).toEqual([
    [30, 25],
    [130, 50],
    [430, 100],
  ]);
});

test('the measurement chart labels the widest of two overlapping points', () => {
  const { points } = getSizeChartLayout(buildChain(50, [1, 20], [96, 40]), {
    width: 300,
    height: 150,
  });

  expect(points.map(({ hasLabel }) => hasLabel)).toEqual([true, false, true]);
});
