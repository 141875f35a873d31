import { randomUUID } from 'node:crypto';
import { promptEndpoints, type PromptContent } from '@keel/core';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { SignedInClient } from '../../../functions/accounts';
import { startTestServer } from '../../testServer';

const server = await startTestServer();
const { deleteSavedPrompt, listSavedPrompts, savePrompt } = promptEndpoints;

function createPrompt(client: SignedInClient, content: PromptContent = { body: 'Summarise this' }) {
  return client.call(savePrompt, { promptId: randomUUID(), ...content });
}

async function listPrompts(client: SignedInClient) {
  return (await client.call(listSavedPrompts, {})).items;
}

describe('saved prompts', () => {
  it.each([
    [{ title: ' Recap ', body: 'Summarise this' }, 'Recap'],
    [{ body: 'Summarise this\nin three lines' }, 'Summarise this'],
    [{ title: ' ', body: '\n## Weekly   update\r\nNotes' }, 'Weekly update'],
    [{ body: '```sql\nSELECT 1\n```' }, 'SELECT 1'],
    [{ body: '🎉' }, '🎉'],
    [{ body: `${'a'.repeat(58)}👩‍👩‍👧 and more` }, `${'a'.repeat(58)}…`],
  ])('titles %j as %j', async (content, expectedTitle) => {
    const client = await server.createSignedInClient();

    expect((await createPrompt(client, content)).title).toBe(expectedTitle);
  });

  it('replaces a prompt and keeps its createdAt', async () => {
    const client = await server.createSignedInClient();
    const { id, createdAt } = await createPrompt(client);
    server.clock.advance({ days: 1 });

    await client.call(savePrompt, { promptId: id, title: 'Recap', body: 'Shorter' });

    expect(await listPrompts(client)).toEqual([{ id, title: 'Recap', body: 'Shorter', createdAt }]);
  });

  it('pages by 20, newest first', async () => {
    const client = await server.createSignedInClient();
    for (const number of range(1, 23)) {
      server.clock.advance({ seconds: 1 });
      await createPrompt(client, { body: `Prompt ${number}` });
    }
    const { nextCursor } = await client.call(listSavedPrompts, {});

    const secondPage = await client.call(listSavedPrompts, { cursor: nextCursor ?? undefined });

    expect(secondPage.items.map(({ body }) => body)).toEqual(['Prompt 2', 'Prompt 1']);
  });

  it('stores a body of 100,000 three-byte characters', async () => {
    const client = await server.createSignedInClient();

    await createPrompt(client, { body: '語'.repeat(100_000) });

    expect((await listPrompts(client))[0]?.body).toHaveLength(100_000);
  });

  it.each([' ', 'a'.repeat(100_001)])('rejects a blank or oversized body (%#)', async (body) => {
    const client = await server.createSignedInClient();

    await expect(createPrompt(client, { body })).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining('body:'),
    });
  });

  it('deletes a prompt', async () => {
    const client = await server.createSignedInClient();
    const { id: promptId } = await createPrompt(client);

    await client.call(deleteSavedPrompt, { promptId });

    expect(await listPrompts(client)).toEqual([]);
  });
});

describe('ownership', () => {
  it('does not list the prompts of another user', async () => {
    await createPrompt(await server.createSignedInClient());

    expect(await listPrompts(await server.createSignedInClient())).toEqual([]);
  });

  it('keeps a prompt when another user saves one with its id', async () => {
    const owner = await server.createSignedInClient();
    const prompt = await createPrompt(owner);
    const otherUser = await server.createSignedInClient();

    await otherUser.call(savePrompt, { promptId: prompt.id, body: 'Replaced' });

    expect(await listPrompts(owner)).toEqual([prompt]);
  });
});
