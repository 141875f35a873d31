import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toastStore';

/** Writes `text` to the clipboard and reports the outcome in a toast. */
export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? 'Copied' : 'Couldn’t copy. Try again.');
}
