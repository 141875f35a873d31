import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Locator, Page } from '@playwright/test';
import {
  getComposer,
  getThread,
  goBack,
  openNewChat,
  selectTool,
  sendMessage,
  waitForReplyCount,
} from './chatActions';
import { createMarker, expect, getButton, model, openDrawerItem, test } from './fixtures';

async function expectImageLoaded(container: Locator): Promise<void> {
  await expect(container.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
}

async function attachFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach').click();
  await page.getByRole('dialog').getByText('Files', { exact: true }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'text/plain' });
}

async function openNewArtifact(page: Page, kindName: string, prompt: string): Promise<void> {
  await openNewChat(page);
  await selectTool(page, 'Artifact');
  await page.getByRole('dialog').getByText(kindName, { exact: true }).click();
  await sendMessage(page, prompt);
  await page.getByRole('button', { name: /^Open .* version 1$/ }).click();
}

test.beforeEach(({ account: _account }) => {});

test(
  'shows a failed image and refunds 10 credits',
  { tag: '@acceptance-3' },
  async ({ page, account }) => {
    const marker = createMarker();
    await model.script('image', marker, { status: 500 });
    await openNewChat(page);
    await selectTool(page, 'Image');

    await sendMessage(page, `A lighthouse ${marker}`);

    await expect(page.getByText('10 credits refunded')).toBeVisible();
    await expect(getButton(page, 'Retry · 10 credits')).toBeEnabled();
    expect(await account.getBalance()).toBe(500);
  },
);

test('lists a web source as a titled link', { tag: '@acceptance-10' }, async ({ page }) => {
  const marker = createMarker();
  const url = 'https://www.example.org/survey';
  const sources = [{ title: 'Seat pricing survey', url }];
  await page.context().route(url, (route) => route.fulfill({ body: 'Survey' }));
  await model.script('web', marker, { text: 'About $15 a seat.', sources });
  await openNewChat(page);
  await selectTool(page, 'Web search');
  await sendMessage(page, `What do teams charge? ${marker}`);
  const popup = page.context().waitForEvent('page');

  await page.getByRole('link', { name: 'Seat pricing survey example.org' }).click();

  await expect(await popup).toHaveURL(url);
});

test('keeps an image in the Library until it is deleted there', async ({ page }) => {
  await openNewChat(page);
  await selectTool(page, 'Image');
  await sendMessage(page, 'A lighthouse');
  await expectImageLoaded(getButton(page, 'Open image'));
  await goBack(page);
  await openDrawerItem(page, 'Library');
  await page.getByRole('tab', { name: 'Images' }).click();
  await getButton(page, 'Open image: A lighthouse').click();

  await getButton(page, 'Delete image').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No images yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByRole('button', { name: /^Lighthouse/ }).click();
  await expect(page.getByText('This image was deleted.')).toBeVisible();
});

test('renews an image link that is refused', async ({ page }) => {
  await openNewChat(page);
  await selectTool(page, 'Image');
  await page.route('**/media/files/*', (route) => route.fulfill({ status: 403 }), { times: 1 });
  const refusal = page.waitForResponse((response) => response.status() === 403);

  await sendMessage(page, 'A lighthouse');

  await refusal;
  await expectImageLoaded(getButton(page, 'Open image'));
});

test('plays and seeks a sound effect of the chosen length', async ({ page }) => {
  await openNewChat(page);
  await selectTool(page, 'Audio');
  await page.getByRole('radio', { name: /Sound effect/ }).click();
  await page.getByRole('radio', { name: '30 s' }).click();
  await getButton(page, 'Use audio').click();
  await sendMessage(page, 'Rain on a tin roof');
  const player = page.getByRole('group', { name: 'Audio player' });

  await getButton(page, 'Play audio').click();

  await expect(player).toContainText(/0:0[1-9] \/ 0:30/);
  await getButton(page, 'Pause audio').click();
  await player.getByRole('slider').click();
  await getButton(page, 'Play audio').click();
  await expect(player).toContainText(/0:1[6-9] \/ 0:30/);
});

