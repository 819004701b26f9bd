import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '@/services/toast';
import { syncReminders } from '@/stores/actions/syncReminders';

import { useForegroundEffect } from './useForegroundEffect';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';
import { useTickTracks } from './useTickTracks';

/** Keeps scheduled notifications equal to the stored tracks, and opens a track when one is tapped. */
export function useReminderSync(): void {
  const router = useRouter();
  const { notifications } = useServices();
  const tracks = useTickTracks();
  const { permission } = useNotificationPermission();
  const { mutate: requestSync } = useMutation({
    mutationFn: () => syncReminders(notifications),
    // Mutations that share a scope run one at a time.
    scope: { id: 'reminders' },
    onError: () => showToast('Tick reminders couldn’t be set. Check-ins still show in the app.'),
  });

  useEffect(() => requestSync(), [requestSync, tracks, permission]);
  // The time zone can change while the app is in the background.
  useForegroundEffect(requestSync);
  useEffect(
    () => notifications.subscribeToReminderTaps((trackId) => router.navigate(`/tracks/${trackId}`)),
    [notifications, router],
  );
}
