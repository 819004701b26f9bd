import { openURL } from 'expo-linking';
import { useState } from 'react';

import { playHaptic } from '@/services/haptics';

import { useSetting } from './useSetting';

interface EmergencyCall {
  emergencyNumber: string;
  openDialer: () => void;
  hasDialerFailed: boolean;
}

export function useEmergencyCall(): EmergencyCall {
  const emergencyNumber = useSetting('emergencyNumber');
  const [hasDialerFailed, setHasDialerFailed] = useState(false);

  // `canOpenURL` is not consulted: it reports false for `tel:` on phones that can place the call.
  function openDialer(): void {
    playHaptic('warning');
    openURL(`tel:${emergencyNumber}`).catch(() => setHasDialerFailed(true));
  }

  return { emergencyNumber, openDialer, hasDialerFailed };
}
