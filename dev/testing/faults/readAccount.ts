import { getArtifactCollection } from '@keel/functions/artifacts/records';
import { getAttachmentCollection } from '@keel/functions/attachments/records';
import { getConversationCollection, getMessageCollection } from '@keel/functions/chat/records';
import { getUserReference } from '@keel/functions/database/collections';
import { getExportJobCollection } from '@keel/functions/exports/records';
import { getMediaAssetCollection } from '@keel/functions/media/records';
import { getStoragePrefix } from '@keel/functions/services/mediaStore';
import type { Query } from 'firebase-admin/firestore';
import type { TestServer } from '../testServer';

/** Reads everything that replies and payments store for `userId`. */
export async function readAccount(server: TestServer, userId: string) {
  const { firestore } = server;
  const userReference = getUserReference(firestore, userId);
  return {
    userId,
    user: (await userReference.get()).data(),
    collectionNames: (await userReference.listCollections()).map(({ id }) => id),
    ledger: await server.readLedger(userId),
    conversations: await readRecords(getConversationCollection(firestore, userId)),
    messages: await readRecords(getMessageCollection(firestore, userId)),
    assets: await readRecords(getMediaAssetCollection(firestore, userId)),
    artifacts: await readRecords(getArtifactCollection(firestore, userId)),
    attachments: await readRecords(getAttachmentCollection(firestore, userId)),
    exportJobs: await readRecords(getExportJobCollection(firestore, userId)),
    fileKeys: await server.media.listKeys(getStoragePrefix(userId)),
  };
}

export type Account = Awaited<ReturnType<typeof readAccount>>;

async function readRecords<StoredRecord>(query: Query<StoredRecord>): Promise<StoredRecord[]> {
  return (await query.get()).docs.map((document) => document.data());
}
