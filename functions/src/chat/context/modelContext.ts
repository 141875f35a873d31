import { loadAttachmentParts } from '../../attachments/loadAttachmentParts';
import { MODEL_BUDGET } from '../../config/modelBudget';
import type { StoredUser } from '../../database/collections';
import { readVersioned } from '../../database/optimisticWrite';
import type { ModelContentPart, ModelMessage } from '../../services/model/modelProvider';
import type { Services } from '../../services/services';
import {
  getMessageCollection,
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
  sourceMessage: StoredMessage | null;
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
  const messages = getMessageCollection(services.firestore, user.authId);
  const location = { userId: user.authId, conversationId };
  const [userMessage, source, history, userData] = await Promise.all([
    newUserMessage ?? requireMessage(services, location, turn.userMessageId),
    turn.intent.type === 'extract_tasks'
      ? readVersioned(messages.doc(turn.intent.sourceMessageId))
      : null,
    readHistory(services, user.authId, reply),
    readUserData(services, user, conversation, turn),
  ]);
  return { userMessage, sourceMessage: source?.record ?? null, history, userData };
}

export async function buildModelMessages(
  services: Services,
  user: StoredUser,
  reply: StoredReply,
  { userMessage, sourceMessage, history, userData }: ContextRecords,
): Promise<ModelMessage[]> {
  const text = sourceMessage
    ? `${EXTRACT_TASKS_PREFIX}\n${describeMessage(sourceMessage)}`
    : userMessage.text;
  const entries = [
    { ...userMessage, text },
    ...fitHistory(history, MODEL_BUDGET.historyCharacterCount - text.length),
  ];
  // The output of the other tools is a file, which must not contain the pushback.
  const isConversational = ['none', 'thinking', 'web'].includes(reply.tool);
  const systemMessage = buildSystemMessage({
    persona: reply.persona,
    userData: isConversational ? userData : { ...userData, dueDrift: [] },
    timeZone: user.timeZone,
  });
  const attachmentParts = await loadAttachmentParts(
    services,
    user.authId,
    entries.flatMap(({ attachments }) => attachments),
    {
      maxCharacters: MODEL_BUDGET.attachmentCharacterCount,
      maxBytes: MODEL_BUDGET.attachmentByteCount,
    },
  );
  const messages = entries.map((entry) => toModelMessage(entry, attachmentParts));
  return [systemMessage, ...messages.toReversed()];
}

function toModelMessage(
  { role, text, attachments }: HistoryEntry,
  attachmentParts: Map<string, ModelContentPart>,
): ModelMessage {
  if (role === 'assistant' || attachments.length === 0) return { role, content: text };
  const parts = attachments.flatMap(({ id }) => attachmentParts.get(id) ?? []);
  return { role, content: text ? [...parts, { type: 'text', text }] : parts };
}
