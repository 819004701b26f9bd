import { EMERGENCY_REGIONS } from '@/content/emergencyRegions';

function findRegion(regionCode: string) {
  return EMERGENCY_REGIONS.find((region) => region.code === regionCode);
}

test.each([
  ['AU', '000'],
  ['TM', '003'],
])('%s keeps the leading zeros of %s', (regionCode, expectedNumber) => {
  expect(findRegion(regionCode)?.emergencyNumber).toBe(expectedNumber);
});

test.each([
  ['NO', '113'],
  ['KR', '119'],
  ['SG', '995'],
])('%s has the ambulance number %s instead of the police number', (regionCode, expectedNumber) => {
  expect(findRegion(regionCode)?.emergencyNumber).toBe(expectedNumber);
});

test('a region with no dependable source has 112, marked as not cross-checked', () => {
  expect(findRegion('CD')).toMatchObject({ emergencyNumber: '112', isCrossChecked: false });
});

test('every emergency number contains only digits', () => {
  const invalidRegions = EMERGENCY_REGIONS.filter(
    (region) => !/^\d+$/.test(region.emergencyNumber),
  );

  expect(invalidRegions).toEqual([]);
});

test('region codes are unique', () => {
  const regionCodes = new Set(EMERGENCY_REGIONS.map((region) => region.code));

  expect(regionCodes.size).toBe(EMERGENCY_REGIONS.length);
});

test('regions are sorted by English name', () => {
  const names = EMERGENCY_REGIONS.map((region) => region.name);

  expect(names).toEqual([...names].sort(new Intl.Collator('en').compare));
});
