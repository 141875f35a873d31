import { getUserCollection, type UserCollectionName } from '../database/collections';
import type { Services } from '../services/services';

const COLLECTION_NAMES: UserCollectionName[] = ['mediaAssets', 'artifacts', 'attachments'];
const BATCH_SIZE = 100;

/**
 * Deletes the media assets, artifacts and attachments of a conversation whose replies are all
 * settled. A file goes before its record, so a failed run can be repeated.
 */
export async function deleteConversationFiles(
  { firestore, mediaStore }: Services,
  userId: string,
  conversationId: string,
): Promise<void> {
  for (const collectionName of COLLECTION_NAMES) {
    const query = getUserCollection(firestore, userId, collectionName)
      .where('conversationId', '==', conversationId)
      .select('storageKey')
      .limit(BATCH_SIZE);
    for (let page = await query.get(); !page.empty; page = await query.get()) {
      await Promise.all(
        page.docs.map(async (document) => {
          const { storageKey } = document.data() as { storageKey?: string | null };
          if (storageKey) await mediaStore.delete(storageKey);
          await document.ref.delete();
        }),
      );
    }
  }
}
