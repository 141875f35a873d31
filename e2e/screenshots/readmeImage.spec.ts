import type { Page } from '@playwright/test';
import { darkColors, lightColors } from '../../app/src/theme/colors';
import { expect, test } from '../fixtures';
import { createChat, DRIFT_EXCHANGE, PLAN_EXCHANGE } from './sampleReplies';
import {
  launchApp,
  signInWithNewAccount,
  signInWithSampleData,
  signInWithSampleGoals,
  waitForLayout,
} from './scenario';

/** `docs/images/screens.png` is a compressed copy of it. */
const OUTPUT_PATH = 'screenshots/readme.png';

interface Panel {
  colorScheme: 'light' | 'dark';
  readyText: string;
  openScreen(page: Page): Promise<void>;
}

const PANELS: Panel[] = [
  {
    colorScheme: 'dark',
    readyText: 'needs attention',
    async openScreen(page) {
      await signInWithSampleData(page);
      await launchApp(page);
      await page.getByText('Webhook retries').waitFor();
    },
  },
  {
    colorScheme: 'light',
    readyText: 'Asking Keel for steps',
    async openScreen(page) {
      await page.goto(await createChat(await signInWithSampleGoals(page), DRIFT_EXCHANGE));
    },
  },
  {
    colorScheme: 'dark',
    readyText: 'Suggested plan',
    async openScreen(page) {
      await page.goto(await createChat(await signInWithNewAccount(page), PLAN_EXCHANGE));
    },
  },
  {
    colorScheme: 'light',
    readyText: 'Choose a price',
    async openScreen(page) {
      await signInWithSampleGoals(page);
      await page.goto('/goals');
      await page.getByRole('button', { name: /Launch the beta/ }).click();
    },
  },
];

const ROW_STYLE = `
  main { display: inline-flex; gap: 24px; }
  img { width: 390px; padding: 16px 0; border: 1px solid #8a8a8a80; border-radius: 36px; }`;

test.use({ deviceScaleFactor: 2, viewport: { width: 390, height: 780 } });

test('README image', async ({ browser, page }) => {
  test.slow();
  const imageTags: string[] = [];
  for (const { colorScheme, readyText, openScreen } of PANELS) {
    const panelPage = await browser.newPage({ colorScheme, reducedMotion: 'reduce' });
    await openScreen(panelPage);
    await expect(panelPage.getByText(readyText)).toBeVisible();
    await waitForLayout(panelPage);
    const source = `data:image/png;base64,${(await panelPage.screenshot()).toString('base64')}`;
    const { background } = colorScheme === 'dark' ? darkColors : lightColors;
    imageTags.push(`<img src="${source}" style="background: ${background}">`);
    await panelPage.close();
  }

  await page.setViewportSize({ width: 1_800, height: 900 });
  await page.setContent(`<style>${ROW_STYLE}</style><main>${imageTags.join('')}</main>`);
  await page.locator('main').screenshot({ path: OUTPUT_PATH, omitBackground: true });
});
