import { describe, expect, it } from 'vitest';
import type { Behavior } from '../../../fakes/model/behavior';
import { startTestServer } from '../../testServer';
import { listMessages, scriptReply, sendScripted } from './chatFixtures';

const server = await startTestServer();

async function arrangeTurn(firstBehavior: Behavior) {
  const client = await server.createSignedInClient();
  const { text, message, conversation } = await sendScripted(server, client, firstBehavior);
  const conversationId = conversation.id;
  return {
    client,
    text,
    conversationId,
    replyId: message.id,
    async regenerate(messageId: string, behavior: Behavior) {
      await server.model.script('text', text, behavior);
      return client.sendMessage({ conversationId, action: { type: 'regenerate', messageId } });
    },
    listTexts: async () => (await listMessages(client, conversationId)).map((item) => item.text),
  };
}

describe('regenerate', () => {
  it('replaces the reply and charges again', async () => {
    const turn = await arrangeTurn({ text: 'Old' });

    const { credits } = await turn.regenerate(turn.replyId, { text: 'New' });

    expect(await turn.listTexts()).toEqual([turn.text, 'New']);
    expect(credits).toBe(498);
  });

  it('keeps the previous reply when it fails', async () => {
    const turn = await arrangeTurn({ text: 'Old' });

    await turn.regenerate(turn.replyId, { status: 500 });

    expect(await listMessages(turn.client, turn.conversationId)).toMatchObject([
      { role: 'user' },
      { status: 'done', text: 'Old' },
      { status: 'failed', replacesMessageId: turn.replyId },
    ]);
  });

  it.each(['failed', 'previous'])(
    'leaves one reply when the %s reply is repeated after a failed regeneration',
    async (target) => {
      const turn = await arrangeTurn({ text: 'Old' });
      const { message } = await turn.regenerate(turn.replyId, { status: 500 });

      await turn.regenerate(target === 'failed' ? message.id : turn.replyId, { text: 'New' });

      expect(await turn.listTexts()).toEqual([turn.text, 'New']);
    },
  );

  it('keeps the position of an earlier reply and hides later messages from the model', async () => {
    const { client, conversationId, ...turn } = await arrangeTurn({ text: 'Old' });
    server.clock.advance({ minutes: 1 });
    const later = await sendScripted(server, client, { text: 'Later' }, { conversationId });

    await turn.regenerate(turn.replyId, { text: 'New' });

    expect(await turn.listTexts()).toEqual([turn.text, 'New', later.text, 'Later']);
    expect(await server.model.getRequests('text', later.text)).toHaveLength(1);
  });

  it('replaces a failed reply, so that Retry costs 1 credit in total', async () => {
    const turn = await arrangeTurn({ text: 'Half', ending: 'drop' });

    const { credits } = await turn.regenerate(turn.replyId, { text: 'Whole' });

    expect(await turn.listTexts()).toEqual([turn.text, 'Whole']);
    expect(credits).toBe(499);
  });

  it('repeats the tool and price of the first request', async () => {
    const client = await server.createSignedInClient();
    const first = await client.sendMessage({ toolRequest: { tool: 'thinking' } });

    const { message } = await client.sendMessage({
      conversationId: first.conversation.id,
      action: { type: 'regenerate', messageId: first.message.id },
    });

    expect(message).toMatchObject({ tool: 'thinking', creditsCharged: 6 });
  });

  it('refuses a reply of another conversation', async () => {
    const { client, replyId } = await arrangeTurn({ text: 'Old' });
    const conversationId = (await client.sendMessage()).conversation.id;

    await expect(
      client.sendMessage({ conversationId, action: { type: 'regenerate', messageId: replyId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('edit', () => {
  async function arrangeEdit() {
    const turn = await arrangeTurn({ text: 'Old' });
    const { client, conversationId } = turn;
    const [userMessage] = await listMessages(client, conversationId);
    const editedText = await scriptReply(server, { text: 'New' });
    const action = { type: 'edit', messageId: userMessage?.id ?? '', text: editedText } as const;
    return { ...turn, editedText, edit: () => client.sendMessage({ conversationId, action }) };
  }

  it('replaces the last user message and its reply', async () => {
    const turn = await arrangeEdit();

    await turn.edit();

    expect(await turn.listTexts()).toEqual([turn.editedText, 'New']);
  });

  it('sends neither the old text nor the old reply to the model', async () => {
    const turn = await arrangeEdit();

    await turn.edit();

    const { body } = await server.model.waitForRequest('text', turn.editedText);
    expect(body.messages?.slice(1)).toEqual([{ role: 'user', content: turn.editedText }]);
  });

  it('refuses a message that is not the last', async () => {
    const turn = await arrangeEdit();
    await turn.client.sendMessage({ conversationId: turn.conversationId });

    await expect(turn.edit()).rejects.toMatchObject({ code: 'conflict' });
  });
});
