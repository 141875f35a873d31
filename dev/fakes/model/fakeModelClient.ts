import { postJson } from '../sendRequest';
import type { Behavior, RecordedRequest, RequestKind } from './behavior';

/** Controls the fake from any process. Tests share it, so `match` must be unique to a test. */
export interface FakeModelClient {
  /** Sets the answer to the next `kind` request that contains `match`. Scripts run in order. */
  script(kind: RequestKind, match: string, behavior: Behavior): Promise<void>;
  /** Releases the scripts of `match` that have `hold` set, before or after their request. */
  release(match: string): Promise<void>;
  getRequests(kind: RequestKind, match: string): Promise<RecordedRequest[]>;
  /** Resolves with the first matching request, as soon as there is one. */
  waitForRequest(kind: RequestKind, match: string): Promise<RecordedRequest>;
}

export function createFakeModelClient(fakesUrl: string): FakeModelClient {
  const controlUrl = `${fakesUrl}/model/control`;
  return {
    script: (kind, match, behavior) => postJson(`${controlUrl}/script`, { kind, match, behavior }),
    release: (match) => postJson(`${controlUrl}/release`, { match }),
    getRequests: (kind, match) => postJson(`${controlUrl}/requests`, { kind, match }),
    waitForRequest: (kind, match) => postJson(`${controlUrl}/wait-for-request`, { kind, match }),
  };
}

/** Returns the variables that point every capability of `createModelProvider` at the fake. */
export function getFakeModelVariables(fakesUrl: string): Record<string, string> {
  return {
    MODEL_BASE_URL: `${fakesUrl}/model/v1`,
    MODEL_API_KEY: 'fake-key',
    MODEL_NAME: 'fake-text',
    MODEL_WEB_NAME: 'fake-web',
    MODEL_THINKING_NAME: 'fake-thinking',
    MODEL_IMAGE_NAME: 'fake-image',
    MODEL_VIDEO_NAME: 'fake-video',
    MODEL_SPEECH_NAME: 'fake-speech',
    MODEL_SOUND_EFFECT_NAME: 'fake-sound-effect',
  };
}
