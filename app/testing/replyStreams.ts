import {
  deriveUserMessageId,
  HTTP_STATUS_BY_ERROR_CODE,
  replyRequestSchema,
  type Conversation,
  type Message,
  type ReplyEvent,
  type ReplyRequest,
  type ServerErrorCode,
} from '@keel/core';
import type { StreamingFetch } from '../src/services/services';
import { buildConversation, buildMessage } from './records';
import { overrideServices } from './services';

type StreamResponse = Awaited<ReturnType<StreamingFetch>>;
type Read = PromiseWithResolvers<{ done: boolean; value?: Uint8Array }>;

let createdAtMs = Date.now();

function createInstant(): string {
  createdAtMs = Math.max(createdAtMs + 1, Date.now());
  return new Date(createdAtMs).toISOString();
}

function createDeferred<Value>(): PromiseWithResolvers<Value> {
  const deferred = {} as PromiseWithResolvers<Value>;
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  deferred.promise.catch(() => {});
  return deferred;
}

/** The server's end of one reply request. */
export class ReplyStream {
  readonly response = createDeferred<StreamResponse>();
  readonly conversation: Conversation;
  readonly userMessage: Message | null;
  reply: Message;
  private readonly reads: Read[] = [];
  private writeIndex = 0;
  private readIndex = 0;

  constructor(readonly request: ReplyRequest) {
    const { conversationId, persona, action, newConversation } = request;
    const tool = action.type === 'send' ? action.toolRequest.tool : 'none';
    const fields = { conversationId, persona, tool };
    this.conversation = buildConversation({ id: conversationId, persona, ...newConversation });
    this.userMessage =
      action.type === 'regenerate'
        ? null
        : buildMessage({
            ...fields,
            id: action.type === 'edit' ? action.messageId : deriveUserMessageId(request.requestId),
            role: 'user',
            text: 'text' in action ? action.text : action.type,
            createdAt: createInstant(),
          });
    this.reply = buildMessage({
      ...fields,
      id: request.requestId,
      status: 'streaming',
      createdAt: createInstant(),
    });
  }

  reject(code: ServerErrorCode): void {
    const json = async () => ({ error: { code, message: code } });
    this.response.resolve({ ok: false, status: HTTP_STATUS_BY_ERROR_CODE[code], body: null, json });
  }

  start(replyFields: Partial<Message> = {}): void {
    this.reply = { ...this.reply, ...replyFields };
    const reader = { read: () => this.getRead(this.readIndex++).promise };
    const body = { getReader: () => reader } as StreamResponse['body'];
    this.response.resolve({ ok: true, status: 200, body, json: async () => undefined });
    this.writeEvent({ type: 'started', userMessage: this.userMessage, ...this.buildState() });
  }

  writeText(delta: string): void {
    this.writeEvent({ type: 'text', delta });
  }

  finish(replyFields: Partial<Message> = {}, credits?: number): void {
    this.writeEvent({
      type: 'finished',
      ...this.buildState({ status: 'done', ...replyFields }, credits),
    });
  }

  buildState(replyFields: Partial<Message> = {}, credits = 499) {
    return { conversation: this.conversation, message: { ...this.reply, ...replyFields }, credits };
  }

  writeBytes(value: Uint8Array): void {
    this.getRead(this.writeIndex++).resolve({ done: false, value });
  }

  /** Ends the response without an error. */
  close(): void {
    this.getRead(this.writeIndex).resolve({ done: true });
  }

  disconnect(): void {
    const error = new Error('Connection reset');
    this.response.reject(error);
    this.getRead(this.writeIndex).reject(error);
  }

  private writeEvent(event: ReplyEvent): void {
    this.writeBytes(encodeEvent(event));
  }

  private getRead(index: number): Read {
    return (this.reads[index] ??= createDeferred());
  }
}

export function encodeEvent(event: ReplyEvent): Uint8Array {
  return new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`);
}

/** Installs a `streamingFetch`, and returns the array to which it appends each request's stream. */
export function stubReplyStreams(): ReplyStream[] {
  const streams: ReplyStream[] = [];
  overrideServices({
    streamingFetch(_url, { body, signal }) {
      const stream = new ReplyStream(replyRequestSchema.parse(JSON.parse(body)));
      signal.addEventListener('abort', () => stream.disconnect());
      streams.push(stream);
      return stream.response.promise;
    },
  });
  return streams;
}
