import { loadAppConfig } from '../api/loadAppConfig';
import { openLink } from './openLink';
import { showErrorToast } from './toastStore';

export function openLegalLink(configKey: 'termsUrl' | 'privacyUrl'): void {
  loadAppConfig().then((config) => openLink(config[configKey]), showErrorToast);
}
