import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'session';

/**
 * Names the account that owns `accountStorage`. Firebase Auth reports its own persisted user only
 * after reloading it over the network, which the first screen must not wait for.
 */
export interface StoredSession {
  userId: string;
  /** False when the session has ended but its unsynced edits wait for the same account. */
  isSignedIn: boolean;
}

export async function readStoredSession(): Promise<StoredSession | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as StoredSession | null;
}

export function writeStoredSession(session: StoredSession): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function removeStoredSession(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
