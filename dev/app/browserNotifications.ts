import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@keel/app/src/services/notifications';

/** Set it to `denied` in the browser's local storage to preview a refused permission. */
const PERMISSION_KEY = 'notificationPermission';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

let timers: ReturnType<typeof setTimeout>[] = [];
let handleTap: ((url: string) => void) | undefined;

async function getPermission(): Promise<NotificationPermission> {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'undetermined';
}

function showNotification({ title, body, url }: LocalNotification): void {
  if (window.confirm(`${title}\n${body}`)) handleTap?.(url);
}

async function setSchedule(notifications: LocalNotification[]): Promise<void> {
  for (const timer of timers) clearTimeout(timer);
  timers = notifications.flatMap((notification) => {
    const delayMs = Date.parse(notification.fireAt) - Date.now();
    return delayMs > MAX_TIMEOUT_MS ? [] : setTimeout(showNotification, delayMs, notification);
  });
}

/** Grants permission without a prompt, and shows each notification as a dialog of the open page. */
export const browserNotifications: Notifications = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },
  async openSystemSettings() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
  },
  setSchedule,
  clear: () => setSchedule([]),
  subscribeToTaps(onTap) {
    handleTap = onTap;
    return () => (handleTap = undefined);
  },
};
