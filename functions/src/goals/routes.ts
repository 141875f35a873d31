import { goalEndpoints } from '@keel/core';
import { uniqBy } from 'es-toolkit';
import { parseChangeCursor, readChanges } from '../database/readChanges';
import { defineRoute, type Route } from '../http/route';
import { applyMutations } from './applyMutations';
import { getGoalCollection, getTaskCollection } from './records';

/** `applyMutations` serialises the writes of one user. */
const FEED_OPTIONS = { pageSize: 500, overlapMs: 0 };

export const goalRoutes: Route[] = [
  defineRoute(goalEndpoints.syncGoals, async ({ services, userId, input }) => {
    const { firestore, clock } = services;
    const { mutations, cursors } = input;
    // An invalid cursor must fail the request before anything is written.
    for (const [name, cursor] of Object.entries(cursors)) {
      if (cursor) parseChangeCursor(cursor, `cursors.${name}`);
    }
    const result = await applyMutations(firestore, { userId, mutations, now: clock.now() });
    const [goalChanges, taskChanges] = await Promise.all([
      readChanges(getGoalCollection(firestore, userId), {
        cursor: cursors.goals,
        ...FEED_OPTIONS,
      }),
      readChanges(getTaskCollection(firestore, userId), {
        cursor: cursors.tasks,
        ...FEED_OPTIONS,
      }),
    ]);
    return {
      // `uniqBy` keeps the first of two versions, which is the one that was read later.
      goals: uniqBy([...goalChanges.items, ...result.goals], (goal) => goal.id),
      tasks: uniqBy([...taskChanges.items, ...result.tasks], (task) => task.id),
      rejections: result.rejections,
      cursors: { goals: goalChanges.cursor, tasks: taskChanges.cursor },
      hasMore: goalChanges.hasMore || taskChanges.hasMore,
    };
  }),
];
