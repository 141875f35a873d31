/** `text` is every Chat Completions request without a response schema; `json` has one. */
export type RequestKind = 'text' | 'json' | 'web' | 'image' | 'video' | 'speech' | 'sound_effect';

export interface ReplyContent {
  text?: string;
  reasoning?: string;
  /** A string in `arguments` is sent as it is, so it can hold invalid JSON. */
  functionCalls?: { name: string; arguments: unknown }[];
  sources?: { title: string; url: string }[];
}

/** How the fake answers a request. Content that is not given is composed from the request. */
export interface Behavior extends ReplyContent {
  /** Number of matching requests that get this behaviour. Defaults to 1. */
  times?: number;
  /** Result of a `json` request. */
  json?: unknown;
  /** Restricts a `json` script to the response schema of this name. */
  schemaName?: string;
  refusal?: string;
  /** HTTP error status. The response forbids a retry unless `retryAfterMs` is set. */
  status?: number;
  retryAfterMs?: number;
  /**
   * `none` closes the stream without a finish reason, `drop` resets the connection, and `stall`
   * keeps it open. A video job fails on `drop` and stays pending on `stall`.
   */
  ending?: 'length' | 'content_filter' | 'none' | 'drop' | 'stall';
  /** Pauses a stream after `text`, or keeps media pending, until `release`. */
  hold?: boolean;
  textAfterHold?: string;
  /** `byte` writes the response one byte at a time, which splits multi-byte characters. */
  chunking?: 'word' | 'byte' | 'whole';
  chunksPerSecond?: number;
  /** Exact duration of audio. */
  durationSec?: number;
  /** Replaces the bytes of an image, video or audio file. */
  base64Content?: string;
}

export interface RequestMessage {
  role: string;
  content: string | { type: string; text?: string }[];
}

/** The fields of the model protocols that the fake and the tests read. */
export interface RequestBody {
  model: string;
  messages?: RequestMessage[];
  input?: string | RequestMessage[];
  prompt?: string;
  tools?: { type: string; function?: { name: string } }[];
  tool_choice?: string | { function: { name: string } };
  response_format?: string | { json_schema: { name: string } };
  reasoning_effort?: string;
  audio_length?: number;
  [field: string]: unknown;
}

export interface RecordedRequest {
  kind: RequestKind;
  body: RequestBody;
  /** Every string in `body`, joined by line breaks. `match` is a substring of this text. */
  text: string;
  schemaName: string | null;
  authorization: string | null;
}

export interface RequestSelector {
  kind: RequestKind;
  match: string;
}
