import { DRIFT_DAY_COUNT, type Reminder } from '@keel/core';
import { formatCount } from '../formatting/counts';
import { formatTimeOfDay } from '../formatting/dates';
import type { LocalNotification } from '../services/notifications';

type Description = Pick<LocalNotification, 'title' | 'body' | 'url'>;

/** Returns the text of the notification for `reminder`, and the screen that a tap opens. */
export function describeReminder(reminder: Reminder): Description {
  switch (reminder.kind) {
    case 'task': {
      const { title, dueTime, contextNote } = reminder.task;
      const dueText = dueTime ? `Due at ${formatTimeOfDay(dueTime)}` : 'Due today';
      return {
        title,
        body: contextNote ? `${dueText} · ${contextNote}` : dueText,
        url: 'keel://today',
      };
    }
    case 'morning_summary':
      return describeMorningSummary(reminder);
    case 'drift':
      return {
        title: reminder.goal.title,
        body:
          reminder.reason === 'target_date_passed'
            ? 'The target date has passed. Pick a new one, or finish what’s left.'
            : `Nothing done in ${DRIFT_DAY_COUNT} days. One small step gets it moving again.`,
        url: `keel://goals/${reminder.goal.id}`,
      };
    case 'weekly_review':
      return {
        title: 'Your weekly review',
        body: 'See what you got done, and decide what comes next.',
        url: 'keel://review',
      };
  }
}

function describeMorningSummary({
  dueTasks,
  overdueCount,
}: Extract<Reminder, { kind: 'morning_summary' }>): Description {
  const [firstTask] = dueTasks;
  if (!firstTask) {
    const title = formatCount(overdueCount, 'overdue task');
    return {
      title,
      body: 'Nothing new is due today, so it’s a good day to catch up.',
      url: 'keel://today',
    };
  }
  const dueText = `${formatCount(dueTasks.length, 'task')} today`;
  return {
    title: overdueCount > 0 ? `${dueText}, ${overdueCount} overdue` : dueText,
    body: `First up: ${firstTask.title}`,
    url: 'keel://today',
  };
}
