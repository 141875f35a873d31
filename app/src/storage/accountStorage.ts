import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'account/';

/** AsyncStorage entries that belong to the signed-in account. Signing out clears them. */
export const accountStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(KEY_PREFIX + key),

  setItem: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(KEY_PREFIX + key, value),

  /** Returns the values of `keys`, in the same order. */
  async getItems(keys: string[]): Promise<(string | null)[]> {
    const entries = await AsyncStorage.multiGet(keys.map((key) => KEY_PREFIX + key));
    return entries.map(([, value]) => value);
  },

  /** Writes `entries` in one native call. `entries` must not be empty. */
  setItems: (entries: [key: string, value: string][]): Promise<void> =>
    AsyncStorage.multiSet(entries.map(([key, value]) => [KEY_PREFIX + key, value])),

  async clear(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    const accountKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
    if (accountKeys.length > 0) await AsyncStorage.multiRemove(accountKeys);
  },
};
