import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing/render';
import { useReminderStore } from '../../reminders/reminderStore';
import { getServices } from '../../services/services';
import { accountStorage } from '../../storage/accountStorage';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';

function renderWithPermission(permission) {
  useReminderStore.setState({ ...useReminderStore.getInitialState(), permission });
  return renderScreen('ReminderSettings', ReminderSettingsScreen);
}

it('enables every kind by default', async () => {
  await renderWithPermission('granted');

  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
});

it('disables one kind and stores the choice', async () => {
  await renderWithPermission('granted');

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Morning summary' }));

  expect(screen.getByRole('switch', { name: 'Morning summary' })).not.toBeChecked();
  expect(JSON.parse(await accountStorage.getItem('reminderSettings')).disabledKinds).toEqual([
    'morning_summary',
  ]);
});

it('hides the permission card once the user allows notifications', async () => {
  await renderWithPermission('undetermined');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Allow notifications' }));

  expect(screen.queryByText('Turn on notifications')).toBeNull();
});

it('opens the system settings when the permission was refused', async () => {
  await renderWithPermission('denied');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Open phone settings' }));

  expect(getServices().notifications.openSystemSettings).toHaveBeenCalledTimes(1);
});
