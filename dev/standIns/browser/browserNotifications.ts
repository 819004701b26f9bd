import Toast from 'react-native-toast-message';

import type { NotificationPermission, Notifications } from '@/types/services';

const PERMISSION_KEY = 'dev:notificationPermission';
const SCHEDULE_KEY = 'dev:scheduledReminders';

async function getPermission(): Promise<NotificationPermission> {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

export function createBrowserNotifications(): Notifications {
  const tapListeners = new Set<(trackId: string) => void>();

  return {
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === 'denied') return 'denied';
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return 'granted';
    },

    async showReminder({ trackId, title, body }) {
      Toast.show({
        type: 'info',
        text1: title,
        text2: body,
        onPress: () => {
          Toast.hide();
          tapListeners.forEach((listener) => listener(trackId));
        },
      });
    },

    // The schedule is stored for inspection and never fires.
    async replaceScheduledReminders(reminders) {
      localStorage.setItem(SCHEDULE_KEY, JSON.stringify(reminders));
    },

    dismissDeliveredReminders: async () => Toast.hide(),

    subscribeToReminderTaps(onTap) {
      tapListeners.add(onTap);
      return () => {
        tapListeners.delete(onTap);
      };
    },
  };
}
