import { EMERGENCY_REGIONS } from '@/content/emergencyRegions';
import { parseEmergencyNumber, searchRegions } from '@/domain/region';

test.each([
  [' united  KING', 'GB'],
  ['gb', 'GB'],
  ['UK', 'GB'],
  ['usa', 'US'],
  ["cote d'ivoire", 'CI'],
])('searching for %j finds %s', (query, expectedCode) => {
  expect(searchRegions(EMERGENCY_REGIONS, query).map(({ code }) => code)).toContain(expectedCode);
});

test.each([
  ['000', '000'],
  [' 1-1-2 ', '112'],
  ['+44 (20) 7946', '+44207946'],
  ['9', null],
  ['911;ext', null],
  ['', null],
])('the emergency number %j is read as %j', (text, expected) => {
  expect(parseEmergencyNumber(text)).toBe(expected);
});
