import { randomUUID } from 'node:crypto';
import {
  artifactEndpoints,
  attachmentEndpoints,
  chatEndpoints,
  deriveUserMessageId,
  mediaEndpoints,
  type Message,
  type ReplyAction,
} from '@keel/core';
import { omit } from 'es-toolkit';
import type { SignedInClient } from '../../../functions/accounts';
import { buildReplyRequest } from '../../../functions/apiClient';
import { buildGoal, buildTask, seedGoals } from '../../goalFixtures';
import type { TestServer } from '../../testServer';
import { sendScripted } from '../chat/chatFixtures';
import { ToolUser } from '../tools/toolUser';
import { CHANGE_CURSOR, PAGE_CURSOR, PAGED } from './accountCases';
import { defineCase, type RouteCase } from './routeCase';

/** The records of an action are read in parallel, so the 404 can name any of them. */
const ACTION_ID_FIELD = /(conversation|message|goal|task|artifact)Id:/;

async function arrangeConversation(owner: SignedInClient) {
  return { conversationId: (await owner.sendMessage()).conversation.id };
}

async function arrangeReply(owner: SignedInClient, server: TestServer) {
  const functionCalls = [{ name: 'propose_changes', arguments: { newGoal: { title: 'Run' } } }];
  return { messageId: (await sendScripted(server, owner, { functionCalls })).message.id };
}

async function arrangeAsset(owner: SignedInClient, server: TestServer) {
  return { assetId: (await new ToolUser(server, owner).generateMedia()).id };
}

async function arrangeAttachment(owner: SignedInClient, server: TestServer) {
  return { attachmentId: (await new ToolUser(server, owner).upload('Notes')).id };
}

async function arrangeTask({ userId }: SignedInClient, { firestore }: TestServer) {
  const goal = buildGoal();
  const task = buildTask({ goalId: goal.id });
  await seedGoals(firestore, userId, { goals: [goal], tasks: [task] });
  return { goalId: goal.id, taskId: task.id };
}

async function createArtifact(owner: SignedInClient) {
  return (await owner.sendMessage({ toolRequest: { tool: 'artifact', kind: 'code' } })).message;
}

function buildFollowUp({ conversationId }: Message, action: ReplyAction) {
  return omit(buildReplyRequest({ conversationId, action }), ['newConversation']);
}

function defineActionCase(
  variantName: ReplyAction['type'],
  buildAction: (reply: Message, task: { goalId: string; taskId: string }) => ReplyAction,
  textFields: string[] = [],
): RouteCase {
  return defineCase(chatEndpoints.createReply, {
    variantName,
    async arrange(owner, server) {
      const { message } = await owner.sendMessage();
      return buildFollowUp(message, buildAction(message, await arrangeTask(owner, server)));
    },
    textFields,
    ownedField: ACTION_ID_FIELD,
    price: 1,
  });
}

const REPLY_CASES = [
  defineCase(chatEndpoints.createReply, {
    variantName: 'send in a conversation',
    arrange: async (owner) =>
      buildFollowUp((await owner.sendMessage()).message, buildReplyRequest().action),
    textFields: ['action.text'],
    ownedField: 'conversationId',
    price: 1,
  }),
  defineCase(chatEndpoints.createReply, {
    variantName: 'send with an attachment',
    arrange: async (owner, server) =>
      buildReplyRequest({ attachmentIds: [(await arrangeAttachment(owner, server)).attachmentId] }),
    optionalFields: ['newConversation'],
    textFields: ['action.text'],
    ownedField: 'attachmentIds',
    price: 1,
  }),
  defineCase(chatEndpoints.createReply, {
    variantName: 'send with a goal and audio',
    arrange: async (owner, server) =>
      buildReplyRequest({
        newConversation: { private: false, goalId: (await arrangeTask(owner, server)).goalId },
        toolRequest: { tool: 'audio', audio: { mode: 'sound_effect', durationSec: 5 } },
      }),
    optionalFields: ['newConversation'],
    textFields: ['action.text'],
    ownedField: 'goalId',
    price: 5,
  }),
  defineActionCase('regenerate', ({ id }) => ({ type: 'regenerate', messageId: id })),
  defineActionCase(
    'edit',
    ({ id }) => ({ type: 'edit', messageId: deriveUserMessageId(id), text: 'Hi' }),
    ['action.text'],
  ),
  defineActionCase('extract_tasks', ({ id }, { goalId }) => ({
    type: 'extract_tasks',
    messageId: id,
    goalId,
  })),
  defineActionCase('split_task', (_reply, task) => ({ type: 'split_task', ...task })),
  defineCase(chatEndpoints.createReply, {
    variantName: 'revise_artifact',
    async arrange(owner) {
      const reply = await createArtifact(owner);
      return buildFollowUp(reply, {
        type: 'revise_artifact',
        artifactId: reply.id,
        instruction: 'Shorter',
      });
    },
    textFields: ['action.instruction'],
    ownedField: ACTION_ID_FIELD,
    price: 3,
  }),
];

export const CHAT_CASES = [
  ...REPLY_CASES,
  defineCase(chatEndpoints.listConversations, PAGED),
  defineCase(chatEndpoints.listTitleChanges, {
    ...PAGED,
    arrange: () => ({ cursor: CHANGE_CURSOR }),
  }),
  defineCase(chatEndpoints.renameConversation, {
    arrange: async (owner) => ({ ...(await arrangeConversation(owner)), title: 'Renamed' }),
    textFields: ['title'],
    ownedField: 'conversationId',
  }),
  defineCase(chatEndpoints.deleteConversation, {
    arrange: arrangeConversation,
    ownedField: 'conversationId',
  }),
  defineCase(chatEndpoints.listMessages, {
    ...PAGED,
    arrange: async (owner) => ({ ...(await arrangeConversation(owner)), cursor: PAGE_CURSOR }),
    ownedField: 'conversationId',
  }),
  defineCase(chatEndpoints.getReply, { arrange: arrangeReply, ownedField: 'messageId' }),
  defineCase(chatEndpoints.stopReply, { arrange: arrangeReply, ownedField: 'messageId' }),
  defineCase(chatEndpoints.setProposalStatus, {
    arrange: async (owner, server) =>
      ({ ...(await arrangeReply(owner, server)), status: 'accepted' }) as const,
    ownedField: 'messageId',
  }),
  defineCase(chatEndpoints.reportReply, {
    arrange: async (owner, server) =>
      ({ ...(await arrangeReply(owner, server)), reason: 'other' }) as const,
    ownedField: 'messageId',
  }),

  defineCase(mediaEndpoints.listMediaAssets, {
    ...PAGED,
    arrange: () => ({ kind: 'image', cursor: PAGE_CURSOR }) as const,
  }),
  defineCase(mediaEndpoints.getMediaLink, { arrange: arrangeAsset, ownedField: 'assetId' }),
  defineCase(mediaEndpoints.deleteMediaAsset, { arrange: arrangeAsset, ownedField: 'assetId' }),
  defineCase(artifactEndpoints.getArtifact, {
    arrange: async (owner) => ({ artifactId: (await createArtifact(owner)).id }),
    ownedField: 'artifactId',
  }),
  defineCase(attachmentEndpoints.uploadAttachment, {
    arrange: () => ({
      attachmentId: randomUUID(),
      fileName: 'a.txt',
      base64Content: btoa('Notes'),
    }),
    textFields: ['fileName'],
  }),
  defineCase(attachmentEndpoints.getAttachmentLink, {
    arrange: arrangeAttachment,
    ownedField: 'attachmentId',
  }),
];
