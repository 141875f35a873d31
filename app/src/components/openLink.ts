import { openBrowserAsync } from 'expo-web-browser';
import { showToast } from './toastStore';

export function isHttpUrl(url: string): boolean {
  return /^https?:\/\/\S/i.test(url);
}

/** Opens an HTTP or HTTPS `url` in the in-app browser. Any other scheme is refused. */
export function openLink(url: string): void {
  const showFailure = (): void => showToast('This link can’t be opened.');
  if (isHttpUrl(url)) openBrowserAsync(url).catch(showFailure);
  else showFailure();
}
