import {
  calendarDateSchema,
  deriveId,
  goalTitleSchema,
  LIMITS,
  taskTitleSchema,
  type Proposal,
  type ProposalRow,
} from '@keel/core';
import { attempt, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { ModelFunction, TextResult } from '../services/model/modelProvider';
import type { UserData } from './context/userData';
import { truncateToLine } from './preview';
import type { Intent } from './records';

const MAX_ROW_COUNT = 30;

const changesSchema = z.object({
  newGoal: z
    .object({
      title: goalTitleSchema,
      reason: z.string().nullish().describe('Why it matters, in the words of the user'),
      targetDate: calendarDateSchema.nullish(),
    })
    .nullish()
    .describe('Only when no existing goal fits'),
  newTasks: z
    .array(
      z.object({
        title: taskTitleSchema.describe('One concrete action that starts with a verb'),
        goalId: z.string().nullish().describe('An existing goal; null for newGoal or no goal'),
        dueDate: calendarDateSchema.nullish(),
        contextNote: z.string().nullish().describe('When or where, such as "After lunch"'),
      }),
    )
    .default([]),
  completedTaskIds: z.array(z.string()).default([]).describe('Open tasks that the user has done'),
  rescheduledTasks: z
    .array(z.object({ taskId: z.string(), dueDate: calendarDateSchema }))
    .default([]),
});
type Changes = z.infer<typeof changesSchema>;

export const PROPOSE_CHANGES_FUNCTION: ModelFunction = {
  name: 'propose_changes',
  description: `Shows the user a card of changes to their goals and tasks, which they can edit and \
accept. Nothing changes until they accept, so never say that it has. Call it once, after writing \
your reply, when they describe something they want to achieve or have to do, say that they did one \
of their open tasks, or want to move one. Prefer three to seven tasks with realistic dates, the \
first small enough to do today. To make a task smaller, propose two to four steps of at most 20 \
minutes each. Use only ids from user_data, and do not repeat a task that exists or was proposed.`,
  parameters: changesSchema,
};

export interface ProposalContext {
  messageId: string;
  intent: Intent;
  userData: Pick<UserData, 'goals' | 'openTasks'>;
}

/**
 * Builds the proposal of a reply from its function calls. A malformed call, and a row whose id the
 * model was not given, are dropped. Returns null when nothing remains.
 */
export function buildProposal(
  functionCalls: TextResult['functionCalls'],
  context: ProposalContext,
): Proposal | null {
  const changes = parseChanges(functionCalls);
  const { messageId, intent } = context;
  const chosenGoalId = 'goalId' in intent ? intent.goalId : null;
  const newGoal =
    changes.newGoal && intent.type === 'chat'
      ? {
          id: deriveId('proposed_goal', messageId),
          title: changes.newGoal.title,
          reason: fitOptionalText(changes.newGoal.reason, LIMITS.goalReasonLength),
          targetDate: changes.newGoal.targetDate ?? null,
        }
      : null;
  const newTasks = changes.newTasks.map((task) =>
    // "Turn into tasks" and "Make it smaller" use the goal that the user chose, or none.
    intent.type === 'chat' ? task : { ...task, goalId: null },
  );
  const rows = [
    ...buildUpdateRows(changes, context),
    ...buildCreationRows(newTasks, newGoal?.id ?? chosenGoalId, context),
  ].slice(0, MAX_ROW_COUNT);
  return newGoal || rows.length > 0 ? { status: 'pending', newGoal, rows } : null;
}

/** Merges the valid calls, since some models make one call for each change. */
function parseChanges(functionCalls: TextResult['functionCalls']): Changes {
  const calls = functionCalls
    .filter(({ name }) => name === PROPOSE_CHANGES_FUNCTION.name)
    .map((call) => attempt(() => changesSchema.parse(JSON.parse(call.arguments)))[1])
    .filter((changes) => changes !== null);
  return {
    newGoal: calls.find(({ newGoal }) => newGoal)?.newGoal,
    newTasks: calls.flatMap(({ newTasks }) => newTasks),
    completedTaskIds: calls.flatMap(({ completedTaskIds }) => completedTaskIds),
    rescheduledTasks: calls.flatMap(({ rescheduledTasks }) => rescheduledTasks),
  };
}

function buildCreationRows(
  newTasks: Changes['newTasks'],
  defaultGoalId: string | null,
  { messageId, intent, userData }: ProposalContext,
): ProposalRow[] {
  const splitTaskId = intent.type === 'split_task' ? intent.taskId : null;
  return newTasks
    .filter(({ goalId }) => !goalId || userData.goals.some(({ id }) => id === goalId))
    .map(({ title, goalId, dueDate, contextNote }, index) => ({
      type: 'create_task',
      taskId: deriveId('proposed_task', messageId, String(index)),
      goalId: goalId || defaultGoalId,
      title,
      dueDate: dueDate ?? null,
      contextNote: fitOptionalText(contextNote, LIMITS.contextNoteLength),
      ...(splitTaskId && { splitTaskId }),
    }));
}

function buildUpdateRows(changes: Changes, { userData }: ProposalContext): ProposalRow[] {
  const { goals, openTasks } = userData;
  const knownTasks = [...openTasks, ...goals.flatMap(({ nextTask }) => nextTask ?? [])];
  const titleByTaskId = new Map(knownTasks.map(({ id, title }) => [id, title]));
  const updates = [
    ...changes.completedTaskIds.map((taskId) => ({ type: 'complete_task' as const, taskId })),
    ...changes.rescheduledTasks.map((task) => ({ type: 'reschedule_task' as const, ...task })),
  ];
  return uniqBy(updates, ({ taskId }) => taskId).flatMap((update) => {
    const title = titleByTaskId.get(update.taskId);
    return title ? [{ ...update, title }] : [];
  });
}

function fitOptionalText(text: string | null | undefined, maxLength: number): string | null {
  return truncateToLine(text ?? '', maxLength) || null;
}

/** Returns the text of a reply whose model called the function and wrote nothing. */
export function introduceProposal({ newGoal, rows }: Proposal, intent: Intent): string {
  if (intent.type === 'split_task') return 'Here it is in smaller steps. Start with the first one.';
  if (newGoal) return 'Here’s a plan. Change anything that doesn’t fit before you accept it.';
  if (rows.every(({ type }) => type === 'complete_task')) return 'Good. Shall I mark that as done?';
  if (rows.every(({ type }) => type === 'create_task')) {
    return 'Here are the tasks I see in that. Keep the ones you want.';
  }
  return 'Here’s what I’d change. Nothing moves until you accept it.';
}
