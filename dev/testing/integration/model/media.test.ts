import { randomUUID } from 'node:crypto';
import { createModelProvider } from '@keel/functions/services/model/openAiModelProvider';
import { beforeEach, describe, expect, it } from 'vitest';
import { startModel } from './startModel';

const { model, provider, shortTimeoutProvider, variables } = await startModel();

let prompt: string;
beforeEach(() => {
  prompt = randomUUID();
});

describe('media requests', () => {
  it('does not retry a failed generation', async () => {
    await model.script('image', prompt, { status: 500, retryAfterMs: 1 });

    await expect(provider.generateImage(prompt)).rejects.toMatchObject({ failure: 'interrupted' });
  });

  it('reports a moderation block as a refusal with its text', async () => {
    await model.script('image', prompt, { refusal: 'Blocked by the safety system.' });

    await expect(provider.generateImage(prompt)).rejects.toMatchObject({
      failure: 'refused',
      message: 'Blocked by the safety system.',
    });
  });

  it('fails as a timeout when the response body stalls', async () => {
    await model.script('speech', prompt, { ending: 'stall' });

    const result = shortTimeoutProvider.generateSpeech(prompt);

    await expect(result).rejects.toMatchObject({ failure: 'timeout' });
  });

  it('sends the duration of a sound effect as audio_length', async () => {
    await provider.generateSoundEffect(prompt, 7);

    expect((await model.waitForRequest('sound_effect', prompt)).body.audio_length).toBe(7);
  });

  it('reports an unfinished video as pending', async () => {
    await model.script('video', prompt, { hold: true });

    const videoId = await provider.startVideo(prompt);

    expect(await provider.getVideoState(videoId)).toEqual({ status: 'pending' });
  });

  it('downloads a finished video', async () => {
    await model.script('video', prompt, { base64Content: btoa('frames') });

    const bytes = await provider.downloadVideo(await provider.startVideo(prompt));

    expect(bytes.toString()).toBe('frames');
  });
});

describe('availability', () => {
  it('is false for a capability without a model name', () => {
    const { availability } = createModelProvider({ ...variables, MODEL_VIDEO_NAME: '' });

    expect(availability).toMatchObject({ text: true, image: true, video: false });
  });
});

describe('credentials', () => {
  it('sends MODEL_API_KEY to MODEL_BASE_URL', async () => {
    await provider.generateSpeech(prompt);

    expect((await model.waitForRequest('speech', prompt)).authorization).toBe('Bearer fake-key');
  });

  it('sends no Authorization header to another address without a key of its own', async () => {
    const splitProvider = createModelProvider({
      ...variables,
      MODEL_BASE_URL: `${variables.MODEL_BASE_URL}/text`,
      MODEL_SPEECH_BASE_URL: variables.MODEL_BASE_URL,
    });

    await splitProvider.generateSpeech(prompt);

    expect((await model.waitForRequest('speech', prompt)).authorization).toBeNull();
  });
});
