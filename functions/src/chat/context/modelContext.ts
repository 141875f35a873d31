import type { Artifact } from '@keel/core';
import { createReferencePart, createRevisionPart } from '../../artifacts/artifactContext';
import { readArtifact } from '../../artifacts/readArtifact';
import { loadAttachmentParts } from '../../attachments/loadAttachmentParts';
import { MODEL_BUDGET } from '../../config/modelBudget';
import type { StoredUser } from '../../database/collections';
import { readVersioned } from '../../database/optimisticWrite';
import type { ModelContentPart, ModelMessage } from '../../services/model/modelProvider';
import type { Services } from '../../services/services';
import {
  getMessageCollection,
  hasMediaTool,
  requireMessage,
  type ConversationState,
  type StoredMessage,
  type StoredReply,
  type StoredUserMessage,
} from '../records';
import { EXTRACT_TASKS_PREFIX } from '../planTurn';
import { describeMessage, fitHistory, readHistory, type HistoryEntry } from './history';
import { buildSystemMessage } from './systemMessage';
import { readUserData, type UserData } from './userData';

/** The stored records that one reply is generated from. */
export interface ContextRecords {
  userMessage: StoredMessage;
  /** The message that "Turn into tasks" was chosen on, unless it has been replaced since. */
  sourceMessage: StoredMessage | undefined;
  revisedArtifact: Artifact | undefined;
  history: StoredMessage[];
  userData: UserData;
}

interface ContextRequest {
  user: StoredUser;
  conversation: ConversationState;
  reply: StoredReply;
  /** Null when the user message is already stored. */
  userMessage: StoredUserMessage | null;
}

/** Reads in one parallel round trip. None of the records depends on the reply's reservation. */
export async function readContextRecords(
  services: Services,
  { user, conversation, reply, userMessage: newUserMessage }: ContextRequest,
): Promise<ContextRecords> {
  const { conversationId, turn } = reply;
  const { intent } = turn;
  const userId = user.authId;
  const messages = getMessageCollection(services.firestore, userId);
  const [userMessage, source, revisedArtifact, history, userData] = await Promise.all([
    newUserMessage ?? requireMessage(services, { userId, conversationId }, turn.userMessageId),
    intent.type === 'extract_tasks' ? readVersioned(messages.doc(intent.sourceMessageId)) : null,
    intent.type === 'revise_artifact'
      ? readArtifact(services, userId, intent.artifactId)
      : undefined,
    hasMediaTool(reply) ? [] : readHistory(services, userId, reply),
    readUserData(services, user, conversation, turn),
  ]);
  return { userMessage, sourceMessage: source?.record, revisedArtifact, history, userData };
}

/** Takes one more parallel round trip if the messages have attachments or an artifact. */
export async function buildModelMessages(
  services: Services,
  user: StoredUser,
  reply: StoredReply,
  records: ContextRecords,
): Promise<ModelMessage[]> {
  const { userMessage, sourceMessage, history, userData } = records;
  const text = sourceMessage
    ? `${EXTRACT_TASKS_PREFIX}\n${describeMessage(sourceMessage)}`
    : userMessage.text;
  const entries = fitHistory(history, MODEL_BUDGET.historyCharacterCount - text.length);
  const [attachmentParts, artifactParts] = await Promise.all([
    loadAttachmentParts(
      services,
      user.authId,
      [userMessage, ...entries].flatMap(({ attachments }) => attachments),
      {
        maxCharacters: MODEL_BUDGET.attachmentCharacterCount,
        maxBytes: MODEL_BUDGET.attachmentByteCount,
      },
    ),
    loadArtifactParts(services, user.authId, records),
  ]);
  const getAttachmentParts = ({ attachments }: HistoryEntry): ModelContentPart[] =>
    attachments.flatMap(({ id }) => attachmentParts.get(id) ?? []);

  // The output of the other tools is a file, which must not contain the pushback.
  const isConversational = ['none', 'thinking', 'web'].includes(reply.tool);
  return [
    buildSystemMessage({
      persona: reply.persona,
      userData: isConversational ? userData : { ...userData, dueDrift: [] },
      timeZone: user.timeZone,
    }),
    ...entries.toReversed().map((entry) => toModelMessage(entry, getAttachmentParts(entry))),
    toModelMessage({ role: 'user', text }, [...artifactParts, ...getAttachmentParts(userMessage)]),
  ];
}

/** Returns the artifact under revision, or else the latest one in the history, if any. */
async function loadArtifactParts(
  services: Services,
  userId: string,
  { revisedArtifact, history }: ContextRecords,
): Promise<ModelContentPart[]> {
  if (revisedArtifact) return [createRevisionPart(revisedArtifact)];
  const summary = history.find(({ artifact }) => artifact)?.artifact;
  const latestArtifact = summary && (await readArtifact(services, userId, summary.id));
  return latestArtifact ? [createReferencePart(latestArtifact)] : [];
}

function toModelMessage(
  { role, text }: Pick<HistoryEntry, 'role' | 'text'>,
  parts: ModelContentPart[],
): ModelMessage {
  if (role === 'assistant' || parts.length === 0) return { role, content: text };
  return { role, content: text ? [...parts, { type: 'text', text }] : parts };
}
