import { deletionEndpoints } from '@keel/core';
import { expect, it } from 'vitest';
import { buildReplyRequest } from '../../../functions/apiClient';
import { startTestServer } from '../../testServer';

const server = await startTestServer();

it('responds user_not_created to a message from an account without a User', async () => {
  const client = await server.createAuthUser();

  await expect(client.sendMessage()).rejects.toMatchObject({ code: 'user_not_created' });
});

it('does not replay a reply to an account that is being deleted', async () => {
  const client = await server.createSignedInClient();
  const request = buildReplyRequest();
  await client.sendMessage(request);

  await client.call(deletionEndpoints.deleteAccount, {});

  await expect(client.sendMessage(request)).rejects.toMatchObject({ code: 'account_deleted' });
});
