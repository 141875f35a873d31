import {
  closeSheet,
  getSheet,
  launchApp,
  longPress,
  openPath,
  pressControl,
  signInWithSampleData,
  type Scenario,
} from '../scenario';

export const libraryScenarios: Record<string, Scenario> = {
  async 'chats and memory'(page, inspect) {
    await signInWithSampleData(page);
    await launchApp(page);
    await inspect('chats/list', 'Webhook retries');

    const conversationRow = page.getByRole('button', { name: /^Webhook retries/ });
    await longPress(conversationRow);
    await inspect('chats/menu', getSheet(page, 'Webhook retries'));
    await pressControl(page, 'Rename');
    await inspect('chats/rename', getSheet(page, 'Rename chat'));
    await closeSheet(page);
    await longPress(conversationRow);
    await pressControl(page, 'Delete');
    await inspect('chats/delete', getSheet(page, 'Delete this chat?'));
    await closeSheet(page);

    await page.getByRole('searchbox').fill('zebra');
    await inspect('chats/search-empty', 'No chats found');

    await pressControl(page, 'Open menu');
    await inspect('chats/drawer', page.getByRole('navigation'));

    await pressControl(page, 'Memory');
    await inspect('memory/list', 'Works full time until June.');
    await page.getByText('Works full time until June.').click();
    await inspect('memory/menu', getSheet(page, 'Works full time'));
    await pressControl(page, 'Edit');
    await inspect('memory/editor', getSheet(page, 'Edit memory'));
    await closeSheet(page);
    await pressControl(page, 'Delete all memories');
    await inspect('memory/delete-all', getSheet(page, 'Delete all memories?'));
  },

  async 'library and playground'(page, inspect) {
    await signInWithSampleData(page);
    await launchApp(page);
    await openPath(page, '/library');
    await inspect('library/chats', 'Webhook retries');
    await pressControl(page, 'To-dos', 'tab');
    await inspect('library/todos', 'Choose a price');
    await pressControl(page, 'Prompts', 'tab');
    await inspect('library/prompts', 'Monday check-in');
    await pressControl(page, 'Options for');
    await inspect('library/prompt-menu', getSheet(page, 'Monday check-in'));
    await pressControl(page, 'Delete');
    await inspect('library/prompt-delete', getSheet(page, 'Delete this prompt?'));
    await closeSheet(page);
    await pressControl(page, 'Monday check-in');
    await inspect('library/prompt-editor', 'Saved prompt');

    await openPath(page, '/playground');
    await inspect('playground/list', 'Business plan');
    await pressControl(page, 'Business plan');
    await inspect('playground/form', 'Open in chat');
    await pressControl(page, 'Open in chat');
    await inspect('playground/form-invalid', page.getByRole('alert'));
  },
};
