import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Response } from 'express';
import { dropConnection, type Exchange } from './exchange';
import { createAudio } from './media/createAudio';
import { createImage } from './media/createImage';
import { readVideoClip } from './media/readVideoClip';

const PACED_FILE_DELAY_MS = 2_000;
const PACED_VIDEO_DELAY_MS = 7_000;
const SPOKEN_CHARACTERS_PER_SEC = 15;
const REFUSAL_CODE = 'moderation_blocked';

export interface VideoJob extends Pick<Exchange, 'behavior' | 'released'> {
  id: string;
  readyAt: number;
}

export function answerImage(exchange: Exchange): Promise<void> {
  return answerFile(exchange, createImage(exchange.request.body.prompt ?? ''), (bytes) => {
    exchange.response.json({ data: [{ b64_json: bytes.toString('base64') }] });
  });
}

export function answerAudio(exchange: Exchange): Promise<void> {
  const { request, behavior, response } = exchange;
  const input = request.body.input as string;
  const spokenDurationSec = Math.max(1, input.length / SPOKEN_CHARACTERS_PER_SEC);
  const durationSec = behavior.durationSec ?? request.body.audio_length ?? spokenDurationSec;
  return answerFile(exchange, createAudio(input, durationSec), (bytes) => {
    response.type('audio/wav').send(bytes);
  });
}

export function createVideoJob({ behavior, released, isPaced }: Exchange): VideoJob {
  const readyAt = Date.now() + (isPaced ? PACED_VIDEO_DELAY_MS : 0);
  return { id: `video_${randomUUID()}`, behavior, released, readyAt };
}

export function describeVideoJob({ id, behavior, released, readyAt }: VideoJob): object {
  const { ending, refusal } = behavior;
  const isPending = ending === 'stall' || released?.isOpen === false || Date.now() < readyAt;
  if (isPending) return { id, status: 'in_progress', error: null };
  if (refusal) return { id, status: 'failed', error: { code: REFUSAL_CODE, message: refusal } };
  if (ending === 'drop') {
    return { id, status: 'failed', error: { code: 'server_error', message: 'Rendering failed' } };
  }
  return { id, status: 'completed', error: null };
}

export async function sendVideo({ behavior }: VideoJob, response: Response): Promise<void> {
  response.type('video/mp4').send(getScriptedBytes(behavior) ?? (await readVideoClip()));
}

async function answerFile(
  { response, behavior, released, isPaced }: Exchange,
  defaultBytes: Buffer,
  sendBytes: (bytes: Buffer) => void,
): Promise<void> {
  if (isPaced) await delay(PACED_FILE_DELAY_MS);
  await released?.opened;
  if (behavior.ending === 'stall') return response.flushHeaders();
  if (behavior.ending === 'drop') return dropConnection(response);
  if (behavior.refusal) {
    response.status(400).json({ error: { code: REFUSAL_CODE, message: behavior.refusal } });
  } else {
    sendBytes(getScriptedBytes(behavior) ?? defaultBytes);
  }
}

function getScriptedBytes({ base64Content }: Exchange['behavior']): Buffer | undefined {
  return base64Content === undefined ? undefined : Buffer.from(base64Content, 'base64');
}
