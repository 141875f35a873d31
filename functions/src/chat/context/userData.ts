import { toCalendarDate, type Message, type Task } from '@keel/core';
import { uniqBy } from 'es-toolkit';
import {
  readAttachedGoalContext,
  readGoalContext,
  type GoalContext,
  type GoalFacts,
} from '../../goals/goalContext';
import type { StoredUser } from '../../database/collections';
import { readMemoryContext } from '../../memory/memoryContext';
import type { Services } from '../../services/services';
import type { ConversationState, Turn } from '../records';
import { canRaiseDrift } from '../settleReply';

/** What the model is told about the user. */
export interface UserData {
  name: string | null;
  today: string;
  attachedGoalId: string | null;
  goals: GoalFacts[];
  openTasks: Task[];
  recentCompletions: Task[];
  lapseDayCount: number | null;
  memory: string[];
  dueDrift: Message['driftingGoals'];
}

/** Reads goals, tasks and memory in one round trip. A private conversation gets only its goal. */
export async function readUserData(
  services: Services,
  user: StoredUser,
  conversation: ConversationState,
  turn: Turn,
): Promise<UserData> {
  const { firestore, clock } = services;
  const { authId: userId, timeZone } = user;
  const { goalId } = conversation;
  const options = { userId, timeZone, now: clock.now() };
  const [attachedContext, activeContext, memoryItems] = await Promise.all([
    goalId ? readAttachedGoalContext(firestore, { ...options, goalId }) : null,
    conversation.private ? null : readGoalContext(firestore, options),
    conversation.private ? [] : readMemoryContext(services, userId),
  ]);
  const contexts = [attachedContext, activeContext].filter((context) => context !== null);
  const goals = mergeRecords(contexts, (context) => context.goals);
  return {
    name: conversation.private ? null : user.displayName,
    today: toCalendarDate(options.now, timeZone),
    attachedGoalId: goalId,
    goals,
    openTasks: mergeRecords(contexts, (context) => [
      ...context.overdueTasks,
      ...context.postponedTasks,
      ...context.openTasks,
    ]),
    recentCompletions: mergeRecords(contexts, (context) => context.recentCompletions),
    lapseDayCount: contexts.at(-1)?.lapseDayCount ?? null,
    memory: memoryItems.map(({ text }) => text),
    dueDrift: goals.flatMap(({ id, driftReason }) =>
      driftReason && canRaiseDrift(conversation, id, turn.userMessageId)
        ? [{ goalId: id, reason: driftReason }]
        : [],
    ),
  };
}

function mergeRecords<Item extends { id: string }>(
  contexts: GoalContext[],
  selectRecords: (context: GoalContext) => Item[],
): Item[] {
  return uniqBy(contexts.flatMap(selectRecords), ({ id }) => id);
}
