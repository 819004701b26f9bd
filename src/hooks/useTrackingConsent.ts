import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';

import { showToast } from '@/services/toast';
import { settingsStore } from '@/stores/settingsStore';

import { useAction } from './useAction';
import { useSetting } from './useSetting';

interface TrackingConsent {
  hasConsent: boolean;
  setConsent: (isRequested: boolean) => void;
}

/** Consent needs both the switch and the system prompt. Android has no prompt and always grants. */
export function useTrackingConsent(): TrackingConsent {
  const hasConsent = useSetting('trackingConsent');
  const { run: setConsent } = useAction(async (isRequested: boolean) => {
    const trackingConsent = isRequested && (await requestTrackingPermissionsAsync()).granted;
    if (isRequested && !trackingConsent) showToast('Tracking is off in your phone’s Settings.');
    await settingsStore.saveChanges({ trackingConsent });
  });
  return { hasConsent, setConsent };
}
