import { useCallback, useEffect, useRef } from 'react';

import { showToast } from '@/services/toast';
import { refreshEntitlement } from '@/stores/actions/billing';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

/** Rechecks the subscription at launch, on return to the foreground and on a store update. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  // One toast per outage: the app also returns to the foreground after the picker and the dialer.
  const isOutageReported = useRef(false);

  const checkEntitlement = useCallback(async () => {
    try {
      await refreshEntitlement(billing);
      isOutageReported.current = false;
    } catch {
      if (!isOutageReported.current) showToast('Couldn’t reach the store to check your plan.');
      isOutageReported.current = true;
    }
  }, [billing]);

  useForegroundEffect(checkEntitlement);
  useEffect(() => {
    void checkEntitlement();
    return billing.subscribeToUpdates(checkEntitlement);
  }, [billing, checkEntitlement]);
}
