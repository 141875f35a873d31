import { noop } from 'es-toolkit/function/noop';
import { getServices } from '../services/services';
import { updateReminderSettings, useReminderStore } from './reminderStore';

export async function refreshReminderPermission(): Promise<void> {
  useReminderStore.setState({ permission: await getServices().notifications.getPermission() });
}

export async function showPermissionPrompt(): Promise<void> {
  updateReminderSettings({ hasPrompted: true });
  useReminderStore.setState({ permission: await getServices().notifications.requestPermission() });
}

/** Shows the system's prompt on the first call only. After that, the Reminders screen offers it. */
export async function requestReminderPermission(): Promise<void> {
  const { permission, settings } = useReminderStore.getState();
  if (permission === 'undetermined' && !settings.hasPrompted)
    await showPermissionPrompt().catch(noop);
}
