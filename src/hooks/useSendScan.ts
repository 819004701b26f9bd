import { useMutation } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { sendScan } from '@/stores/actions/sendScan';
import { getCurrentScanAccess } from '@/stores/entitlementStore';

import { useServices } from './useServices';

/**
 * Returns a function that uploads a saved scan. With no scans left it opens the Paywall instead,
 * and uploads when the user comes back with a subscription.
 */
export function useSendScan(onStart?: (scanId: string) => void): (scanId: string) => void {
  const router = useRouter();
  const services = useServices();
  const isFocused = useIsFocused();
  const waitingScanId = useRef<string | null>(null);
  const { mutate: startUpload } = useMutation({
    mutationFn: (scanId: string) => {
      const completion = sendScan(services, scanId);
      onStart?.(scanId);
      return completion;
    },
  });

  const resumeWaitingScan = useEffectEvent(() => {
    const scanId = waitingScanId.current;
    waitingScanId.current = null;
    if (scanId && getCurrentScanAccess() === 'unlimited') startUpload(scanId);
  });
  useEffect(() => {
    if (isFocused) resumeWaitingScan();
  }, [isFocused]);

  return (scanId) => {
    if (getCurrentScanAccess() === 'exhausted') {
      waitingScanId.current = scanId;
      router.navigate({ pathname: '/paywall', params: { scanId } });
    } else {
      startUpload(scanId);
    }
  };
}
