import type { ReplyFailure, ToolAvailability } from '@keel/core';
import type { z } from 'zod';

export type ModelContentPart =
  | { type: 'text'; text: string }
  | { type: 'image'; mimeType: string; bytes: Buffer }
  | { type: 'pdf'; fileName: string; bytes: Buffer };

export type ModelMessage =
  | { role: 'system' | 'assistant'; content: string }
  | { role: 'user'; content: string | ModelContentPart[] };

export interface ModelFunction {
  name: string;
  description: string;
  parameters: z.ZodType;
}

export interface TextRequest {
  capability: 'text' | 'thinking' | 'web';
  messages: ModelMessage[];
  maxOutputTokens: number;
  /** Functions that the model may call. The `web` capability ignores them. */
  functions?: ModelFunction[];
  requiredFunctionName?: string;
  signal?: AbortSignal;
  onText?(delta: string): void;
  onReasoning?(delta: string): void;
}

export interface TextResult {
  /** `aborted` means that `signal` fired. With `refused`, `text` is the refusal. */
  finishReason: 'completed' | 'length' | 'refused' | 'aborted';
  text: string;
  reasoning: string;
  /** `arguments` is the model's unvalidated JSON text. */
  functionCalls: { name: string; arguments: string }[];
  sources: { title: string; url: string }[];
}

export interface JsonRequest<Result> {
  /** Name of the response schema. */
  name: string;
  schema: z.ZodType<Result>;
  messages: ModelMessage[];
  maxOutputTokens: number;
}

export type VideoState =
  { status: 'pending' | 'completed' } | { status: 'failed'; error: ModelError };

/**
 * Thrown by every `ModelProvider` method when the provider fails, stalls or drops the stream.
 * With the failure `refused`, `message` is the provider's refusal text.
 */
export class ModelError extends Error {
  override name = 'ModelError';

  constructor(
    readonly failure: Extract<ReplyFailure, 'interrupted' | 'timeout' | 'overloaded' | 'refused'>,
    message: string,
    /** HTTP status of the provider's response, if it sent one. */
    readonly status?: number,
  ) {
    super(message);
  }
}

export interface ModelProvider {
  availability: ToolAvailability;
  streamText(request: TextRequest): Promise<TextResult>;
  generateJson<Result>(request: JsonRequest<Result>): Promise<Result>;
  generateImage(prompt: string): Promise<Buffer>;
  generateSpeech(script: string): Promise<Buffer>;
  generateSoundEffect(prompt: string, durationSec: number): Promise<Buffer>;
  /** Returns the provider's id of the new video job. */
  startVideo(prompt: string): Promise<string>;
  getVideoState(videoId: string): Promise<VideoState>;
  downloadVideo(videoId: string): Promise<Buffer>;
}
