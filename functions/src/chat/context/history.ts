import type { Message, ProposalRow } from '@keel/core';
import { omit, pick, pickBy } from 'es-toolkit';
import { MODEL_BUDGET } from '../../config/modelBudget';
import type { Services } from '../../services/services';
import { truncateText } from '../../truncateText';
import { getMessageCollection, type StoredMessage, type StoredReply } from '../records';
import { formatDataBlock } from './dataBlock';

export type HistoryEntry = Pick<Message, 'role' | 'text' | 'attachments'>;

/** Reads the messages before the turn of `reply`, newest first, without unfinished replies. */
export async function readHistory(
  { firestore }: Services,
  userId: string,
  { conversationId, turn }: StoredReply,
): Promise<StoredMessage[]> {
  const { docs } = await getMessageCollection(firestore, userId)
    .where('conversationId', '==', conversationId)
    .where('createdAt', '<', turn.startedAt)
    .orderBy('createdAt', 'desc')
    .limit(MODEL_BUDGET.historyMessageCount)
    .get();
  // The query runs in parallel with the commit, so it can return the earlier form of an edited turn.
  return docs
    .map((document) => document.data())
    .filter((message) => message.turn.userMessageId !== turn.userMessageId)
    .filter((message) => message.status === 'done');
}

/** Describes `messages`, newest first, until their text reaches `maxLength`. */
export function fitHistory(messages: Message[], maxLength: number): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let remainingLength = maxLength;
  for (const message of messages) {
    if (remainingLength <= 0) break;
    const { role, attachments } = message;
    const text = describeMessage(message);
    entries.push({ role, attachments, text: truncateText(text, remainingLength) });
    remainingLength -= text.length;
  }
  return entries;
}

/** Returns the text of `message`, followed by a description of the cards that it showed. */
export function describeMessage({ text, proposal, artifact, media }: Message): string {
  if (!proposal && !artifact && !media) return text;
  const cards = {
    proposal: proposal && {
      status: proposal.status,
      newGoal: proposal.newGoal && omit(proposal.newGoal, ['id']),
      changes: proposal.rows.map(describeProposalRow),
    },
    artifact: artifact && pick(artifact, ['kind', 'title', 'version']),
    generatedMedia: media && pick(media, ['kind', 'durationSec']),
  };
  return `${text}\n\n${formatDataBlock('app_note', pickBy(cards, Boolean))}`.trimStart();
}

function describeProposalRow(row: ProposalRow): object {
  const { type, title } = row;
  return row.type === 'complete_task' ? { type, title } : { type, title, dueDate: row.dueDate };
}
