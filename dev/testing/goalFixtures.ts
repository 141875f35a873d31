import { MAX_MUTATIONS_PER_SYNC, type Goal, type Task } from '@keel/core';
import { applyMutations } from '@keel/functions/goals/applyMutations';
import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { buildGoalCreation, buildTaskCreation } from '../../core/testing/goalRecords';

export { buildGoal, buildTask } from '../../core/testing/goalRecords';

/** Stores the records through the sync logic, which derives their counts and `lastProgressAt`. */
export async function seedGoals(
  firestore: Firestore,
  userId: string,
  { goals = [], tasks = [], now = new Date() }: { goals?: Goal[]; tasks?: Task[]; now?: Date },
): Promise<void> {
  const creations = [...goals.map(buildGoalCreation), ...tasks.map(buildTaskCreation)];
  for (const mutations of chunk(creations, MAX_MUTATIONS_PER_SYNC)) {
    const { rejections } = await applyMutations(firestore, { userId, mutations, now });
    if (rejections[0]) throw new Error(`Seeding was rejected: ${rejections[0].message}`);
  }
}
