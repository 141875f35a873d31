import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import {
  getThread,
  getUserMessage,
  goBack,
  openNewChat,
  sendMessage,
  waitForReplyCount,
} from './chatActions';
import { createMarker, expect, model, setOffline, test } from './fixtures';

function buildParagraphs(label: string, count: number): string {
  return range(1, count + 1)
    .map((number) => `${label} ${number}.\n\n`)
    .join('');
}

function getScrollOffset(page: Page): Promise<number> {
  return getThread(page).evaluate((list) => list.scrollTop);
}

test.beforeEach(({ account: _account }) => {});

test('renders a reply that arrives one byte per chunk intact', async ({ page }) => {
  const marker = createMarker();
  await model.script('text', marker, { text: '目标🎯', chunking: 'byte' });
  await openNewChat(page);

  await sendMessage(page, marker);

  await expect(getThread(page).getByText('目标🎯', { exact: true })).toBeVisible();
});

test('renders CJK bold, keeps literal text and fetches no remote image', async ({
  page,
  baseURL,
}) => {
  const marker = createMarker();
  const text = `**提醒：**周五交稿\n\n$9 or $19, section (c)\n\n![chart](${baseURL}/${marker}.png)`;
  await model.script('text', marker, { text });
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await openNewChat(page);

  await sendMessage(page, marker);
  await waitForReplyCount(page, 1);

  const thread = getThread(page);
  await expect(thread.getByText('提醒：', { exact: true })).toHaveCSS('font-family', /Bold/);
  await expect(thread.getByText('$9 or $19, section (c)')).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes(marker))).toEqual([]);
});

test('finishes a reply in its own chat while another chat is open', async ({ page, account }) => {
  const marker = createMarker();
  await account.sendMessage({ text: 'Chat B' });
  await model.script('text', marker, { text: 'Alpha ', hold: true, textAfterHold: 'omega' });
  await openNewChat(page);
  await sendMessage(page, marker);
  await expect(getThread(page).getByText('Alpha')).toBeVisible();

  await goBack(page);
  await page.getByRole('button', { name: 'Chat B' }).click();
  await model.release(marker);
  await expect(page.getByRole('button', { name: '498 credits' })).toBeVisible();
  await waitForReplyCount(page, 1);
  await expect(getThread(page).getByText('Alpha')).toHaveCount(0);
  await goBack(page);
  await page.getByRole('button', { name: 'Alpha omega' }).click();

  await expect(getThread(page).getByText('Alpha omega')).toBeVisible();
});

test('shows the whole reply after the phone reconnects', async ({ page }) => {
  const marker = createMarker();
  await model.script('text', marker, { text: 'Alpha ', hold: true, textAfterHold: 'omega' });
  await openNewChat(page);
  await sendMessage(page, marker);
  await expect(getThread(page).getByText('Alpha')).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await model.release(marker);
  await setOffline(page, false);

  await expect(getThread(page).getByText('Alpha omega')).toBeVisible();
});

test('refunds a dropped provider stream and replaces it on Retry', async ({ page }) => {
  const marker = createMarker();
  await model.script('text', marker, { text: 'Alpha', ending: 'drop' });
  await openNewChat(page);
  await sendMessage(page, marker);
  await expect(page.getByText('1 credit refunded')).toBeVisible();
  await expect(page.getByRole('button', { name: '500 credits' })).toBeVisible();
  await model.script('text', marker, { text: 'Second attempt' });

  await page.getByRole('button', { name: 'Retry · 1 credit' }).click();

  await expect(getThread(page).getByText('Second attempt')).toBeVisible();
  await expect(page.getByText('1 credit refunded')).toBeHidden();
});

test('keeps the text so far after Stop', async ({ page }) => {
  const marker = createMarker();
  await model.script('text', marker, { text: 'Alpha ', hold: true, textAfterHold: 'omega' });
  await openNewChat(page);
  await sendMessage(page, marker);
  await expect(getThread(page).getByText('Alpha')).toBeVisible();

  await page.getByRole('button', { name: 'Stop' }).click();

  await expect(page.getByText('You stopped this reply.')).toBeVisible();
  await expect(getThread(page).getByText('Alpha', { exact: true })).toBeVisible();
});

test('holds the scroll position during a reply until Jump to latest', async ({ page }) => {
  const marker = createMarker();
  await model.script('text', marker, {
    text: buildParagraphs('Early', 40),
    hold: true,
    textAfterHold: buildParagraphs('Late', 40),
  });
  await openNewChat(page);
  await sendMessage(page, marker);
  await expect(getThread(page).getByText('Early 40.')).toBeInViewport();
  await getThread(page).evaluate((list) => (list.scrollTop = 200));
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();

  await model.release(marker);
  await waitForReplyCount(page, 1);
  expect(await getScrollOffset(page)).toBe(200);
  await page.getByRole('button', { name: 'Jump to latest' }).click();

  await expect(getThread(page).getByText('Late 40.')).toBeInViewport();
});

test('opens at the end of a long reply', async ({ page, account }) => {
  const marker = createMarker();
  await model.script('text', marker, { text: buildParagraphs('Point', 60), chunking: 'whole' });
  const { conversation } = await account.sendMessage({ text: marker });

  await page.goto(`/chat/${conversation.id}`);

  await expect(getThread(page).getByText('Point 60.')).toBeInViewport();
});

test('loads older messages when scrolled to the top', async ({ page, account }) => {
  const conversationId = randomUUID();
  for (const number of range(1, 21)) {
    await account.sendMessage({ conversationId, text: `Question ${number}` });
  }
  await page.goto(`/chat/${conversationId}`);
  await expect(getUserMessage(page, 'Question 20')).toBeVisible();

  await expect(async () => {
    await getThread(page).evaluate((list) => (list.scrollTop = 0));
    await expect(getUserMessage(page, 'Question 1')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('accepts the next message after a 100,000-character paste and a malformed reply', async ({
  page,
}) => {
  const marker = createMarker();
  const malformedReply = ['>'.repeat(5_000), '- '.repeat(2_500), '[a](**'.repeat(2_500), '```js'];
  await model.script('text', marker, { text: malformedReply.join('\n\n'), chunking: 'whole' });
  await openNewChat(page);
  await sendMessage(page, marker.padEnd(100_000, ' > - **[`'));
  await waitForReplyCount(page, 1);

  await sendMessage(page, 'Still there?');

  await expect(getUserMessage(page, 'Still there?')).toBeVisible();
});
