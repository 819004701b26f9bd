import { randomUUID } from 'expo-crypto';

import { getScanAccess, type ScanAccess } from '@/domain/entitlement';
import { type Entitlement, entitlementSchema } from '@/types/entitlement';

import { createValueStore } from './createValueStore';

export const entitlementStore = createValueStore<Entitlement>(
  'entitlement',
  entitlementSchema,
  () => ({
    plan: 'free',
    activeUntil: null,
    periodEndsAt: null,
    checkedAt: null,
    freeScansUsed: 0,
    customerId: randomUUID(),
  }),
);

export function getCurrentScanAccess(): ScanAccess {
  return getScanAccess(entitlementStore.getValue(), new Date());
}
