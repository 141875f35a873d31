import { toCalendarDate, type Goal, type Task } from '@keel/core';
import { addDays } from 'date-fns';
import { buildGoal, buildTask } from '../testing/goalFixtures';

/** Returns three active goals with history, the first of them drifting, and a finished one. */
export function buildSampleGoals(now: Date, timeZone: string): { goals: Goal[]; tasks: Task[] } {
  const getInstant = (dayOffset: number): string => addDays(now, dayOffset).toISOString();
  const getDate = (dayOffset: number): string => toCalendarDate(addDays(now, dayOffset), timeZone);
  const goals: Goal[] = [];
  const tasks: Task[] = [];

  /** `completions` maps each completed task's title to the day offset of its completion. */
  function addGoal(
    fields: Partial<Goal>,
    completions: Record<string, number>,
    openTasks: Partial<Task>[],
  ): void {
    const goal = buildGoal(fields);
    const sharedFields = { goalId: goal.id, createdAt: goal.createdAt };
    goals.push(goal);
    for (const [title, dayOffset] of Object.entries(completions)) {
      tasks.push(buildTask({ ...sharedFields, title, completedAt: getInstant(dayOffset) }));
    }
    tasks.push(...openTasks.map((task) => buildTask({ ...sharedFields, ...task })));
  }

  addGoal(
    {
      title: 'Launch the beta',
      reason: 'I want ten paying users before I quit my job.',
      targetDate: getDate(41),
      createdAt: getInstant(-26),
    },
    {
      'Write the one-line pitch': -21,
      'Build the booking page': -14,
      'List 15 people to call': -8,
    },
    [
      { title: 'Book five customer calls', dueDate: getDate(-3), postponeCount: 3 },
      { title: 'Choose a price', dueDate: getDate(11) },
      { title: 'Publish the landing page', dueDate: getDate(25) },
      { title: 'Invite the first 20 users', dueDate: getDate(39) },
    ],
  );
  addGoal(
    {
      title: 'Run a half marathon',
      reason: 'I want to feel strong again.',
      targetDate: getDate(83),
      createdAt: getInstant(-24),
    },
    {
      'Buy running shoes': -20,
      'Pick a training plan': -15,
      'Run 3 km': -10,
      'Sign up for the race': -5,
      'Run 4 km': -3,
      'Stretch for 15 minutes': -1,
    },
    [
      { title: 'Easy 5 km run', dueDate: getDate(0), contextNote: 'after work' },
      { title: 'Run 10 km without stopping', dueDate: getDate(30) },
      { title: 'Long run of 18 km', dueDate: getDate(66) },
    ],
  );
  addGoal(
    { title: 'Pass Spanish B1', createdAt: getInstant(-18) },
    { 'Take a placement test': -12, 'Learn the past tenses': -5, 'Find a tandem partner': -2 },
    [
      { title: 'Review 20 flashcards', dueDate: getDate(0), recurrence: { frequency: 'daily' } },
      { title: 'Book the exam', dueDate: getDate(9) },
    ],
  );
  addGoal(
    { title: 'File last year’s taxes', status: 'done', createdAt: getInstant(-40) },
    { 'Collect the receipts': -35, 'Send the return': -30 },
    [],
  );
  tasks.push(buildTask({ title: 'Send the invoice', completedAt: getInstant(0) }));
  tasks.push(buildTask({ title: 'Renew the passport' }));
  return { goals, tasks };
}
