import { SAMPLE_CONVERSATIONS } from '../../../dev/seed/sampleConversations';
import { getThread, getUserMessage, sendMessage, waitForReplyCount } from '../../chatActions';
import { createMarker, firestore, model } from '../../fixtures';
import { createChat, DRIFT_EXCHANGE, PLAN_EXCHANGE } from '../sampleReplies';
import {
  closeSheet,
  getSheet,
  launchApp,
  longPress,
  openPath,
  pressControl,
  signInWithNewAccount,
  signInWithSampleGoals,
  type Scenario,
} from '../scenario';

export const chatScenarios: Record<string, Scenario> = {
  async 'new chat'(page, inspect) {
    const account = await signInWithNewAccount(page);
    const prompt = `What should I charge? ${createMarker()}`;
    await launchApp(page);
    await pressControl(page, 'New chat');
    await inspect('chat/new', 'What are we working on?');

    await pressControl(page, 'Persona');
    await inspect('chat/personas', getSheet(page, 'Who should answer?'));
    await closeSheet(page);
    await pressControl(page, 'Private chat', 'switch');
    await inspect('chat/new-private', 'Off the record');

    await model.script('text', prompt, {
      text: 'Start from what they pay',
      hold: true,
      ending: 'drop',
    });
    await sendMessage(page, prompt);
    await inspect('chat/streaming', 'Start from what they');
    await model.release(prompt);
    await inspect('chat/failed', '1 credit refunded');

    await firestore.doc(`users/${account.userId}`).update({ credits: 0 });
    await sendMessage(page, 'And for a team?');
    await inspect('chat/no-credits', 'Not enough credits');
  },

  async 'message actions'(page, inspect) {
    const account = await signInWithNewAccount(page);
    const prompt = 'Show me the tenses and the webhook again';
    const text = SAMPLE_CONVERSATIONS.slice(0, 2)
      .map(({ reply }) => reply)
      .join('\n\n');
    const chatPath = await createChat(account, { prompt, reply: { text } });
    await launchApp(page);
    await openPath(page, chatPath);
    await waitForReplyCount(page, 1);
    await inspect('chat/markdown', getThread(page));

    await pressControl(page, 'Reply options');
    await inspect('chat/reply-menu', 'Regenerate');
    await pressControl(page, 'Report');
    await inspect('chat/report', getSheet(page, 'What’s wrong with this reply?'));
    await closeSheet(page);
    await pressControl(page, 'Reply options');
    await pressControl(page, 'Select text');
    await inspect('chat/select-text', getSheet(page, 'Select text'));
    await closeSheet(page);

    await longPress(getUserMessage(page, prompt));
    await inspect('chat/message-menu', getSheet(page, 'Your message'));
    await pressControl(page, 'Edit and resend');
    await inspect('chat/edit-message', getSheet(page, 'Edit and resend'));
  },

  async 'accountability card'(page, inspect) {
    const chatPath = await createChat(await signInWithSampleGoals(page), DRIFT_EXCHANGE);
    await launchApp(page);
    await openPath(page, chatPath);
    await inspect('cards/drifting', 'You’re drifting');

    await pressControl(page, 'Change the plan');
    await inspect('cards/change-plan', getSheet(page, 'Change the plan'));
    await pressControl(page, 'Pick a new date');
    await inspect('cards/target-date', getSheet(page, 'Pick a new date'));
    await closeSheet(page);

    await pressControl(page, 'Book five customer calls', 'checkbox');
    await inspect('cards/back-on-track', 'Back on track');
  },

  async 'proposal card'(page, inspect) {
    const chatPath = await createChat(await signInWithNewAccount(page), PLAN_EXCHANGE);
    await launchApp(page);
    await openPath(page, chatPath);
    await inspect('cards/proposal', 'Suggested plan');

    await pressControl(page, 'Edit');
    await inspect('cards/proposal-editor', getSheet(page, 'Edit the plan'));
    await closeSheet(page);

    await pressControl(page, 'Add goal and');
    await inspect('cards/proposal-accepted', 'Added to your plan');
  },
};
