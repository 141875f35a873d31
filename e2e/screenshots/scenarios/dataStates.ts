import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { TEST_ADDRESSES } from '../../../dev/stack/testStack';
import { setOffline } from '../../fixtures';
import {
  launchApp,
  openPath,
  pressControl,
  signInWithNewAccount,
  signInWithSampleData,
  type Scenario,
} from '../scenario';

const API_PATTERN = `${TEST_ADDRESSES.apiUrl}/**`;

/** The path of each screen that loads data. No record has the ids. */
const SCREEN_PATHS = {
  chats: '/',
  chat: `/chat/${randomUUID()}`,
  today: '/today',
  goals: '/goals',
  goal: `/goals/${randomUUID()}`,
  review: '/review',
  playground: '/playground',
  template: '/playground/unknown',
  library: '/library',
  prompt: `/prompt-editor/${randomUUID()}`,
  artifact: `/artifacts/${randomUUID()}`,
  memory: '/memory',
  credits: '/credits',
  'credit-history': '/credits/history',
  settings: '/settings',
  export: '/settings/export',
};

const EMPTY_TEXTS: Partial<Record<keyof typeof SCREEN_PATHS, string>> = {
  chats: 'Start your first conversation.',
  chat: 'This chat is gone',
  today: 'Nothing due today',
  goals: 'What are you working toward?',
  goal: 'This goal is gone',
  review: 'A quiet week',
  template: 'This template is gone',
  prompt: 'This prompt is gone',
  artifact: 'This artifact is gone',
  memory: 'Nothing remembered yet',
};

const EMPTY_TEXTS_BY_LIBRARY_TAB = {
  Images: 'No images yet',
  Videos: 'No videos yet',
  Audio: 'No audio yet',
  Prompts: 'No prompts yet',
  'To-dos': 'No to-dos yet',
};

/** Returns a scenario that opens every screen with nothing cached, after `arrangeNetwork`. */
function createUncachedScenario(
  directoryName: string,
  arrangeNetwork: (page: Page) => Promise<unknown>,
  getReadyContent: (page: Page) => Locator,
): Scenario {
  return async (page, inspect) => {
    await signInWithNewAccount(page);
    await arrangeNetwork(page);
    await launchApp(page);
    for (const [screenName, path] of Object.entries(SCREEN_PATHS)) {
      await openPath(page, path);
      await inspect(`${directoryName}/${screenName}`, getReadyContent(page));
    }
  };
}

export const dataStateScenarios: Record<string, Scenario> = {
  loading: createUncachedScenario(
    'loading',
    (page) => page.route(API_PATTERN, () => {}),
    (page) => page.getByRole('progressbar', { name: 'Loading' }),
  ),

  error: createUncachedScenario(
    'error',
    (page) => page.route(API_PATTERN, (route) => route.fulfill({ status: 503 })),
    (page) => page.getByRole('button', { name: 'Retry' }),
  ),

  'offline without a cache': createUncachedScenario(
    'offline-uncached',
    async (page) => {
      await page.route(API_PATTERN, (route) => route.abort());
      await launchApp(page);
      await setOffline(page, true);
    },
    (page) => page.getByText('back online'),
  ),

  async 'offline with a cache'(page, inspect) {
    await signInWithSampleData(page);
    await launchApp(page);
    await pressControl(page, 'Is the pricing too low');
    await page.getByText('You’re drifting').waitFor();
    await setOffline(page, true);
    await inspect('offline/chat', "You're offline.");
    for (const screenName of ['chats', 'today', 'goals', 'credits', 'settings'] as const) {
      await openPath(page, SCREEN_PATHS[screenName]);
      await inspect(`offline/${screenName}`, "You're offline.");
    }

    await openPath(page, SCREEN_PATHS.today);
    await pressControl(page, 'Easy 5 km run', 'checkbox');
    await openPath(page, SCREEN_PATHS.settings);
    await pressControl(page, 'Sign out');
    await inspect('offline/sign-out', 'Sign out and lose changes?');
  },

  async empty(page, inspect) {
    await signInWithNewAccount(page);
    await launchApp(page);
    for (const [screenName, text] of Object.entries(EMPTY_TEXTS)) {
      await openPath(page, SCREEN_PATHS[screenName]);
      await inspect(`empty/${screenName}`, text);
    }
    await openPath(page, SCREEN_PATHS.library);
    for (const [tabName, text] of Object.entries(EMPTY_TEXTS_BY_LIBRARY_TAB)) {
      await pressControl(page, tabName, 'tab');
      await inspect(`empty/library-${tabName.toLowerCase()}`, text);
    }
  },
};
