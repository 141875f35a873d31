import { randomUUID } from 'node:crypto';
import { attachmentEndpoints } from '@keel/core';
import { loadAttachmentParts } from '@keel/functions/attachments/loadAttachmentParts';
import { getAttachmentCollection } from '@keel/functions/attachments/records';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { createImage } from '../../../fakes/model/media/createImage';
import { startTestServer } from '../../testServer';
import { createPdf } from './createPdf';
import { PRIVATE_CONVERSATION, ToolUser } from './toolUser';

const server = await startTestServer();
let user: ToolUser;
beforeEach(async () => {
  user = new ToolUser(server, await server.createSignedInClient());
});

const IMAGE_BYTES = createImage('Photo');

const getLink = (attachmentId: string) =>
  user.client.call(attachmentEndpoints.getAttachmentLink, { attachmentId });
const getRequestText = async () => (await server.model.waitForRequest('text', user.prompt)).text;

describe('uploadAttachment', () => {
  it('takes the type from the bytes, not from the file name', async () => {
    expect(await user.upload(IMAGE_BYTES, 'scan.pdf')).toMatchObject({
      kind: 'image',
      mimeType: 'image/png',
      fileName: 'scan.pdf',
    });
  });

  it('stores the file as it was sent', async () => {
    const { id } = await user.upload('Notes');

    expect(await (await fetch((await getLink(id)).url)).text()).toBe('Notes');
  });

  it('stores nothing for a refused file', async () => {
    await expect(user.upload('')).rejects.toMatchObject({ code: 'attachment_unreadable' });

    expect(await user.listFiles()).toEqual([]);
  });

  it('keeps one file when an upload is repeated', async () => {
    const id = randomUUID();

    await Promise.all([user.upload('Notes', 'a.txt', id), user.upload('Notes', 'a.txt', id)]);
    await server.runJobs();

    expect(await user.listFiles()).toHaveLength(1);
  });

  it('refuses an upload while 100 others are not part of a message', async () => {
    const attachments = getAttachmentCollection(server.firestore, user.client.userId);
    const record = (await attachments.doc((await user.upload('Notes')).id).get()).data()!;
    const batch = server.firestore.batch();
    for (const id of range(99).map(() => randomUUID()))
      batch.set(attachments.doc(id), { ...record, id });
    await batch.commit();

    await expect(user.upload('Notes')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('responds storage_unavailable when the media store fails', async () => {
    await server.media.addFault({ prefix: user.storagePrefix, operations: ['put'], fail: true });

    await expect(user.upload('Notes')).rejects.toMatchObject({ code: 'storage_unavailable' });
  });
});

describe('a message with attachments', () => {
  it('sends the text of a file to the model at no extra price', async () => {
    const { id } = await user.upload('Rent is due on Friday');

    const reply = await user.send({ attachmentIds: [id] });

    expect(await getRequestText()).toContain('Rent is due on Friday');
    expect(reply.creditsCharged).toBe(1);
  });

  it.each([
    ['an image', async () => IMAGE_BYTES, 'image/png'],
    ['a scanned PDF', () => createPdf(['']), 'application/pdf'],
  ])('sends %s to the model as a file', async (_name, createFile, mimeType) => {
    const bytes = await createFile();

    await user.send({ attachmentIds: [(await user.upload(bytes)).id] });

    expect(await getRequestText()).toContain(`data:${mimeType};base64,${bytes.toString('base64')}`);
  });

  it('keeps an attachment available to later turns', async () => {
    const { id } = await user.upload('Rent is due on Friday');
    const { conversationId } = await user.send({ text: 'Read this', attachmentIds: [id] });

    await user.send({ conversationId });

    expect(await getRequestText()).toContain('Rent is due on Friday');
  });

  it('refuses the attachment of another user before the charge', async () => {
    const { id } = await new ToolUser(server, await server.createSignedInClient()).upload('Notes');

    await expect(user.send({ attachmentIds: [id] })).rejects.toMatchObject({ code: 'not_found' });
    expect(await user.client.getBalance()).toBe(500);
  });

  it('refuses the attachment of another conversation', async () => {
    const { id } = await user.upload('Notes');
    await user.send({ ...PRIVATE_CONVERSATION, attachmentIds: [id] });

    await expect(user.send({ attachmentIds: [id] })).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('loadAttachmentParts', () => {
  async function loadParts(contents: (Buffer | string)[], maxCharacters: number, maxBytes: number) {
    const attachments = await Promise.all(contents.map((content) => user.upload(content)));
    const budget = { maxCharacters, maxBytes };
    const parts = await loadAttachmentParts(
      server.services,
      user.client.userId,
      attachments,
      budget,
    );
    return attachments.map(({ id }) => parts.get(id));
  }

  it('spends the character budget on the newest text first', async () => {
    expect(await loadParts(['Newest', 'Second file', 'Oldest'], 10, 0)).toMatchObject([
      { text: expect.stringContaining('"isTruncated":false,"text":"Newest"') },
      { text: expect.stringContaining('"isTruncated":true,"text":"Sec…"') },
      { text: expect.stringContaining('does not fit') },
    ]);
  });

  it('replaces an image past the byte budget with a note', async () => {
    const parts = await loadParts([IMAGE_BYTES, IMAGE_BYTES], 0, IMAGE_BYTES.length);

    expect(parts.map((part) => part?.type)).toEqual(['image', 'text']);
  });
});

describe('attachment lifetime', () => {
  it('deletes an upload that no message refers to after 24 hours', async () => {
    await user.upload('Notes');

    server.clock.advance({ hours: 24 });
    await server.runMaintenance();

    expect(await user.listFiles()).toEqual([]);
  });

  it('keeps the attachment of a message past 24 hours', async () => {
    await user.send({ attachmentIds: [(await user.upload('Notes')).id] });

    server.clock.advance({ hours: 24 });
    await server.runMaintenance();

    expect(await user.listFiles()).toHaveLength(1);
  });

  it('deletes an attachment with its conversation', async () => {
    const reply = await user.send({ attachmentIds: [(await user.upload('Notes')).id] });

    await user.deleteConversation(reply);
    await server.runJobs();
    await server.runJobs();

    expect(await user.listFiles()).toEqual([]);
  });

  it('deletes the text of an expired private attachment while the media store fails', async () => {
    await user.send({ ...PRIVATE_CONVERSATION, attachmentIds: [(await user.upload('Notes')).id] });
    await server.media.addFault({ prefix: user.storagePrefix, fail: true });

    server.clock.advance({ hours: 24 });
    await server.runMaintenance();

    expect((await getAttachmentCollection(server.firestore, user.client.userId).get()).size).toBe(
      0,
    );
  });

  it('refuses a private attachment after 24 hours, before it is deleted', async () => {
    const { id } = await user.upload('Notes');
    await user.send({ ...PRIVATE_CONVERSATION, attachmentIds: [id] });

    server.clock.advance({ hours: 24, seconds: 1 });

    await expect(getLink(id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('ownership', () => {
  it('leaves an attachment unchanged when another user uploads under its id', async () => {
    const { id } = await user.upload('Notes');

    await new ToolUser(server, await server.createSignedInClient()).upload('Other', 'b.txt', id);

    expect(await (await fetch((await getLink(id)).url)).text()).toBe('Notes');
  });
});
