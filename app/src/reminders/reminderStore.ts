import type { ReminderKind } from '@keel/core';
import { isString } from 'es-toolkit/predicate/isString';
import { z } from 'zod';
import { create } from 'zustand';
import { showErrorToast } from '../components/toastStore';
import type { NotificationPermission } from '../services/notifications';
import { accountStorage } from '../storage/accountStorage';
import { parseStoredJson } from '../storage/parseStoredJson';

const STORAGE_KEY = 'reminderSettings';

const reminderSettingsSchema = z.object({
  disabledKinds: z.array(z.custom<ReminderKind>(isString)),
  /** True once the app has shown the system's permission prompt. */
  hasPrompted: z.boolean(),
});

type ReminderSettings = z.output<typeof reminderSettingsSchema>;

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
  const settings = parseStoredJson(
    await accountStorage.getItem(STORAGE_KEY),
    reminderSettingsSchema,
  );
  if (settings) useReminderStore.setState({ settings });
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
