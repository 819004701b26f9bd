import { getRegionCoins } from '@/content/coins';

test.each([
  ['US', 'Quarter', 24.26],
  ['CA', 'Quarter', 23.88],
  ['GB', '10p', 24.5],
  ['AU', '$1', 25],
  ['DE', '€1', 23.25],
  ['BG', '€1', 23.25],
  ['RE', '€1', 23.25],
])('the measurement coins of %s include the %s at %d mm', (regionCode, name, diameterMm) => {
  expect(getRegionCoins(regionCode)).toContainEqual({ name, diameterMm });
});

test.each(['JP', 'SE', ''])('region code "%s" has no measurement coins', (regionCode) => {
  expect(getRegionCoins(regionCode)).toEqual([]);
});
