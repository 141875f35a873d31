import { randomUUID } from 'node:crypto';
import { memoryEndpoints } from '@keel/core';
import type { SignedInClient } from '../dev/functions/accounts';
import { expect, JOB_TIMEOUT_MS, listMemoryTexts, test } from './fixtures';

function addItem(account: SignedInClient, text: string) {
  return account.call(memoryEndpoints.createMemoryItem, {
    itemId: randomUUID(),
    kind: 'fact',
    text,
  });
}

test('replaces a contradicted item and links to its conversation', async ({ page, account }) => {
  await account.sendMessage({ text: 'I live in Oslo' });
  await expect
    .poll(() => listMemoryTexts(account), { timeout: JOB_TIMEOUT_MS })
    .toEqual(['Lives in Oslo.']);
  const { conversation } = await account.sendMessage({ text: 'I moved to Lima' });
  await expect
    .poll(() => listMemoryTexts(account), { timeout: JOB_TIMEOUT_MS })
    .toEqual(['Lives in Lima.']);

  await page.goto('/memory');
  await page.getByRole('button', { name: 'Lives in Lima.' }).click();
  await page.getByRole('button', { name: 'Open the chat' }).click();

  await expect(page).toHaveURL(new RegExp(`/chat/${conversation.id}`));
});

test('adds, edits, pins and finds an item', async ({ page, account }) => {
  await addItem(account, 'Works full time');
  await page.goto('/memory');
  const textInput = page.getByLabel('What should Keel remember?');

  await page.getByRole('button', { name: 'Add memory' }).click();
  await textInput.fill('Has a dog');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Has a dog' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await textInput.fill('Has a dog named Pico');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Has a dog named Pico' }).click();
  await page.getByRole('button', { name: 'Pin' }).click();
  await page.getByRole('searchbox', { name: 'Search memory' }).fill('pic');

  await expect(page.getByText('Works full time')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Has a dog named Pico' })).toContainText('Pinned');
});

test('deletes all items after confirmation', async ({ page, account }) => {
  await addItem(account, 'Has a dog');
  await addItem(account, 'Works full time');
  await page.goto('/memory');

  await page.getByRole('button', { name: 'Delete all memories' }).click();
  await page.getByRole('button', { name: 'Delete all', exact: true }).click();

  await expect(page.getByText('Nothing remembered yet')).toBeVisible();
  await expect.poll(() => listMemoryTexts(account)).toEqual([]);
});
