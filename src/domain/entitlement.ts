import { millisecondsInHour } from 'date-fns/constants';

import type { Entitlement } from '@/types/entitlement';

const FREE_SCAN_LIMIT = 1;
export const ENTITLEMENT_CACHE_TTL_MS = 72 * millisecondsInHour;

/** `unconfirmed` is a subscription that the store must confirm before the next scan. */
export type ScanAccess = 'unlimited' | 'unconfirmed' | 'free_scan' | 'exhausted';

export function getScanAccess(entitlement: Entitlement, now: Date): ScanAccess {
  const { activeUntil, checkedAt, freeScansUsed } = entitlement;
  const wasActiveAtLastCheck =
    activeUntil !== null && checkedAt !== null && Date.parse(activeUntil) > Date.parse(checkedAt);
  if (!wasActiveAtLastCheck) {
    return freeScansUsed < FREE_SCAN_LIMIT ? 'free_scan' : 'exhausted';
  }

  // The absolute value stops a clock that was set back from extending the cache.
  const cacheAgeMs = Math.abs(now.getTime() - Date.parse(checkedAt));
  const isActive = Date.parse(activeUntil) > now.getTime();
  return isActive && cacheAgeMs <= ENTITLEMENT_CACHE_TTL_MS ? 'unlimited' : 'unconfirmed';
}

export function hasSubscription(access: ScanAccess): boolean {
  return access === 'unlimited' || access === 'unconfirmed';
}
