/** `undetermined` means that the system can still show its permission prompt. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  id: string;
  /** ISO instant. */
  fireAt: string;
  title: string;
  body: string;
  /** Deep link that a tap opens. */
  url: string;
}

/** Notifications that the phone schedules by itself, without a push service. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Makes `notifications` the only pending ones. */
  setSchedule(notifications: LocalNotification[]): Promise<void>;
  /** Removes the pending notifications and the delivered ones. */
  clear(): Promise<void>;
  /**
   * Calls `onTap` once for each tap, including the one that launched the app. Returns a function
   * that unsubscribes.
   */
  subscribeToTaps(onTap: (url: string) => void): () => void;
}
