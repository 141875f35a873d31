import {
  attachmentEndpoints,
  chatEndpoints,
  deletionEndpoints,
  deriveUserMessageId,
  exportEndpoints,
  getRequiredCapability,
  mediaEndpoints,
  type Message,
  type ReplyAction,
  type ToolRequest,
} from '@keel/core';
import { getStoragePrefix } from '@keel/functions/services/mediaStore';
import { addSeconds } from 'date-fns';
import { sendBillingEvent } from '../../fakes/billing/sendBillingEvent';
import type { SignedInClient } from '../../functions/accounts';
import type { MessageOptions } from '../../functions/apiClient';
import type { TestServer } from '../testServer';
import type { Operation, OperationType } from './operations';

export interface SentReply extends Pick<Message, 'id' | 'conversationId'> {
  userMessageId: string;
  toolRequest: ToolRequest;
  /** Text of the user message, which selects the fake model's script. */
  text: string;
}

export interface SimulatedUser {
  client: SignedInClient;
  /** Newest first. */
  replies: SentReply[];
  isDeleted: boolean;
}

export interface OperationContext extends Operation {
  server: TestServer;
  user: SimulatedUser;
  /** Shared by both runs of a duplicated operation. */
  requestId: string;
}

type OperationHandler = (context: OperationContext) => Promise<unknown>;

const TEXT: ToolRequest = { tool: 'none' };

export const OPERATION_HANDLERS: Record<OperationType, OperationHandler> = {
  send: (context) => sendMessage(context),

  async sendWithAttachment(context) {
    const { user, requestId: attachmentId } = context;
    const upload = { attachmentId, fileName: 'notes.txt', base64Content: btoa('Notes') };
    await user.client.call(attachmentEndpoints.uploadAttachment, upload);
    await sendMessage({ ...context, toolRequest: TEXT }, { attachmentIds: [attachmentId] });
  },

  sendAndStop: (context) =>
    sendMessage({ ...context, modelBehavior: { ending: 'stall' } }, {}, { isStopped: true }),

  regenerate: withReply((context, reply) => {
    const action: ReplyAction = { type: 'regenerate', messageId: reply.id };
    return streamReply(context, { ...reply, id: context.requestId }, { action });
  }),

  edit: withReply((context, reply) => {
    const { requestId: id } = context;
    const action: ReplyAction = { type: 'edit', messageId: reply.userMessageId, text: id };
    return streamReply(context, { ...reply, id, text: id }, { action });
  }),

  extractTasks: withReply((context, { conversationId, userMessageId: messageId }) =>
    sendMessage(
      { ...context, toolRequest: TEXT },
      { conversationId, action: { type: 'extract_tasks', messageId, goalId: null } },
    ),
  ),

  reviseArtifact: withReply(
    (context, { id: artifactId, conversationId, toolRequest }) => {
      const instruction = context.requestId;
      const action: ReplyAction = { type: 'revise_artifact', artifactId, instruction };
      return sendMessage({ ...context, toolRequest }, { conversationId, action });
    },
    ['artifact'],
  ),

  poll: withReply(({ user }, { id }) =>
    user.client.call(chatEndpoints.getReply, { messageId: id }),
  ),

  deleteMedia: withReply(
    ({ user }, { id }) => user.client.call(mediaEndpoints.deleteMediaAsset, { assetId: id }),
    ['image', 'video', 'audio'],
  ),

  deleteConversation: withReply(async ({ user }, { conversationId }) => {
    await user.client.call(chatEndpoints.deleteConversation, { conversationId });
    user.replies = user.replies.filter((reply) => reply.conversationId !== conversationId);
  }),

  async deleteAccount(context) {
    await sendWebhook({ ...context, subscriptionStatus: 'cancelled' });
    await context.user.client.call(deletionEndpoints.deleteAccount, {});
    context.user.isDeleted = true;
  },

  sendWebhook,

  async createExport({ server, user: { client }, isMailRejected }) {
    await server.inbox.setRejecting(client.email, isMailRejected);
    await client.call(exportEndpoints.createExport, {});
  },

  async setStorageFault({ server, user, storageFault }) {
    const prefix = getStoragePrefix(user.client.userId);
    await server.media.clearFaults(prefix);
    if (storageFault) await server.media.addFault({ ...storageFault, prefix });
  },

  runMaintenance: ({ server }) => server.runMaintenance(),
};

/** Runs `handler` on a recent reply that has one of `tools`. Without one, it sends a message. */
function withReply(
  handler: (context: OperationContext, reply: SentReply) => Promise<unknown>,
  tools?: ToolRequest['tool'][],
): OperationHandler {
  return (context) => {
    const { user, replyIndex } = context;
    const replies = user.replies.filter((reply) => tools?.includes(reply.toolRequest.tool) ?? true);
    const reply = replies[replyIndex] ?? replies[0];
    return reply ? handler(context, reply) : sendMessage(context);
  };
}

function sendMessage(
  context: OperationContext,
  options: MessageOptions = {},
  { isStopped = false } = {},
): Promise<void> {
  const { user, requestId, conversation, toolRequest, replyIndex } = context;
  const existingId = conversation === 'existing' && user.replies[replyIndex]?.conversationId;
  const reply: SentReply = {
    id: requestId,
    conversationId: options.conversationId ?? (existingId || requestId),
    userMessageId: deriveUserMessageId(requestId),
    toolRequest,
    text: requestId,
  };
  const newConversation = { private: conversation === 'private', goalId: null };
  return streamReply(context, reply, { newConversation, ...options }, { isStopped });
}

async function streamReply(
  { server, user, modelBehavior }: OperationContext,
  reply: SentReply,
  options: MessageOptions,
  { isStopped = false } = {},
): Promise<void> {
  const { id: requestId, conversationId, text, toolRequest } = reply;
  const capability = getRequiredCapability(toolRequest);
  await server.model.script(capability === 'thinking' ? 'text' : capability, text, modelBehavior);
  const request = { requestId, conversationId, text, toolRequest, ...options };
  let isFinished = false;
  let stopResult: Promise<unknown> | undefined;
  for await (const { type } of user.client.streamReply(request)) {
    isFinished = type === 'finished';
    if (type !== 'started') continue;
    user.replies.unshift(reply);
    if (isStopped) stopResult = user.client.send(chatEndpoints.stopReply, { messageId: requestId });
  }
  await stopResult;
  if (!isFinished) throw new Error(`The stream of reply ${requestId} has no finished event`);
}

async function sendWebhook(context: OperationContext): Promise<void> {
  const { server, user, subscriptionStatus: status, periodSeconds } = context;
  const timestamp = server.clock.now();
  const periodEnd = addSeconds(timestamp, periodSeconds);
  const event = { userId: user.client.userId, status, timestamp, periodEnd };
  const response = await sendBillingEvent(server.url, event);
  if (!response.ok) throw new Error(`The webhook responded with status ${response.status}`);
}
