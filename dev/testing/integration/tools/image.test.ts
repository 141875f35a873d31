import { mediaEndpoints } from '@keel/core';
import { generateMediaJob } from '@keel/functions/media/generateMediaJob';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import { ToolUser } from './toolUser';

const server = await startTestServer();
let user: ToolUser;
beforeEach(async () => {
  user = new ToolUser(server, await server.createSignedInClient());
});

const IMAGE = { toolRequest: { tool: 'image' } } as const;

describe('image generation', () => {
  it('responds with a pending reply and a queued asset', async () => {
    expect(await user.send(IMAGE)).toMatchObject({
      status: 'pending',
      media: { status: 'queued' },
    });
  });

  it('completes the reply for 10 credits', async () => {
    expect(await user.generateMedia()).toMatchObject({
      status: 'done',
      creditsCharged: 10,
      media: { status: 'ready', mimeType: 'image/png', prompt: user.prompt },
    });
  });

  it('keeps the file after the deletion that guards its upload would be due', async () => {
    const reply = await user.generateMedia();

    server.clock.advance({ hours: 1 });
    await server.runMaintenance();

    const { url } = await user.client.call(mediaEndpoints.getMediaLink, { assetId: reply.id });
    expect((await fetch(url)).headers.get('Content-Type')).toBe('image/png');
  });

  it('calls the provider once when the job runs twice', async () => {
    const reply = await user.send(IMAGE);
    const target = {
      type: 'generate_media',
      userId: user.client.userId,
      recordId: reply.id,
    } as const;
    const job = { ...target, attemptCount: 1, runAt: reply.createdAt, createdAt: reply.createdAt };

    await Promise.all([1, 2].map(() => generateMediaJob.run(server.services, job)));

    expect(await server.model.getRequests('image', user.prompt)).toHaveLength(1);
  });

  it('refuses an attachment before the charge', async () => {
    const { id } = await user.upload('Notes');

    await expect(user.send({ ...IMAGE, attachmentIds: [id] })).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(await user.client.getBalance()).toBe(500);
  });
});

describe('image failure', () => {
  it.each([
    ['an error status', { status: 500 }, 'interrupted'],
    ['a rate limit', { status: 429 }, 'overloaded'],
    ['a dropped connection', { ending: 'drop' }, 'interrupted'],
    ['bytes that are no image', { base64Content: btoa('<html>') }, 'interrupted'],
  ] as const)('refunds 10 credits once after %s', async (_name, behavior, failure) => {
    await server.model.script('image', user.prompt, behavior);

    const reply = await user.generateMedia();

    expect(reply).toMatchObject({ status: 'failed', failure, media: { status: 'failed' } });
    expect(await user.listRefunds()).toEqual([10]);
  });

  it('shows the text of a refusal', async () => {
    await server.model.script('image', user.prompt, { refusal: 'Not allowed.' });

    expect(await user.generateMedia()).toMatchObject({ failure: 'refused', text: 'Not allowed.' });
  });

  it('refunds when the media store fails', async () => {
    await server.media.addFault({ prefix: user.storagePrefix, operations: ['put'], fail: true });

    expect((await user.generateMedia()).failure).toBe('storage_failed');
    expect(await user.listRefunds()).toEqual([10]);
  });

  it('succeeds on Retry', async () => {
    await server.model.script('image', user.prompt, { status: 500 });
    const { id: messageId, conversationId } = await user.generateMedia();

    const retry = await user.generateMedia({
      conversationId,
      action: { type: 'regenerate', messageId },
    });

    expect(retry.status).toBe('done');
    expect(await user.client.getBalance()).toBe(490);
  });

  it('does not call the provider for a job that starts after its deadline', async () => {
    const reply = await user.send(IMAGE);

    server.clock.advance({ minutes: 10 });
    await server.runJobs();

    expect(await server.model.getRequests('image', user.prompt)).toEqual([]);
    expect((await user.poll(reply)).failure).toBe('timeout');
  });
});
