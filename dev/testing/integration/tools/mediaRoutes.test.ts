import { mediaEndpoints, type MediaKind } from '@keel/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import { PRIVATE_CONVERSATION, ToolUser } from './toolUser';

const server = await startTestServer();
let user: ToolUser;
beforeEach(async () => {
  user = new ToolUser(server, await server.createSignedInClient());
});

async function listAssetIds(kind: MediaKind = 'image', client = user.client) {
  const { items } = await client.call(mediaEndpoints.listMediaAssets, { kind });
  return items.map(({ id }) => id);
}

const getLink = (assetId: string) => user.client.call(mediaEndpoints.getMediaLink, { assetId });
const deleteAsset = (assetId: string) =>
  user.client.call(mediaEndpoints.deleteMediaAsset, { assetId });

describe('listMediaAssets', () => {
  it('lists assets newest first', async () => {
    const first = await user.generateMedia();
    server.clock.advance({ minutes: 1 });
    const second = await user.generateMedia();

    expect(await listAssetIds()).toEqual([second.id, first.id]);
  });

  it('omits assets of another kind', async () => {
    await user.generateMedia();

    expect(await listAssetIds('audio')).toEqual([]);
  });

  it('omits a failed asset', async () => {
    await server.model.script('image', user.prompt, { status: 500 });
    await user.generateMedia();

    expect(await listAssetIds()).toEqual([]);
  });

  it('omits the asset of a private conversation', async () => {
    await user.generateMedia(PRIVATE_CONVERSATION);

    expect(await listAssetIds()).toEqual([]);
  });

  it('omits the assets of another user', async () => {
    await user.generateMedia();

    expect(await listAssetIds('image', await server.createSignedInClient())).toEqual([]);
  });

  it('rejects a guest', async () => {
    const guest = server.createGuestClient();

    expect((await guest.send(mediaEndpoints.listMediaAssets, { kind: 'image' })).status).toBe(401);
  });
});

describe('getMediaLink', () => {
  it('renews an expired link', async () => {
    const { id } = await user.generateMedia();
    const expiredLink = await getLink(id);
    await server.media.expireLinks(user.storagePrefix);

    const renewedLink = await getLink(id);

    expect((await fetch(expiredLink.url)).status).toBe(400);
    expect((await fetch(renewedLink.url)).status).toBe(200);
  });

  it('returns a link that serves byte ranges', async () => {
    const { url } = await getLink((await user.generateMedia()).id);

    const response = await fetch(url, { headers: { Range: 'bytes=1-3' } });

    expect([response.status, await response.text()]).toEqual([206, 'PNG']);
  });

  it('refuses a private asset after 24 hours, before it is deleted', async () => {
    const { id } = await user.generateMedia(PRIVATE_CONVERSATION);

    server.clock.advance({ hours: 24, seconds: 1 });

    await expect(getLink(id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('responds storage_unavailable when the media store fails', async () => {
    const { id } = await user.generateMedia();
    await server.media.addFault({ prefix: user.storagePrefix, fail: true });

    await expect(getLink(id)).rejects.toMatchObject({ code: 'storage_unavailable' });
  });
});

describe('deleteMediaAsset', () => {
  it('removes the asset and its file', async () => {
    await deleteAsset((await user.generateMedia()).id);
    await server.runJobs();

    expect(await listAssetIds()).toEqual([]);
    expect(await user.listFiles()).toEqual([]);
  });

  it('marks the media of the reply as deleted', async () => {
    const reply = await user.generateMedia();

    await deleteAsset(reply.id);

    expect((await user.poll(reply)).media?.deletedAt).toBe(server.clock.now().toISOString());
  });

  it('succeeds when it is repeated', async () => {
    const { id } = await user.generateMedia();
    await deleteAsset(id);

    expect(await deleteAsset(id)).toEqual({});
  });

  it('deletes the asset of a reply that was regenerated', async () => {
    const { id: messageId, conversationId } = await user.generateMedia();
    const action = { type: 'regenerate', messageId } as const;
    const newReply = await user.generateMedia({ conversationId, action });

    await deleteAsset(messageId);

    expect(await listAssetIds()).toEqual([newReply.id]);
  });
});
