import { chatEndpoints } from '@keel/core';
import { expect, openDrawerItem, test } from './fixtures';

test(
  'blocks the resume builder while a required field is empty',
  { tag: '@acceptance-8' },
  async ({ page, account }) => {
    await page.goto('/');
    await openDrawerItem(page, 'Playground');
    await page.getByRole('searchbox', { name: 'Search templates' }).fill('résumé');
    await page.getByRole('button', { name: 'Resume builder' }).click();
    await page.getByLabel('Your name').fill('Maya Okafor');
    await page.getByLabel('Your experience').fill('Three years at a design studio');

    await page.getByRole('button', { name: 'Open in chat' }).click();

    await expect(page.getByText('Fill this in to continue.')).toBeVisible();
    await expect(page.getByLabel('Job you want')).toBeFocused();
    expect((await account.call(chatEndpoints.listConversations, {})).items).toEqual([]);
  },
);

test('sends a template with its values as typed, its persona and its tool', async ({
  page,
  account,
}) => {
  await page.goto('/playground/resume-builder');
  await page.getByLabel('Your name').fill('Maya');
  await page.getByLabel('Job you want').fill('{name} $& designer');
  await page.getByLabel('Your experience').fill('Studio work');

  await page.getByRole('button', { name: 'Open in chat' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    /Name: Maya\nTarget job: \{name\} \$& designer\n\nExperience:\nStudio work\n\nUse a plain layout/,
  );

  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect.poll(() => account.getBalance()).toBe(497);
  const { items } = await account.call(chatEndpoints.listConversations, {});
  expect(items).toMatchObject([{ persona: 'writer' }]);
});
