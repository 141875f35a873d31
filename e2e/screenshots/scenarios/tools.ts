import { getThread, sendMessage, waitForReplyCount } from '../../chatActions';
import { model } from '../../fixtures';
import { createChat, type SampleExchange } from '../sampleReplies';
import {
  closeSheet,
  getSheet,
  launchApp,
  openPath,
  pressControl,
  signInWithNewAccount,
  type Scenario,
} from '../scenario';

const WEB_EXCHANGE: SampleExchange = {
  prompt: 'What do small teams pay a seat?',
  toolRequest: { tool: 'web' },
  requestKind: 'web',
  reply: {
    text: 'Most small teams pay between $12 and $20 a seat.',
    sources: [
      { title: 'How to price a first product', url: 'https://example.com/pricing' },
      { title: 'Seat pricing survey', url: 'https://example.org/survey' },
    ],
  },
};

const VIDEO_EXCHANGE: SampleExchange = {
  prompt: 'A sailing boat leaves the harbour',
  toolRequest: { tool: 'video' },
  requestKind: 'video',
  reply: { hold: true },
};

export const toolScenarios: Record<string, Scenario> = {
  async 'tool and attachment pickers'(page, inspect) {
    await signInWithNewAccount(page);
    await launchApp(page);
    await pressControl(page, 'New chat');
    await pressControl(page, 'Tools');
    await inspect('tools/picker', getSheet(page, 'Tools'));
    await pressControl(page, 'Artifact', 'radio');
    await inspect('tools/artifact-kinds', getSheet(page, 'Artifact'));
    await pressControl(page, 'All tools');
    await pressControl(page, 'Audio', 'radio');
    await pressControl(page, 'Sound effect', 'radio');
    await inspect('tools/audio-options', getSheet(page, 'Audio'));
    await pressControl(page, 'All tools');
    await pressControl(page, 'Intense thinking', 'radio');

    await pressControl(page, 'Attach');
    await inspect('tools/attach', getSheet(page, 'Attach'));
    const fileChooser = page.waitForEvent('filechooser');
    await pressControl(page, 'Files');
    await (
      await fileChooser
    ).setFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Calls first.') });
    await inspect('tools/composer', 'Text · 1 KB');

    await sendMessage(page, 'What am I missing?');
    await waitForReplyCount(page, 1);
    await pressControl(page, 'Thought for');
    await inspect('tools/thinking', getThread(page));
  },

  async 'sources and artifacts'(page, inspect) {
    const account = await signInWithNewAccount(page);
    await launchApp(page);
    await openPath(page, await createChat(account, WEB_EXCHANGE));
    await inspect('tools/sources', 'Seat pricing survey');

    for (const kind of ['code', 'website', 'document'] as const) {
      const toolRequest = { tool: 'artifact', kind } as const;
      await openPath(page, await createChat(account, { prompt: 'Piano lessons', toolRequest }));
      await inspect(`artifacts/${kind}-card`, 'version 1');
      await pressControl(page, 'Open .* version 1');
      await inspect(`artifacts/${kind}`, 'New version');
    }

    await pressControl(page, 'New version');
    await page.getByRole('textbox', { name: 'What should change?' }).fill('Make it shorter');
    await inspect('artifacts/new-version', getSheet(page, 'New version'));
    await pressControl(page, 'Create');
    await pressControl(page, 'Versions');
    await inspect('artifacts/versions', getSheet(page, 'Versions'));
  },

  async media(page, inspect) {
    const account = await signInWithNewAccount(page);
    const chatPaths = {
      video: await createChat(account, VIDEO_EXCHANGE),
      audio: await createChat(account, {
        prompt: 'Welcome to your first lesson.',
        toolRequest: { tool: 'audio', audio: { mode: 'script' } },
      }),
      image: await createChat(account, {
        prompt: 'A lighthouse at dawn',
        toolRequest: { tool: 'image' },
      }),
    };
    await launchApp(page);
    await openPath(page, chatPaths.video);
    await inspect('media/pending', 'Making your video');
    await model.release(VIDEO_EXCHANGE.prompt);

    for (const [kind, chatPath] of Object.entries(chatPaths)) {
      await openPath(page, chatPath);
      await inspect(`media/${kind}-card`, page.getByRole('button', { name: `Open ${kind}` }));
      await pressControl(page, `Open ${kind}`);
      await inspect(`media/${kind}`, page.getByRole('button', { name: `Delete ${kind}` }));
    }
    await pressControl(page, 'Delete image');
    await inspect('media/delete', getSheet(page, 'Delete this image?'));
    await closeSheet(page);

    await openPath(page, '/library');
    for (const kind of Object.keys(chatPaths)) {
      await page.getByRole('tab', { name: kind }).click();
      await inspect(`library/${kind}`, page.getByRole('button', { name: `Open ${kind}` }));
    }
  },
};
