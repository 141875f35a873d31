import { testScenarios, waitForLayout } from './scenario';
import { MAIN_SCENARIOS, VARIANT_SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = 'screenshots';

/** The last viewport is the default one, on which the scenario continues. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

testScenarios({ ...MAIN_SCENARIOS, ...VARIANT_SCENARIOS }, async (page, stateName) => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${stateName}.${colorScheme}.${viewport.width}.png`,
      });
    }
  }
});
