import { idSchema } from '@keel/core';
import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';
import { z } from 'zod';
import type { RootStackParamList } from './routes';

export const LINK_PREFIX = 'keel://';

const LINK_PATHS = {
  Home: {
    screens: {
      Chats: '',
      Today: 'today',
      Goals: 'goals',
      Playground: 'playground',
      Library: 'library',
      Memory: 'memory',
    },
  },
  Chat: 'chat/:conversationId?',
  GoalDetail: 'goals/:goalId',
  GoalEditor: 'goal-editor/:goalId?',
  WeeklyReview: 'review',
  TemplateForm: 'playground/:templateId',
  PromptEditor: 'prompt-editor/:promptId?',
  ArtifactViewer: 'artifacts/:artifactId',
  Credits: 'credits',
  CreditHistory: 'credits/history',
  Settings: 'settings',
  ReminderSettings: 'settings/reminders',
  DataExport: 'settings/export',
  DeleteAccount: 'settings/delete-account',
};

const linkParamsSchema = z
  .strictObject({
    artifactId: idSchema,
    conversationId: idSchema,
    goalId: idSchema,
    promptId: idSchema,
    templateId: z.string().regex(/^[\w-]{1,64}$/),
  })
  .partial()
  .optional();

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: { initialRouteName: 'Home', screens: LINK_PATHS },
  getStateFromPath: parseLinkPath,
};

/** Returns the navigation state for `link`, a path, or undefined if the path or an id is invalid. */
export function parseLinkPath(link: string): ReturnType<typeof getStateFromPath> {
  // Any app or page can send a link. Its query is dropped, as it would become route parameters.
  const path = link.replace(/[?#].*/, '');
  if (!/^[\w/-]*$/.test(path)) return undefined;
  const state = getStateFromPath(path, linking.config);
  const route = state && findFocusedRoute(state);
  if (!route || !linkParamsSchema.safeParse(route.params).success) return undefined;
  // An absent optional segment is parsed as a parameter whose value is undefined.
  if (route.params && Object.values(route.params).every(isUndefined)) delete route.params;
  return state;
}
