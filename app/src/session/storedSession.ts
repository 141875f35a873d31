import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseStoredJson } from '../storage/parseStoredJson';

const STORAGE_KEY = 'session';

/**
 * Names the account that owns `accountStorage`. Firebase Auth reports its own persisted user only
 * after reloading it over the network, which the first screen must not wait for.
 */
const storedSessionSchema = z.object({
  userId: z.string(),
  /** False when the session has ended but its unsynced edits wait for the same account. */
  isSignedIn: z.boolean(),
});

type StoredSession = z.output<typeof storedSessionSchema>;

export async function readStoredSession(): Promise<StoredSession | undefined> {
  return parseStoredJson(await AsyncStorage.getItem(STORAGE_KEY), storedSessionSchema);
}

export function writeStoredSession(session: StoredSession): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function removeStoredSession(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
