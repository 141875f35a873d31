import { mediaEndpoints, type Artifact, type MediaAsset } from '@keel/core';
import { randomUUID } from 'expo-crypto';
import { stubEndpoint } from './api';

const HOUR_MS = 3_600_000;

export function buildMediaAsset(overrides: Partial<MediaAsset> = {}): MediaAsset {
  const id = randomUUID();
  return {
    id,
    conversationId: randomUUID(),
    messageId: id,
    kind: 'image',
    prompt: 'A lighthouse',
    status: 'ready',
    mimeType: 'image/png',
    durationSec: null,
    private: false,
    createdAt: '2027-01-04T09:00:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}

export function buildArtifact(overrides: Partial<Artifact> = {}): Artifact {
  const id = randomUUID();
  return {
    id,
    seriesId: id,
    conversationId: randomUUID(),
    messageId: id,
    kind: 'document',
    language: null,
    title: 'Launch plan',
    version: 1,
    private: false,
    createdAt: '2027-01-04T09:00:00.000Z',
    content: 'Ship in March.',
    ...overrides,
  };
}

/** Answers link requests with `https://files.example.com/1`, then `/2`, and so on. */
export function stubMediaLinks({ lifetimeMs = HOUR_MS } = {}) {
  let linkCount = 0;
  return stubEndpoint(mediaEndpoints.getMediaLink, () => {
    linkCount += 1;
    return {
      url: `https://files.example.com/${linkCount}`,
      expiresAt: new Date(Date.now() + lifetimeMs).toISOString(),
    };
  });
}
