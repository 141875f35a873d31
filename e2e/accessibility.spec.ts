import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { testScenarios, waitForLayout } from './screenshots/scenario';
import { MAIN_SCENARIOS } from './screenshots/scenarios';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
/** A frame holds a website that the model wrote. */
const WEBSITE_SELECTOR = 'iframe';
/** React Native Web removes the role of a sheet while another one covers it. */
const COVERED_SHEET_SELECTOR = '[aria-modal]:not([role=dialog])';

function createAxe(page: Page): AxeBuilder {
  // The legacy mode saves opening a page for each run.
  return new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude(WEBSITE_SELECTOR)
    .exclude(COVERED_SHEET_SELECTOR);
}

async function findViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Links inside a sentence are exempt, as in WCAG. */
function findSmallTargets(page: Page): Promise<string[]> {
  const selector = CONTROL_ROLES.map((role) => `[role=${role}]:visible`).join();
  return page.locator(selector).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => getComputedStyle(control).display !== 'inline')
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize;
        })
        .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
    MIN_TARGET_SIZE,
  );
}

testScenarios(MAIN_SCENARIOS, async (page, stateName) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForLayout(page);
  // The themes differ only in colour.
  const darkViolations = await findViolations(createAxe(page).withRules('color-contrast'));
  await page.emulateMedia({ colorScheme: 'light' });
  await waitForLayout(page);
  const lightViolations = await findViolations(createAxe(page).withTags(WCAG_TAGS));
  const smallTargets = await findSmallTargets(page);

  expect.soft([...darkViolations, ...lightViolations, ...smallTargets], stateName).toEqual([]);
});
