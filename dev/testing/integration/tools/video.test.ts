import { advanceMediaJob } from '@keel/functions/media/advanceMediaJob';
import { getMediaAssetCollection } from '@keel/functions/media/records';
import { ModelError } from '@keel/functions/services/model/modelProvider';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../testServer';
import { ToolUser } from './toolUser';

const server = await startTestServer();
let user: ToolUser;
beforeEach(async () => {
  user = new ToolUser(server, await server.createSignedInClient());
});

const VIDEO = { toolRequest: { tool: 'video' } } as const;

async function startHeldVideo() {
  await server.model.script('video', user.prompt, { hold: true });
  return user.generateMedia(VIDEO);
}

async function readAssetStatus(assetId: string) {
  const assets = getMediaAssetCollection(server.firestore, user.client.userId);
  return (await assets.doc(assetId).get()).data()?.status;
}

describe('video generation', () => {
  it('stays pending while the provider renders', async () => {
    expect(await startHeldVideo()).toMatchObject({
      status: 'pending',
      media: { status: 'running' },
    });
  });

  it('completes on the first poll after the provider finishes', async () => {
    const reply = await startHeldVideo();

    await server.model.release(user.prompt);

    expect(await user.poll(reply)).toMatchObject({
      status: 'done',
      creditsCharged: 40,
      media: { status: 'ready', mimeType: 'video/mp4', durationSec: 6 },
    });
  });

  it('completes through maintenance while the app is closed', async () => {
    const reply = await startHeldVideo();
    await server.model.release(user.prompt);

    await server.runMaintenance();

    expect(await readAssetStatus(reply.id)).toBe('ready');
  });

  it('keeps one file when polls race', async () => {
    const reply = await startHeldVideo();
    await server.model.release(user.prompt);

    await Promise.all(
      [1, 2, 3].map(() => advanceMediaJob(server.services, user.client.userId, reply.id)),
    );
    await server.runJobs();

    expect(await user.listFiles()).toHaveLength(1);
    expect(await readAssetStatus(reply.id)).toBe('ready');
  });

  it('stays pending when one status request fails', async () => {
    const reply = await startHeldVideo();
    const error = new ModelError('overloaded', 'Status 429');
    vi.spyOn(server.services.modelProvider, 'getVideoState').mockRejectedValueOnce(error);

    expect((await user.poll(reply)).status).toBe('pending');
  });

  it('refunds 40 credits when the provider’s job fails', async () => {
    await server.model.script('video', user.prompt, { ending: 'drop' });

    expect((await user.generateMedia(VIDEO)).failure).toBe('interrupted');
    expect(await user.listRefunds()).toEqual([40]);
  });

  it('shows the text of a refusal', async () => {
    await server.model.script('video', user.prompt, { refusal: 'Not allowed.' });

    expect(await user.generateMedia(VIDEO)).toMatchObject({
      failure: 'refused',
      text: 'Not allowed.',
    });
  });
});

describe('video deadline', () => {
  it('stays pending one second before 10 minutes', async () => {
    const reply = await startHeldVideo();

    server.clock.advance({ minutes: 9, seconds: 59 });

    expect((await user.poll(reply)).status).toBe('pending');
  });

  it('refunds through maintenance at 10 minutes', async () => {
    await startHeldVideo();

    server.clock.advance({ minutes: 10 });
    await server.runMaintenance();

    expect(await user.listRefunds()).toEqual([40]);
  });

  it('discards a video that finishes after 10 minutes', async () => {
    const reply = await startHeldVideo();

    server.clock.advance({ minutes: 10 });
    await server.model.release(user.prompt);

    expect(await user.poll(reply)).toMatchObject({ status: 'failed', failure: 'timeout' });
    expect(await user.listFiles()).toEqual([]);
  });
});
