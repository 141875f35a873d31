import type OpenAI from 'openai';
import type { ModelConnection } from './modelConnection';
import { classifyFailure, toModelError } from './modelErrors';
import { ModelError, type ModelProvider } from './modelProvider';

type MediaCapability = 'image' | 'video' | 'speech' | 'sound_effect';
type MediaMethods = Omit<ModelProvider, 'availability' | 'streamText' | 'generateJson'>;

/** The app's poll and the maintenance job wait for this request. */
const VIDEO_STATE_TIMEOUT_MS = 10_000;

interface MediaOptions {
  connect(capability: MediaCapability): Promise<ModelConnection>;
  speechVoice: string;
  /** Longest duration of one request, including the download of its body. */
  timeoutMs: number;
}

export function createMediaMethods({
  connect,
  speechVoice,
  timeoutMs,
}: MediaOptions): MediaMethods {
  async function sendRequest<Result>(
    capability: MediaCapability,
    send: (connection: ModelConnection, options: OpenAI.RequestOptions) => Promise<Result>,
    requestTimeoutMs = timeoutMs,
  ): Promise<Result> {
    const connection = await connect(capability);
    const signal = AbortSignal.timeout(requestTimeoutMs);
    try {
      // A retried generation is billed to the operator twice.
      return await send(connection, { signal, maxRetries: 0 });
    } catch (error) {
      if (!signal.aborted) throw toModelError(error);
      throw new ModelError('timeout', `The ${capability} request exceeded ${requestTimeoutMs} ms`);
    }
  }

  return {
    generateImage: (prompt) =>
      sendRequest('image', async ({ client, model }, options) => {
        const { data } = await client.images.generate({ model, prompt }, options);
        const base64Content = data?.[0]?.b64_json;
        if (!base64Content) throw new ModelError('interrupted', 'Image response has no b64_json');
        return Buffer.from(base64Content, 'base64');
      }),

    generateSpeech: (script) =>
      sendRequest('speech', async ({ client, model }, options) => {
        const body = { model, input: script, voice: speechVoice, response_format: 'mp3' as const };
        return readBytes(await client.audio.speech.create(body, options));
      }),

    generateSoundEffect: (prompt, durationSec) =>
      sendRequest('sound_effect', async ({ client, model }, options) => {
        const body = { model, input: prompt, audio_length: durationSec, response_format: 'wav' };
        return readBytes(await client.post('/audio/generate', { ...options, body }).asResponse());
      }),

    startVideo: (prompt) =>
      sendRequest('video', async ({ client, model }, options) => {
        const { id } = await client.videos.create({ model, prompt }, options);
        return id;
      }),

    getVideoState: (videoId) =>
      sendRequest(
        'video',
        async ({ client }, options) => {
          const { status, error } = await client.videos.retrieve(videoId, options);
          if (status === 'failed') return { status, error: classifyFailure(error ?? {}) };
          return { status: status === 'completed' ? status : 'pending' };
        },
        Math.min(timeoutMs, VIDEO_STATE_TIMEOUT_MS),
      ),

    downloadVideo: (videoId) =>
      sendRequest('video', async ({ client }, options) =>
        readBytes(await client.videos.downloadContent(videoId, {}, options)),
      ),
  };
}

async function readBytes(response: Response): Promise<Buffer> {
  return Buffer.from(await response.arrayBuffer());
}
