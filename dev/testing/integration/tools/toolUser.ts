import { randomUUID } from 'node:crypto';
import { attachmentEndpoints, chatEndpoints, type Message } from '@keel/core';
import { getStoragePrefix } from '@keel/functions/services/mediaStore';
import type { SignedInClient } from '../../../functions/accounts';
import type { MessageOptions } from '../../../functions/apiClient';
import type { TestServer } from '../../testServer';

export const PRIVATE_CONVERSATION = { newConversation: { private: true, goalId: null } };

/** One user with 500 credits, and a prompt that selects that user's scripts in the fake model. */
export class ToolUser {
  readonly prompt = `Lighthouse ${randomUUID()}`;
  readonly storagePrefix: string;

  constructor(
    private readonly server: TestServer,
    readonly client: SignedInClient,
  ) {
    this.storagePrefix = getStoragePrefix(client.userId);
  }

  async send(options: MessageOptions): Promise<Message> {
    return (await this.client.sendMessage({ text: this.prompt, ...options })).message;
  }

  async poll({ id }: Message): Promise<Message> {
    return (await this.client.call(chatEndpoints.getReply, { messageId: id })).message;
  }

  /** Sends a message with a media tool, runs its job, and polls the reply once. */
  async generateMedia(options: MessageOptions = {}): Promise<Message> {
    const reply = await this.send({ toolRequest: { tool: 'image' }, ...options });
    await this.server.runJobs();
    return this.poll(reply);
  }

  upload(content: Buffer | string, fileName = 'notes.txt', attachmentId: string = randomUUID()) {
    const base64Content = Buffer.from(content).toString('base64');
    const upload = { attachmentId, fileName, base64Content };
    return this.client.call(attachmentEndpoints.uploadAttachment, upload);
  }

  async deleteConversation({ conversationId }: Message): Promise<void> {
    await this.client.call(chatEndpoints.deleteConversation, { conversationId });
  }

  listFiles(): Promise<string[]> {
    return this.server.media.listKeys(this.storagePrefix);
  }

  async listRefunds(): Promise<number[]> {
    const entries = await this.server.readLedger(this.client.userId);
    return entries.filter(({ reason }) => reason === 'refund').map(({ delta }) => delta);
  }
}
