import { getComparisonCodes, parseComparisonCodes } from '@/domain/lookalikes';
import { getConfidencePercent, rankCulprits } from '@/domain/ranking';

import { buildCulprits } from '../support/factories';

function getRankedCodes(confidences) {
  return rankCulprits('scan', buildCulprits(confidences)).map(({ culpritCode }) => culpritCode);
}

test('culprits are ranked from 1 by descending confidence', () => {
  expect(rankCulprits('scan', buildCulprits({ ant: 0.2, tick: 0.7 }))).toMatchObject([
    { rank: 1, culpritCode: 'tick' },
    { rank: 2, culpritCode: 'ant' },
  ]);
});

test('a confidence of 0.05 is kept and anything lower is dropped', () => {
  expect(getRankedCodes({ tick: 0.9, ant: 0.05, flea: 0.049 })).toEqual(['tick', 'ant']);
});

test('only the top five culprits are kept', () => {
  const codes = getRankedCodes({
    ant: 0.06,
    tick: 0.3,
    flea: 0.2,
    spider: 0.15,
    other: 0.1,
    bedbug: 0.09,
  });

  expect(codes).toEqual(['tick', 'flea', 'spider', 'other', 'bedbug']);
});

test.each([
  [0.616, 62],
  [0.4, 40],
  [0.398, 39],
])('a confidence of %d displays as %d percent', (confidence, expected) => {
  expect(getConfidencePercent(confidence)).toBe(expected);
});

test.each([
  ['bedbug', { bedbug: 0.6, spider: 0.3 }, ['flea', 'mosquito', 'bedbug']],
  ['spider', { spider: 0.5, ant: 0.2, tick: 0.1, flea: 0.1 }, ['spider', 'ant', 'tick']],
  ['tick', { spider: 0.5, tick: 0.4 }, ['tick', 'spider']],
  ['tick', { tick: 0.97 }, ['tick', 'flea', 'mosquito']],
])('comparing %s in %j shows %j', (culpritCode, confidences, expected) => {
  expect(getComparisonCodes(culpritCode, buildCulprits(confidences))).toEqual(expected);
});

test('unknown comparison codes give the classic table', () => {
  expect(parseComparisonCodes('dragon,tick')).toEqual(['flea', 'mosquito', 'bedbug']);
});
