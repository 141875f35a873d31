import type { AudioOptions } from '@keel/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import { ToolUser } from './toolUser';

const server = await startTestServer();
let user: ToolUser;
beforeEach(async () => {
  user = new ToolUser(server, await server.createSignedInClient());
});

function generateAudio(audio: AudioOptions, text = user.prompt) {
  return user.generateMedia({ toolRequest: { tool: 'audio', audio }, text });
}

describe('audio price', () => {
  it.each([
    [30, 5, 30],
    [30.1, 10, 31],
  ])('charges a recording of %d s %i credits', async (durationSec, cost, shownDurationSec) => {
    await server.model.script('speech', user.prompt, { durationSec });

    const reply = await generateAudio({ mode: 'script' }, user.prompt.padEnd(900, '.'));

    expect(reply).toMatchObject({
      price: 15,
      creditsCharged: cost,
      media: { durationSec: shownDurationSec },
    });
    expect(await user.client.getBalance()).toBe(500 - cost);
  });

  it('never charges more than the price shown', async () => {
    await server.model.script('speech', user.prompt, { durationSec: 61 });

    expect(await generateAudio({ mode: 'script' })).toMatchObject({ price: 5, creditsCharged: 5 });
  });

  it('refunds in full when the provider returns no audio', async () => {
    await server.model.script('speech', user.prompt, { durationSec: 0 });

    expect((await generateAudio({ mode: 'script' })).status).toBe('failed');
    expect(await user.listRefunds()).toEqual([5]);
  });
});

describe('audio modes', () => {
  it('speaks a script as written', async () => {
    await generateAudio({ mode: 'script' });

    expect((await server.model.waitForRequest('speech', user.prompt)).body.input).toBe(user.prompt);
  });

  it('speaks and shows the script that it writes from a description', async () => {
    const script = `Welcome to ${user.client.userId}.`;
    await server.model.script('json', user.prompt, { json: { script } });

    const reply = await generateAudio({ mode: 'description', durationSec: 15 });

    expect(reply.text).toBe(script);
    expect(await server.model.getRequests('speech', script)).toHaveLength(1);
  });

  it('generates a sound effect of the chosen duration', async () => {
    const reply = await generateAudio({ mode: 'sound_effect', durationSec: 8 });

    expect(reply.media).toMatchObject({ status: 'ready', durationSec: 8 });
  });
});

describe('audio limits', () => {
  it('accepts a script of 4,096 characters', async () => {
    await server.model.script('speech', user.prompt, { durationSec: 1 });

    const reply = await generateAudio({ mode: 'script' }, user.prompt.padEnd(4_096, '.'));

    expect(reply.status).toBe('done');
  });

  it.each([
    ['a script of 4,097 characters', { mode: 'script' }, 4_097],
    ['a duration of 121 s', { mode: 'sound_effect', durationSec: 121 }, 10],
  ] as const)('refuses %s before the charge', async (_name, audio, length) => {
    await expect(generateAudio(audio, 'a'.repeat(length))).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(await server.readLedger(user.client.userId)).toHaveLength(1);
  });
});
