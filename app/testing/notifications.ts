import type { NotificationPermission, Notifications } from '../src/services/notifications';

/** Returns mocked notifications, whose permission prompt is answered with "Allow". */
export function createMockNotifications(
  permission: NotificationPermission = 'undetermined',
): jest.Mocked<Notifications> {
  return {
    getPermission: jest.fn().mockResolvedValue(permission),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    setSchedule: jest.fn().mockResolvedValue(undefined),
    clear: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps: jest.fn().mockReturnValue(() => {}),
  };
}
