import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** The messages of the open chat. The chats list behind it repeats their text as previews. */
export function getThread(page: Page): Locator {
  return page.getByTestId('message-list');
}

export function getUserMessage(page: Page, text: string): Locator {
  return getThread(page).getByRole('button', { name: text, exact: true });
}

export async function openNewChat(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: 'New chat' }).click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function waitForReplyCount(page: Page, replyCount: number): Promise<void> {
  await expect(page.getByRole('button', { name: 'Reply options' })).toHaveCount(replyCount);
}

export async function selectTool(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Tools' }).click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back' }).click();
}
