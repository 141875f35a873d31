import { proposalStatusResource } from '../api/proposals';
import { queryCacheResource } from '../api/queryCache';
import { reminderResource } from '../reminders/reminderResource';
import { fileCacheResource } from '../storage/fileCacheResource';
import { chatResource } from '../stores/chat/chatResource';
import { goalResource } from '../stores/goals/goalResource';
import type { AccountResource } from './accountResource';
import { timeZoneResource } from './timeZone';

/** In start order: a resource may read the state of those before it. */
export const ACCOUNT_RESOURCES: AccountResource[] = [
  queryCacheResource,
  timeZoneResource,
  goalResource,
  chatResource,
  proposalStatusResource,
  reminderResource,
  fileCacheResource,
];
