import { deriveId, type MemoryItem } from '@keel/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getUserCollection } from '../database/collections';
import type { MemoryAttribute } from './extractionRequest';
import { buildSearchTerms, type SearchTerms } from './searchTerms';

export interface StoredMemoryItem extends MemoryItem {
  searchTerms: SearchTerms;
  /** Equal for texts that differ only in case, spacing or final punctuation. */
  fingerprint: string;
  /** The single-valued property of the user that an `extracted` item states. */
  attribute: MemoryAttribute | null;
}

export function getMemoryItemCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredMemoryItem> {
  return getUserCollection(firestore, userId, 'memoryItems');
}

export function createFingerprint(text: string): string {
  const words = text.normalize('NFKC').toLowerCase().trim().split(/\s+/);
  return deriveId(words.join(' ').replace(/[.!。]$/, ''));
}

/** Returns `text` with the fields that derive from it. They are always written together. */
export function buildTextFields(
  text: string,
): Pick<StoredMemoryItem, 'text' | 'searchTerms' | 'fingerprint'> {
  return { text, searchTerms: buildSearchTerms(text), fingerprint: createFingerprint(text) };
}
