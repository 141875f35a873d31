import {
  artifactSchema,
  attachmentSchema,
  conversationSchema,
  goalSchema,
  idSchema,
  instantSchema,
  ledgerEntrySchema,
  mediaAssetSchema,
  memoryItemSchema,
  messageSchema,
  reportReasonSchema,
  savedPromptSchema,
  taskSchema,
  userSchema,
  type User,
} from '@keel/core';
import { groupBy, sortBy } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, type UserCollectionName } from '../database/collections';
import { iteratePages } from '../database/iteratePages';
import type { FileCollectionName } from './downloadRoute';

const EXPORT_FORMAT_VERSION = 1;
const READ_PAGE_SIZE = 1_000;

const exportedAttachmentSchema = attachmentSchema.extend({ conversationId: idSchema.nullable() });

const exportedReportSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  reason: reportReasonSchema,
  text: z.string(),
  createdAt: instantSchema,
});

interface ExportOptions {
  user: User;
  downloadUrl: string;
  exportedAt: string;
  linksExpireAt: string;
}

/** Returns the JSON text of every record of `user` that is neither private nor deleted. */
export async function buildExportFile(
  firestore: Firestore,
  { user, downloadUrl, exportedAt, linksExpireAt }: ExportOptions,
): Promise<string> {
  function readRecords<Item>(name: UserCollectionName, schema: z.ZodType<Item>): Promise<Item[]> {
    return readExportableRecords(getUserCollection(firestore, user.authId, name), schema);
  }

  const conversations = await readRecords('conversations', conversationSchema);
  const conversationIds = new Set<string | null>(conversations.map(({ id }) => id));

  /** Omits the records of a private conversation, and those of one that is being deleted. */
  async function readConversationRecords<Item extends { conversationId: string | null }>(
    name: UserCollectionName,
    schema: z.ZodType<Item>,
  ): Promise<Item[]> {
    const records = await readRecords(name, schema);
    return records.filter(({ conversationId }) => conversationIds.has(conversationId));
  }

  function buildFileUrl(collectionName: FileCollectionName, recordId: string): string {
    return `${downloadUrl}/${collectionName}/${recordId}`;
  }

  const messages = await readConversationRecords('messages', messageSchema);
  const messagesByConversation = groupBy(
    sortBy(messages, ['createdAt']),
    ({ conversationId }) => conversationId,
  );
  const mediaAssets = await readConversationRecords('mediaAssets', mediaAssetSchema);
  const attachments = await readConversationRecords('attachments', exportedAttachmentSchema);

  const exportFile = {
    format: 'keel-export',
    version: EXPORT_FORMAT_VERSION,
    exportedAt,
    linksExpireAt,
    user: userSchema.parse(user),
    goals: await readRecords('goals', goalSchema),
    tasks: await readRecords('tasks', taskSchema),
    conversations: sortBy(conversations, ['createdAt']).map((conversation) => ({
      ...conversation,
      messages: messagesByConversation[conversation.id] ?? [],
    })),
    artifacts: await readConversationRecords('artifacts', artifactSchema),
    mediaAssets: mediaAssets.map((asset) => ({
      ...asset,
      url: asset.status === 'ready' ? buildFileUrl('mediaAssets', asset.id) : null,
    })),
    attachments: attachments.map((attachment) => ({
      ...attachment,
      url: buildFileUrl('attachments', attachment.id),
    })),
    memoryItems: await readRecords('memoryItems', memoryItemSchema),
    savedPrompts: await readRecords('savedPrompts', savedPromptSchema),
    creditLedger: sortBy(await readRecords('creditLedger', ledgerEntrySchema), ['createdAt']),
    reports: await readRecords('reports', exportedReportSchema),
  };
  return JSON.stringify(exportFile, null, 2);
}

/** Reads all pages of `collection`. Parsing with `schema` removes the server's own fields. */
async function readExportableRecords<Item>(
  collection: Query<{ private?: boolean; deletedAt?: string | null }>,
  schema: z.ZodType<Item>,
): Promise<Item[]> {
  const records: Item[] = [];
  for await (const documents of iteratePages(collection, READ_PAGE_SIZE)) {
    for (const record of documents.map((document) => document.data())) {
      if (!record.private && !record.deletedAt) records.push(schema.parse(record));
    }
  }
  return records;
}
