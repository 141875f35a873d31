import { createMarker, inbox } from '../../fixtures';
import {
  closeSheet,
  getSheet,
  launchApp,
  openPath,
  pressControl,
  signInWithNewAccount,
  type Scenario,
} from '../scenario';

export const accountScenarios: Record<string, Scenario> = {
  async 'sign-in'(page, inspect) {
    const email = `${createMarker()}@example.com`;
    await launchApp(page);
    await inspect('sign-in/welcome', 'Continue with email');

    await pressControl(page, 'Continue with email');
    await pressControl(page, 'Send code');
    await inspect('sign-in/email-invalid', page.getByRole('alert'));

    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await pressControl(page, 'Send code');
    await inspect('sign-in/code', 'Check your email');

    const [mail] = await inbox.listMails(email);
    const code = mail.subject.slice(0, 6);
    await page.getByRole('textbox', { name: 'Code' }).fill(code === '123456' ? '654321' : '123456');
    await inspect('sign-in/code-invalid', page.getByRole('alert'));

    await page.getByRole('textbox', { name: 'Code' }).fill(code);
    await inspect('sign-in/goal-setup', 'What are you working toward?');

    await page.getByRole('textbox', { name: 'Goal' }).fill('Launch the beta');
    await pressControl(page, 'Skip');
    await inspect('sign-in/goal-setup-skip', getSheet(page, 'Skip without saving?'));
  },

  async settings(page, inspect) {
    const account = await signInWithNewAccount(page);
    await launchApp(page);
    await openPath(page, '/settings');
    await inspect('settings/settings', account.email);

    for (const [stateName, buttonName, sheetTitle] of [
      ['name', 'Add your name', 'Your name'],
      ['persona', 'Default persona', 'Start new chats with'],
      ['theme', 'Theme', 'Theme'],
    ]) {
      await pressControl(page, buttonName);
      await inspect(`settings/${stateName}`, getSheet(page, sheetTitle));
      await closeSheet(page);
    }

    await pressControl(page, 'Reminders');
    await inspect('settings/reminders', 'Turn on notifications');

    await openPath(page, '/settings/export');
    await inspect('settings/export', 'Export my data');
    await pressControl(page, 'Export my data');
    await inspect('settings/export-ready', 'Your export is ready');

    await openPath(page, '/settings/delete-account');
    await inspect('settings/delete-account', 'What gets deleted');
    await pressControl(page, 'Delete my account');
    await inspect('settings/delete-account-confirm', getSheet(page, 'Delete your account?'));
  },

  async credits(page, inspect) {
    const account = await signInWithNewAccount(page);
    await account.sendMessage({ toolRequest: { tool: 'web' } });
    await launchApp(page);
    await openPath(page, '/credits');
    await inspect('credits/free', 'Upgrade to Pro');

    await pressControl(page, 'Upgrade to Pro');
    await pressControl(page, 'Refuse the payment');
    await inspect('credits/payment-refused', 'The payment didn’t go through.');

    await pressControl(page, 'Upgrade to Pro');
    await pressControl(page, 'Pay');
    await inspect('credits/pro', 'Manage plan');

    await pressControl(page, 'Credit history');
    await inspect('credits/history', 'Welcome credits');

    await openPath(page, '/settings/delete-account');
    await inspect('settings/delete-account-pro', 'Cancel Pro first');
  },
};
