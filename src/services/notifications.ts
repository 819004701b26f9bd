import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationPermission,
  Notifications,
  Reminder,
  ScheduledReminder,
} from '@/types/services';

const CHANNEL_ID = 'tick-reminders';
/** iOS's limit. Later reminders are scheduled by the first reconciliation that has room. */
const MAX_SCHEDULED_COUNT = 64;
/** iOS truncates a trigger date to whole seconds, and rejects one that is not in the future. */
const MIN_SCHEDULE_DELAY_MS = 2000;

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted) return 'granted';
  // `status` is unusable here: from Android 13 it is `denied` before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tick check-ins',
    importance: ExpoNotifications.AndroidImportance.HIGH,
    lockscreenVisibility: ExpoNotifications.AndroidNotificationVisibility.PRIVATE,
  });
}

/** Replaces any scheduled notification that has the same `id`. */
async function scheduleReminder(
  { id, trackId, title, body }: Reminder,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { trackId } },
    trigger,
  });
}

async function replaceScheduledReminders(reminders: ScheduledReminder[]): Promise<void> {
  await createChannel();
  const scheduledRequests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  const upcomingReminders = reminders
    .filter(({ date }) => date.getTime() >= Date.now() + MIN_SCHEDULE_DELAY_MS)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);

  await Promise.all(
    scheduledRequests
      .filter(({ identifier }) => !upcomingReminders.some(({ id }) => id === identifier))
      .map(({ identifier }) => ExpoNotifications.cancelScheduledNotificationAsync(identifier)),
  );
  for (const reminder of upcomingReminders) {
    await scheduleReminder(reminder, {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.date,
      channelId: CHANNEL_ID,
    });
  }
}

function subscribeToReminderTaps(onTap: (trackId: string) => void): () => void {
  let lastDeliveryKey: string | undefined;

  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    // The library keeps the last response, which the next subscriber would otherwise receive.
    ExpoNotifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    const deliveryKey = `${notification.request.identifier}:${notification.date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;

    const trackId = notification.request.content.data?.trackId;
    if (typeof trackId === 'string') onTap(trackId);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    replaceScheduledReminders,
    subscribeToReminderTaps,
    dismissDeliveredReminders: ExpoNotifications.dismissAllNotificationsAsync,

    async requestPermission() {
      await createChannel();
      const { granted } = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },

    async showReminder(reminder) {
      await createChannel();
      await scheduleReminder(reminder, { channelId: CHANNEL_ID });
    },
  };
}
