import {
  goalEndpoints,
  type GoalFields,
  type Mutation,
  type SyncCursors,
  type SyncResponse,
  type TaskFields,
} from '@keel/core';
import { buildMutation } from '../../../../core/testing/goalRecords';
import type { ApiClient } from '../../../functions/apiClient';

export { buildGoalCreation, buildTaskCreation } from '../../../../core/testing/goalRecords';

export function syncGoals(
  client: ApiClient,
  mutations: Mutation[] = [],
  cursors: SyncCursors = {},
): Promise<SyncResponse> {
  return client.call(goalEndpoints.syncGoals, { mutations, cursors });
}

export function buildGoalUpdate(
  recordId: string,
  fields: Partial<GoalFields>,
  editedAt?: string,
): Mutation {
  return buildMutation({ type: 'update_goal', recordId, fields }, editedAt);
}

export function buildTaskUpdate(
  recordId: string,
  fields: Partial<TaskFields>,
  editedAt?: string,
): Mutation {
  return buildMutation({ type: 'update_task', recordId, fields }, editedAt);
}
