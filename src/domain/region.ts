import type { EmergencyRegion } from '@/types/content';
import type { RegionSettings } from '@/types/settings';

/** Most mobile networks route 112, so it is offered, unconfirmed, for an unknown region. */
const FALLBACK_EMERGENCY_NUMBER = '112';

const CODES_BY_ABBREVIATION = new Map([
  ['uk', 'GB'],
  ['usa', 'US'],
  ['uae', 'AE'],
]);

export function getRegionSettings(region: EmergencyRegion | undefined): RegionSettings {
  return {
    region: region?.code ?? '',
    emergencyNumber: region?.emergencyNumber ?? FALLBACK_EMERGENCY_NUMBER,
    isEmergencyNumberConfirmed: region?.isCrossChecked ?? false,
  };
}

/** Matches a code, a common abbreviation or part of a name, ignoring case, accents and punctuation. */
export function searchRegions(
  regions: readonly EmergencyRegion[],
  query: string,
): EmergencyRegion[] {
  const searchKey = getSearchKey(query);
  const searchedCode = CODES_BY_ABBREVIATION.get(searchKey) ?? searchKey.toUpperCase();
  return regions.filter(
    ({ code, name }) => code === searchedCode || getSearchKey(name).includes(searchKey),
  );
}

/** Removes separators. Returns null unless 2 to 15 digits remain, after an optional "+". */
export function parseEmergencyNumber(text: string): string | null {
  const emergencyNumber = text.normalize('NFKC').replace(/[\s().-]/g, '');
  return /^\+?\d{2,15}$/.test(emergencyNumber) ? emergencyNumber : null;
}

function getSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.'’-]/g, '')
    .toLowerCase();
}
