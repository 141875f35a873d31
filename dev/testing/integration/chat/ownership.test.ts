import { chatEndpoints } from '@keel/core';
import { expect, it } from 'vitest';
import { startTestServer } from '../../testServer';

const server = await startTestServer();

it.each([chatEndpoints.listConversations, chatEndpoints.listTitleChanges])(
  'GET $path omits the conversations of other users',
  async (endpoint) => {
    await (await server.createSignedInClient()).sendMessage();
    const otherUser = await server.createSignedInClient();

    expect(await (await otherUser.send(endpoint, {})).json()).toMatchObject({ items: [] });
  },
);
