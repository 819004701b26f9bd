import type { EmergencyRegion } from '@/types/content';

import { EMERGENCY_REGIONS } from './emergencyRegions';

export function findRegion(regionCode: string | null): EmergencyRegion | undefined {
  return EMERGENCY_REGIONS.find(({ code }) => code === regionCode);
}

export function formatRegion(regionCode: string): string {
  return findRegion(regionCode)?.name ?? 'Country not set';
}
