import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { phoneNotifications } from './phoneNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const response = { notification: { request: { content: { data: { url: 'keel://today' } } } } };

describe('phoneNotifications', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the status %j to %s', async (status, expected) => {
    expo.getPermissionsAsync.mockResolvedValue(status);

    expect(await phoneNotifications.getPermission()).toBe(expected);
  });

  it('creates a channel for the permission prompt on Android only', async () => {
    await phoneNotifications.requestPermission();

    expect(expo.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it('replaces the pending notifications', async () => {
    const fireAt = '2027-01-11T09:30:00.000Z';

    await phoneNotifications.setSchedule([
      { id: 'task/1', fireAt, title: 'Call Ana', body: 'Due', url: 'keel://today' },
    ]);

    expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'task/1',
      content: { title: 'Call Ana', body: 'Due', sound: true, data: { url: 'keel://today' } },
      trigger: { type: 'date', date: new Date(fireAt), channelId: 'reminders' },
    });
  });

  it('reports and consumes the tap that launched the app', () => {
    expo.getLastNotificationResponse.mockReturnValueOnce(response);
    const onTap = jest.fn();

    phoneNotifications.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([['keel://today']]);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a tap while the app runs', () => {
    const onTap = jest.fn();
    phoneNotifications.subscribeToTaps(onTap);

    expo.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(onTap.mock.calls).toEqual([['keel://today']]);
  });
});
