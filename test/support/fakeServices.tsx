import { TextInput } from 'react-native';

import type { DateInputProps, NotificationPermission, Reminder } from '@/types/services';

export const BLURRED_PHOTO_URI = 'file:///cache/blurred.jpg';

/** A photo's content is the URI that it first came from, so a test can tell which copy it is. */
export function createFakeFileStorage() {
  const photos = new Map<string, string>();
  const fileStorage = {
    photos,
    documentUri: 'file:///documents/',
    savePhoto: jest.fn(async (sourceUri, scanId) => {
      const sourcePath = sourceUri.replace(fileStorage.documentUri, '');
      photos.set(`photos/${scanId}.jpg`, photos.get(sourcePath) ?? sourceUri);
      return `photos/${scanId}.jpg`;
    }),
    getPhotoUri: (photoPath) => fileStorage.documentUri + photoPath,
    hasPhoto: (photoPath) => photos.has(photoPath),
    listPhotoPaths: () => [...photos.keys()],
    readPhotoBase64: async (photoPath) => btoa(photos.get(photoPath)),
    createUploadPart: (photoPath) => new File([photos.get(photoPath)], 'scan.jpg'),
    deletePhoto: async (photoPath) => void photos.delete(photoPath),
    deleteAllPhotos: async () => photos.clear(),
    writeTemporaryPhoto: async () => BLURRED_PHOTO_URI,
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
  return fileStorage;
}

export function createFakeNotifications() {
  let tapListener;
  const notifications = {
    permission: 'undetermined' as NotificationPermission,
    shownReminders: [] as Reminder[],
    scheduledReminders: [],
    /** Set before launch to simulate a cold start from a notification. */
    launchTrackId: null as string | null,
    tapReminder: (reminder: Reminder) => tapListener(reminder.trackId),

    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.permission;
    },
    showReminder: async (reminder) => void notifications.shownReminders.push(reminder),
    async replaceScheduledReminders(reminders) {
      notifications.scheduledReminders = reminders;
    },
    async dismissDeliveredReminders() {
      notifications.shownReminders = [];
    },
    subscribeToReminderTaps(onTap) {
      tapListener = onTap;
      if (notifications.launchTrackId) onTap(notifications.launchTrackId);
      notifications.launchTrackId = null;
      return () => {};
    },
  };
  return notifications;
}

export function FakeDateInput({ label, value, onChange }: DateInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
