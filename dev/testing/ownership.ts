import { hasRequestBody, type Endpoint } from '@keel/core';
import { expect, it } from 'vitest';
import type { z } from 'zod';
import type { SignedInClient } from '../functions/accounts';
import type { TestServer } from './testServer';

/**
 * Declares the ownership tests of a route that addresses an existing record. `arrange` creates the
 * record for `owner` and returns the request.
 */
export function testOwnership<Request extends z.ZodType>(
  server: TestServer,
  endpoint: Endpoint<Request>,
  arrange: (owner: SignedInClient) => Promise<z.input<Request>>,
): void {
  const routeName = `${endpoint.method} ${endpoint.path}`;

  async function arrangeRequest() {
    const owner = await server.createSignedInClient();
    return { owner, input: await arrange(owner) };
  }

  it(`${routeName} accepts the owner`, async () => {
    const { owner, input } = await arrangeRequest();

    expect((await owner.send(endpoint, input)).status).toBe(200);
  });

  it(`${routeName} responds 404 to another user`, async () => {
    const { input } = await arrangeRequest();
    const otherUser = await server.createSignedInClient();

    expect((await otherUser.send(endpoint, input)).status).toBe(404);
  });

  it(`${routeName} responds 401 to a guest`, async () => {
    const { input } = await arrangeRequest();

    expect((await server.createGuestClient().send(endpoint, input)).status).toBe(401);
  });

  if (!hasRequestBody(endpoint)) return;

  it(`${routeName} rejects a body with credits, plan or role`, async () => {
    const { owner, input } = await arrangeRequest();

    const responses = await Promise.all(
      [{ credits: 9_999 }, { plan: 'pro' }, { role: 'admin' }].map((field) =>
        owner.send(endpoint, { ...(input as object), ...field }),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual([400, 400, 400]);
  });
}
