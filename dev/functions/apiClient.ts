import { randomInt, randomUUID } from 'node:crypto';
import {
  accountEndpoints,
  ApiError,
  buildHttpRequest,
  chatEndpoints,
  errorResponseSchema,
  replyEventSchema,
  type Endpoint,
  type ReplyEvent,
  type ReplyRequest,
  type ReplyState,
  type ToolRequest,
} from '@keel/core';
import axios from 'axios';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import type { z } from 'zod';

export type MessageOptions = Partial<Omit<ReplyRequest, 'action'>> & {
  text?: string;
  toolRequest?: ToolRequest;
  attachmentIds?: string[];
  /** Replaces the `send` action built from the other options. */
  action?: ReplyRequest['action'];
};

/** Calls the API over HTTP as one user or as a guest, for the seed, tests and benchmarks. */
export class ApiClient {
  /** Sent as `X-Forwarded-For`, so that each client has its own per-IP limits. */
  ipAddress = createIpAddress();

  constructor(
    readonly apiUrl: string,
    readonly idToken?: string,
  ) {}

  /** Sends `input` without validating it, and returns the response whatever its status. */
  send(endpoint: Endpoint, input: unknown, signal?: AbortSignal): Promise<Response> {
    const { method, data, ...target } = buildHttpRequest(endpoint, input);
    return fetch(axios.getUri({ baseURL: this.apiUrl, ...target }), {
      method,
      signal,
      body: data && JSON.stringify(data),
      headers: {
        'X-Forwarded-For': this.ipAddress,
        ...(data && { 'Content-Type': 'application/json' }),
        ...(this.idToken && { Authorization: `Bearer ${this.idToken}` }),
      },
    });
  }

  /** Returns the parsed response, or rejects with an `ApiError`. */
  async call<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
  ): Promise<z.output<Output>> {
    const response = await this.send(endpoint, input);
    await throwIfFailed(response);
    return endpoint.response.parse(await response.json());
  }

  /** Yields the events of a reply. By default it sends "Hello" in a new conversation. */
  async *streamReply(
    options: MessageOptions = {},
    signal?: AbortSignal,
  ): AsyncGenerator<ReplyEvent> {
    const response = await this.send(chatEndpoints.createReply, buildReplyRequest(options), signal);
    await throwIfFailed(response);
    if (!response.body) throw new Error('createReply responded without a body');
    const events = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream());
    for await (const { data } of events) yield replyEventSchema.parse(JSON.parse(data));
  }

  /** Returns the `finished` event of `streamReply`. */
  async sendMessage(options: MessageOptions = {}): Promise<ReplyState> {
    let finishedEvent: ReplyState | undefined;
    for await (const event of this.streamReply(options)) {
      if (event.type === 'finished') finishedEvent = event;
    }
    if (!finishedEvent) throw new Error('The reply stream ended without a finished event');
    return finishedEvent;
  }

  async getBalance(): Promise<number> {
    return (await this.call(accountEndpoints.getUser, {})).credits;
  }
}

export function buildReplyRequest({
  text = 'Hello',
  toolRequest = { tool: 'none' },
  attachmentIds = [],
  ...overrides
}: MessageOptions = {}): ReplyRequest {
  return {
    requestId: randomUUID(),
    conversationId: randomUUID(),
    persona: 'companion',
    newConversation: { private: false, goalId: null },
    action: { type: 'send', text, toolRequest, attachmentIds },
    ...overrides,
  };
}

/** Returns a random header value from the IPv6 range that is reserved for documentation. */
export function createIpAddress(): string {
  return `2001:db8:${randomInt(0x10000).toString(16)}:${randomInt(0x10000).toString(16)}::1`;
}

async function throwIfFailed(response: Response): Promise<void> {
  if (response.ok) return;
  const { error } = errorResponseSchema.parse(await response.json());
  throw new ApiError(error.code, error.message);
}
