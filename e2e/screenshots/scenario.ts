import type { Locator, Page } from '@playwright/test';
import { createAccount, type SignedInClient } from '../../dev/functions/accounts';
import { buildSampleGoals } from '../../dev/seed/sampleGoals';
import { seedAccount } from '../../dev/seed/seedAccount';
import { TEST_ADDRESSES } from '../../dev/stack/testStack';
import { seedGoals } from '../../dev/testing/goalFixtures';
import { adminAuth, createMarker, expect, firestore, storeSession, test } from '../fixtures';

/** Waits for `readyContent`, a text or a locator, and then examines the state named `stateName`. */
type Inspect = (stateName: string, readyContent: string | Locator) => Promise<void>;

/** Leads the app through a sequence of states, and calls `inspect` in each. */
export type Scenario = (page: Page, inspect: Inspect) => Promise<void>;

/** The scenarios cause these: they make requests fail, and turn Reduce Motion on. */
const EXPECTED_WARNING_PATTERN = /^Failed to load resource|Reduced motion setting is enabled/;

/** Declares one test per scenario. A test also fails if the app logs a warning or an error. */
export function testScenarios(
  scenarios: Record<string, Scenario>,
  examineState: (page: Page, stateName: string) => Promise<void>,
): void {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });
  for (const [title, runScenario] of Object.entries(scenarios)) {
    test(title, async ({ page }) => {
      test.slow();
      const warnings: string[] = [];
      page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
      });

      await runScenario(page, async (stateName, readyContent) => {
        const locator =
          typeof readyContent === 'string' ? page.getByText(readyContent) : readyContent;
        await expect(locator.filter({ visible: true }).last()).toBeVisible();
        await examineState(page, stateName);
      });

      expect(warnings.filter((text) => !EXPECTED_WARNING_PATTERN.test(text))).toEqual([]);
    });
  }
}

export async function signInWithNewAccount(page: Page): Promise<SignedInClient> {
  const account = await createAccount(adminAuth, TEST_ADDRESSES.apiUrl);
  await storeSession(page, account.userId);
  return account;
}

export async function signInWithSampleGoals(page: Page): Promise<SignedInClient> {
  const account = await signInWithNewAccount(page);
  await seedGoals(firestore, account.userId, buildSampleGoals(new Date(), 'UTC'));
  return account;
}

export async function signInWithSampleData(page: Page): Promise<void> {
  await storeSession(page, await seedAccount(`${createMarker()}@example.com`, 'UTC'));
}

/** Loads the app on its first screen. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto('/');
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Follows a link inside the running app, which is much faster than loading it again. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitForLayout(page);
}

/** Presses the control in the topmost sheet or screen whose name starts with `namePattern`. */
export async function pressControl(
  page: Page,
  namePattern: string,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page
    .getByRole(role, { name: new RegExp(`^${namePattern}`) })
    .last()
    .click();
}

export async function longPress(control: Locator): Promise<void> {
  await control.click({ delay: 700 });
}

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog').getByRole('heading', { name: title });
}

export async function closeSheet(page: Page): Promise<void> {
  const closeButtons = page.getByLabel('Close', { exact: true });
  const sheetCount = await closeButtons.count();
  await closeButtons.last().click({ position: { x: 4, y: 4 } });
  await expect(closeButtons).toHaveCount(sheetCount - 1);
}

/** A list measures its rows and lays them out again, which takes several frames. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
  });
}
