import type { ReminderKind } from '@keel/core';
import { create } from 'zustand';
import { showErrorToast } from '../components/toastStore';
import type { NotificationPermission } from '../services/notifications';
import { accountStorage } from '../storage/accountStorage';

const STORAGE_KEY = 'reminderSettings';

interface ReminderSettings {
  disabledKinds: ReminderKind[];
  /** True once the app has shown the system's permission prompt. */
  hasPrompted: boolean;
}

interface ReminderState {
  /** Null until the system has been queried. */
  permission: NotificationPermission | null;
  settings: ReminderSettings;
}

export const useReminderStore = create<ReminderState>(() => ({
  permission: null,
  settings: { disabledKinds: [], hasPrompted: false },
}));

export async function loadReminderSettings(): Promise<void> {
  const serializedSettings = await accountStorage.getItem(STORAGE_KEY);
  if (!serializedSettings) return;
  useReminderStore.setState({ settings: JSON.parse(serializedSettings) as ReminderSettings });
}

export function updateReminderSettings(changes: Partial<ReminderSettings>): void {
  const settings = { ...useReminderStore.getState().settings, ...changes };
  useReminderStore.setState({ settings });
  accountStorage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(showErrorToast);
}

export function setReminderKindEnabled(kind: ReminderKind, isEnabled: boolean): void {
  const otherKinds = useReminderStore
    .getState()
    .settings.disabledKinds.filter((other) => other !== kind);
  updateReminderSettings({ disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
}
