import { chatEndpoints } from '@keel/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import { ToolUser } from './toolUser';

const server = await startTestServer();
let user: ToolUser;
beforeEach(async () => {
  user = new ToolUser(server, await server.createSignedInClient());
});

const WEB = { toolRequest: { tool: 'web' } } as const;

describe('web search', () => {
  it('stores the reply with its sources for 3 credits', async () => {
    const sources = [{ title: 'Tides', url: 'https://example.com/tides' }];
    await server.model.script('web', user.prompt, { text: 'High at noon.', sources });

    expect(await user.send(WEB)).toMatchObject({
      text: 'High at noon.',
      sources,
      creditsCharged: 3,
    });
  });

  it.each([
    ['no source', []],
    ['no http source', [{ title: 'Script', url: 'javascript:void(0)' }]],
  ])('fails and refunds a reply with %s', async (_name, sources) => {
    await server.model.script('web', user.prompt, { sources });

    expect(await user.send(WEB)).toMatchObject({
      status: 'failed',
      failure: 'no_sources',
      text: '',
    });
    expect(await user.listRefunds()).toEqual([3]);
  });

  it('shows the text of a refusal', async () => {
    await server.model.script('web', user.prompt, { refusal: 'Not allowed.' });

    expect(await user.send(WEB)).toMatchObject({ failure: 'refused', text: 'Not allowed.' });
  });

  it('marks a reply that reaches the token cap as cut', async () => {
    await server.model.script('web', user.prompt, { ending: 'length' });

    expect(await user.send(WEB)).toMatchObject({ status: 'done', truncation: 'length' });
  });

  it('keeps the text and the charge on Stop', async () => {
    await server.model.script('web', user.prompt, { text: 'High', hold: true });
    const requestId = crypto.randomUUID();

    for await (const event of user.client.streamReply({ ...WEB, requestId, text: user.prompt })) {
      if (event.type === 'text')
        await user.client.call(chatEndpoints.stopReply, { messageId: requestId });
    }

    const { message } = await user.client.call(chatEndpoints.getReply, { messageId: requestId });
    expect(message).toMatchObject({ text: 'High', truncation: 'stopped', creditsCharged: 3 });
  });
});
