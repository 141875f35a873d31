import { buildReminderSchedule } from '@keel/core';
import { focusManager } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function/debounce';
import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { LocalNotification } from '../services/notifications';
import { getServices } from '../services/services';
import type { AccountResource } from '../session/accountResource';
import { readClock, useClockStore } from '../stores/goals/clock';
import { getReplica, useGoalStore } from '../stores/goals/goalStore';
import { selectAllOpenTasks, selectGoals, selectGoalWithTasks } from '../stores/goals/selectors';
import { describeReminder } from './describeReminder';
import { refreshReminderPermission } from './reminderPermission';
import { loadReminderSettings, useReminderStore } from './reminderStore';

/** Keeps the calculation out of the frames in which an edit animates. */
const RESCHEDULE_DELAY_MS = 1_000;

let scheduledNotifications: LocalNotification[] | undefined;
/** Native updates run in sequence, so an earlier schedule never overwrites a later one. */
let nativeUpdates = Promise.resolve();
let unsubscribeCallbacks: (() => void)[] = [];

function buildNotifications(): LocalNotification[] {
  const { records } = getReplica();
  const reminders = buildReminderSchedule({
    ...readClock(),
    goals: selectGoals(records, 'active')
      .map((goal) => selectGoalWithTasks(records, goal))
      .map(({ goal, openTasks }) => ({ ...goal, hasOpenTask: openTasks.length > 0 })),
    tasks: selectAllOpenTasks(records),
    disabledKinds: useReminderStore.getState().settings.disabledKinds,
  });
  return reminders.map((reminder) => ({
    id: reminder.id,
    fireAt: reminder.fireAt,
    ...describeReminder(reminder),
  }));
}

const reschedule = debounce(() => {
  if (useReminderStore.getState().permission !== 'granted') return;
  const notifications = buildNotifications();
  if (isEqual(notifications, scheduledNotifications)) return;
  scheduledNotifications = notifications;
  nativeUpdates = nativeUpdates
    .then(() => getServices().notifications.setSchedule(notifications))
    // The next edit or return to the app tries again.
    .catch(() => (scheduledNotifications = undefined));
}, RESCHEDULE_DELAY_MS);

function handleFocusChange(isFocused: boolean): void {
  // The permission can change in the system's settings, and timers stop in the background.
  if (isFocused) refreshReminderPermission().catch(noop);
  else reschedule.flush();
}

export const reminderResource: AccountResource = {
  async start() {
    await loadReminderSettings();
    unsubscribeCallbacks = [
      useGoalStore.subscribe(() => reschedule()),
      useReminderStore.subscribe(() => reschedule()),
      useClockStore.subscribe(
        (clock, previousClock) => clock.today !== previousClock.today && reschedule(),
      ),
      focusManager.subscribe(handleFocusChange),
    ];
    refreshReminderPermission().catch(noop);
  },
  async stop() {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    reschedule.cancel();
    scheduledNotifications = undefined;
    useReminderStore.setState(useReminderStore.getInitialState());
    // A failure must not prevent signing out.
    nativeUpdates = nativeUpdates.then(() => getServices().notifications.clear()).catch(noop);
    await nativeUpdates;
  },
};