test('plays a video that finished while the app was closed', async ({ page, context }) => {
  const marker = createMarker();
  await model.script('video', marker, { hold: true });
  await openNewChat(page);
  await selectTool(page, 'Video');
  await sendMessage(page, `Waves ${marker}`);
  await expect(page.getByText('Making your video')).toBeVisible();
  await page.close();
  await model.release(marker);
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await reopenedPage.getByRole('button', { name: /^Waves/ }).click();

  await getButton(reopenedPage, 'Play video').click();

  const player = reopenedPage.getByRole('group', { name: 'Video player' });
  await expect(player).toContainText(/0:0[1-9] \//);
  await expect(player.locator('video')).not.toHaveJSProperty('videoWidth', 0);
});

test('sends an attached text file to the model', async ({ page }) => {
  const marker = createMarker();
  await openNewChat(page);
  await attachFile(page, 'notes.txt', Buffer.from('The launch is on 3 March.'));

  await sendMessage(page, `When is the launch? ${marker}`);

  await waitForReplyCount(page, 1);
  expect((await model.waitForRequest('text', marker)).text).toContain('The launch is on 3 March.');
  await expect(getThread(page).getByRole('button', { name: 'Open notes.txt' })).toBeVisible();
  await expect(getButton(page, 'Remove notes.txt')).toBeHidden();
});

test('refuses an oversized file before any charge', async ({ page }) => {
  await openNewChat(page);
  await getComposer(page).fill('Summarise this');

  await attachFile(page, 'log.txt', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));

  await expect(page.getByText('log.txt: Files can be up to 10 MB each.')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('makes a new version of a document and keeps the first', async ({ page, account }) => {
  const marker = createMarker();
  await model.script('text', marker, { text: '# Launch plan\n\nShip in March.' });
  await model.script('text', marker, { text: '# Launch plan\n\nShip in April.' });
  await openNewArtifact(page, 'Document', `A launch plan ${marker}`);

  await getButton(page, 'New version').click();
  await page.getByRole('textbox', { name: 'What should change?' }).fill('Move it to April');
  await getButton(page, 'Create · 3 credits').click();

  await expect(page.getByText('Ship in April.')).toBeVisible();
  expect(await account.getBalance()).toBe(494);
  await getButton(page, 'Versions').click();
  await page.getByRole('radio', { name: /Version 1/ }).click();
  await expect(page.getByText('Ship in March.')).toBeVisible();
});

function buildRemoteWebsite(origin: string): string {
  return `<!doctype html><html><head><title>Bakery</title>
    <meta http-equiv="refresh" content="0; url=${origin}/refresh">
    <link rel="preconnect" href="${origin}">
    <link rel="stylesheet" href="${origin}/site.css">
    <style>
      @import url("${origin}/import.css");
      @font-face { font-family: Remote; src: url("${origin}/font.woff2"); }
      body { font-family: Remote; background: url("${origin}/background.png"); }
      body > h1 { color: rgb(0, 128, 0); }
      #hours { margin-top: 2000px; }
    </style>
    <script src="${origin}/site.js"></script>
    <script>fetch("${origin}/fetch");</script>
    </head><body>
    <h1>Fresh bread</h1>
    <img src="${origin}/photo.png" alt="A loaf">
    <iframe src="${origin}/frame"></iframe>
    <form action="${origin}/form"><input name="email"><button>Subscribe</button></form>
    <a href="${origin}/link">Order online</a> <a href="#hours">See hours</a>
    <p id="hours">Open daily</p>
    </body></html>`;
}

test('renders a website and blocks its requests', { tag: '@acceptance-12' }, async ({ page }) => {
  let connectionCount = 0;
  const listener = createServer((socket) => {
    connectionCount += 1;
    socket.destroy();
  });
  listener.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  const origin = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const marker = createMarker();
  await model.script('text', marker, { text: buildRemoteWebsite(origin) });

  await openNewArtifact(page, 'Website', `A bakery ${marker}`);

  const website = page.frameLocator('iframe').frameLocator('iframe');
  await expect(website.getByRole('heading')).toHaveCSS('color', 'rgb(0, 128, 0)');
  await website.getByText('Subscribe').click();
  await website.getByText('Order online').click();
  await website.getByText('See hours').click();
  await expect(website.getByText('Open daily')).toBeInViewport();
  listener.close();
  expect(connectionCount).toBe(0);
});
