import { useStore } from 'zustand';

import { getScanAccess, type ScanAccess } from '@/domain/entitlement';
import { entitlementStore } from '@/stores/entitlementStore';
import type { Entitlement } from '@/types/entitlement';

import { useNow } from './useNow';

export function useEntitlement(): Entitlement {
  return useStore(entitlementStore.state);
}

export function useScanAccess(): ScanAccess {
  return getScanAccess(useEntitlement(), useNow());
}
