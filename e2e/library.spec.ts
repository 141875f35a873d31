import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { chatEndpoints, promptEndpoints } from '@keel/core';
import type { Page } from '@playwright/test';
import type { SignedInClient } from '../dev/functions/accounts';
import { expect, readStorage, setOffline, test } from './fixtures';

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function createConversation(account: SignedInClient, title: string, text = 'Hello') {
  const { conversation } = await account.sendMessage({ text });
  await account.call(chatEndpoints.renameConversation, { conversationId: conversation.id, title });
}

test('shares and deletes a chat', async ({ page, account }) => {
  await createConversation(account, 'Pricing', 'Is $12 too low?');
  await page.goto('/library');
  const row = page.getByRole('button', { name: 'Pricing' });

  await row.click({ delay: 800 });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Is $12 too low?');

  await row.click({ delay: 800 });
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete chat' }).click();
  await expect(row).toBeHidden();
});

test('creates a prompt and uses it in a new chat', async ({ page, account: _account }) => {
  await page.goto('/library');
  await openTab(page, 'Prompts');
  await page.getByRole('button', { name: 'New prompt' }).click();
  await page.getByLabel('Prompt', { exact: true }).fill('Plan my day\nStart with the hardest task');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Options for Plan my day' }).click();
  await page.getByRole('button', { name: 'Use in a new chat' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    'Plan my day\nStart with the hardest task',
  );
});

test('shows chats and prompts after a cold start offline', async ({ page, account }) => {
  await createConversation(account, 'Pricing');
  await account.call(promptEndpoints.savePrompt, {
    promptId: randomUUID(),
    title: 'Recap',
    body: 'Summarise my week',
  });
  await page.goto('/library');
  await expect(page.getByRole('button', { name: 'Pricing' })).toBeVisible();
  await openTab(page, 'Prompts');
  await expect.poll(() => readStorage(page)).toContain('Summarise my week');

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pricing' })).toBeVisible();
  await openTab(page, 'Prompts');
  await expect(page.getByText('Summarise my week')).toBeVisible();
});
