import { artifactEndpoints, chatEndpoints, type ArtifactKind, type Message } from '@keel/core';
import { getArtifactCollection } from '@keel/functions/artifacts/records';
import { beforeEach, describe, expect, it } from 'vitest';
import type { MessageOptions } from '../../../functions/apiClient';
import { startTestServer } from '../../testServer';
import { PRIVATE_CONVERSATION, ToolUser } from './toolUser';

const server = await startTestServer();
let user: ToolUser;
beforeEach(async () => {
  user = new ToolUser(server, await server.createSignedInClient());
});

const createArtifact = (kind: ArtifactKind = 'document', options?: MessageOptions) =>
  user.send({ toolRequest: { tool: 'artifact', kind }, ...options });

const reviseArtifact = ({ id, conversationId }: Message, instruction = 'Shorten it') =>
  user.send({ conversationId, action: { type: 'revise_artifact', artifactId: id, instruction } });

const getArtifact = ({ id }: Message) =>
  user.client.call(artifactEndpoints.getArtifact, { artifactId: id });

const scriptOutput = (text: string) =>
  server.model.script('text', user.prompt, { text, chunking: 'whole' });

describe('artifact generation', () => {
  it('replies with the note and a summary for 3 credits', async () => {
    await scriptOutput('Title: Totals\nLanguage: Python\nNote: Run it.\n---\nprint(1)');

    expect(await createArtifact('code')).toMatchObject({
      text: 'Run it.',
      creditsCharged: 3,
      artifact: { kind: 'code', title: 'Totals', language: 'python', version: 1 },
    });
  });

  it('keeps a document with two code blocks and a closing heading whole', async () => {
    const content = '# Setup\n\n```sh\nnpm ci\n```\n\nThen:\n\n```sh\nnpm test\n```\n\n## Done';
    await scriptOutput(`Title: Setup\n---\n${content}`);

    expect((await getArtifact(await createArtifact())).artifact.content).toBe(content);
  });

  it('takes the title from the prompt when the model gives none', async () => {
    await scriptOutput('Plain content');

    expect((await createArtifact()).artifact?.title).toBe(user.prompt);
  });

  it('accepts content of 500 KB', async () => {
    await scriptOutput('é'.repeat(256_000));

    expect((await createArtifact()).status).toBe('done');
  });

  it.each([
    ['cut off', { text: 'Title: Plan\n---\n# Pl', ending: 'length' }],
    ['empty', { text: 'Title: Plan\n---\n' }],
    ['larger than 500 KB', { text: 'é'.repeat(256_001) }],
  ] as const)('fails and refunds an artifact that is %s', async (_name, behavior) => {
    await server.model.script('text', user.prompt, behavior);

    expect(await createArtifact()).toMatchObject({
      failure: 'artifact_incomplete',
      artifact: null,
    });
    expect(await user.listRefunds()).toEqual([3]);
  });

  it('refunds an artifact that is stopped', async () => {
    await server.model.script('text', user.prompt, { text: 'Title: Plan\n---\n# Pl', hold: true });
    const requestId = crypto.randomUUID();
    const reply = createArtifact('document', { requestId });
    await server.model.waitForRequest('text', user.prompt);

    await user.client.call(chatEndpoints.stopReply, { messageId: requestId });

    expect(await reply).toMatchObject({ failure: 'stopped', artifact: null, creditsCharged: 0 });
  });

  it('shows the text of a refusal', async () => {
    await server.model.script('text', user.prompt, { refusal: 'Not allowed.' });

    expect(await createArtifact()).toMatchObject({ failure: 'refused', text: 'Not allowed.' });
  });
});

describe('artifact versions', () => {
  it('adds a version of the same kind for 3 credits', async () => {
    const first = await createArtifact('website');

    expect(await reviseArtifact(first)).toMatchObject({
      creditsCharged: 3,
      artifact: { seriesId: first.id, kind: 'website', title: first.artifact?.title, version: 2 },
    });
  });

  it('sends the model the version that is revised', async () => {
    await scriptOutput('Original content');
    const instruction = `Shorten it ${user.client.userId}`;

    await reviseArtifact(await createArtifact(), instruction);

    expect((await server.model.waitForRequest('text', instruction)).text).toContain(
      'Original content',
    );
  });

  it('numbers the revision of an earlier version after the latest one', async () => {
    const first = await createArtifact();
    await reviseArtifact(first);

    await reviseArtifact(first);

    expect((await getArtifact(first)).versions.map(({ version }) => version)).toEqual([3, 2, 1]);
  });

  it('refuses to revise a private artifact in another conversation', async () => {
    const first = await createArtifact('document', PRIVATE_CONVERSATION);
    const { conversationId } = await user.send({});

    await expect(reviseArtifact({ ...first, conversationId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('a follow-up message', () => {
  async function captureFollowUp({ conversationId }: Message): Promise<string> {
    const text = crypto.randomUUID();
    await user.send({ conversationId, text });
    return (await server.model.waitForRequest('text', text)).text;
  }

  it('sends the model the content of the latest artifact only', async () => {
    await scriptOutput('First content');
    await scriptOutput('Second content');
    const reply = await reviseArtifact(await createArtifact());

    expect((await captureFollowUp(reply)).match(/\w+ content$/gm)).toEqual(['Second content']);
  });

  it('sends the first 60,000 characters of the artifact, in a tag that holds its id', async () => {
    await scriptOutput('é'.repeat(60_001));
    const reply = await createArtifact();

    expect(await captureFollowUp(reply)).toContain(
      `<artifact_${reply.id}>\n${'é'.repeat(59_999)}…\n</artifact_${reply.id}>`,
    );
  });
});

describe('getArtifact', () => {
  it('refuses a private artifact after 24 hours, before it is deleted', async () => {
    const reply = await createArtifact('document', PRIVATE_CONVERSATION);

    server.clock.advance({ hours: 24, seconds: 1 });

    await expect(getArtifact(reply)).rejects.toMatchObject({ code: 'not_found' });
  });
});

it('deletes the artifacts of a deleted conversation', async () => {
  await user.deleteConversation(await createArtifact());

  await server.runJobs();

  expect((await getArtifactCollection(server.firestore, user.client.userId).get()).size).toBe(0);
});
