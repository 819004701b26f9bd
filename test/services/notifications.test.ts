import { addHours } from 'date-fns/addHours';
import { Platform } from 'react-native';

import { createNotifications } from '@/services/notifications';

const mockRequests = new Map();
let mockLastResponse: unknown = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  dismissAllNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockRequests.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => {
    mockLastResponse = null;
  },
}));

const library = jest.requireMock('expo-notifications');

function buildReminder(id: string, delayHours = 1) {
  return {
    id,
    trackId: 'track-1',
    title: 'Tick check-in',
    body: 'Day 3',
    date: addHours(new Date(), delayHours),
  };
}

function buildResponse(data: object = { trackId: 'track-1' }) {
  return { notification: { date: 1, request: { identifier: 'day-3', content: { data } } } };
}

function emitResponse(response: object) {
  library.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  mockRequests.clear();
  mockLastResponse = null;
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('getPermission maps %j to %s', async (response, expectedPermission) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotifications().getPermission()).toBe(expectedPermission);
  });

  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('requestPermission maps granted %s to %s', async (granted, expectedPermission) => {
    library.requestPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });

    expect(await createNotifications().requestPermission()).toBe(expectedPermission);
  });
});

describe('display', () => {
  test('showReminder delivers without a date', async () => {
    await createNotifications().showReminder(buildReminder('day-3'));

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'day-3',
      content: { title: 'Tick check-in', body: 'Day 3', sound: true, data: { trackId: 'track-1' } },
      trigger: { channelId: 'tick-reminders' },
    });
  });

  test('creates a private lock-screen channel on Android only', async () => {
    const channel = { lockscreenVisibility: library.AndroidNotificationVisibility.PRIVATE };
    const expectedCalls = Platform.OS === 'android' ? [['tick-reminders', channel]] : [];

    await createNotifications().showReminder(buildReminder('day-3'));

    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(expectedCalls);
  });

  test('shows a banner while the app is in the foreground', async () => {
    createNotifications();

    const behavior = await library.setNotificationHandler.mock.lastCall[0].handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('replaceScheduledReminders', () => {
  test('schedules a reminder at its date', async () => {
    const reminder = buildReminder('day-3');

    await createNotifications().replaceScheduledReminders([reminder]);

    expect(mockRequests.get('day-3').trigger).toEqual({
      type: 'date',
      date: reminder.date,
      channelId: 'tick-reminders',
    });
  });

  test('cancels the reminders of an earlier launch that are not listed', async () => {
    await createNotifications().replaceScheduledReminders([
      buildReminder('day-3'),
      buildReminder('day-7'),
    ]);

    await createNotifications().replaceScheduledReminders([buildReminder('day-7')]);

    expect([...mockRequests.keys()]).toEqual(['day-7']);
  });

  test('omits a reminder whose date is not in the future', async () => {
    await createNotifications().replaceScheduledReminders([
      buildReminder('day-3', 0),
      buildReminder('day-7'),
    ]);

    expect([...mockRequests.keys()]).toEqual(['day-7']);
  });

  test('keeps the 64 soonest reminders', async () => {
    const reminders = Array.from({ length: 70 }, (_value, index) =>
      buildReminder(`id-${index}`, index + 1),
    );

    await createNotifications().replaceScheduledReminders(reminders.toReversed());

    expect([...mockRequests.keys()]).toEqual(reminders.slice(0, 64).map(({ id }) => id));
  });
});

test('dismissDeliveredReminders clears the notification tray', async () => {
  await createNotifications().dismissDeliveredReminders();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describe('subscribeToReminderTaps', () => {
  const onTap = jest.fn();

  test('reports the track of a tapped reminder', () => {
    createNotifications().subscribeToReminderTaps(onTap);

    emitResponse(buildResponse());

    expect(onTap.mock.calls).toEqual([['track-1']]);
  });

  test('reports the launching tap to the first subscriber only', () => {
    mockLastResponse = buildResponse();
    const notifications = createNotifications();

    notifications.subscribeToReminderTaps(onTap);
    notifications.subscribeToReminderTaps(onTap);

    expect(onTap.mock.calls).toEqual([['track-1']]);
  });

  test('reports the launching tap once when it also arrives as an event', () => {
    mockLastResponse = buildResponse();
    createNotifications().subscribeToReminderTaps(onTap);

    emitResponse(buildResponse());

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test('ignores a notification that has no trackId', () => {
    createNotifications().subscribeToReminderTaps(onTap);

    emitResponse(buildResponse({}));

    expect(onTap).not.toHaveBeenCalled();
  });
});
