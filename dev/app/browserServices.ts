import type { DeviceServices } from '@keel/app/src/services/phoneServices';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserNotifications } from './browserNotifications';
import { browserSharing } from './browserSharing';
import { BrowserWebsiteView } from './BrowserWebsiteView';

export function createBrowserServices(firebaseOptions: FirebaseOptions): DeviceServices {
  return {
    auth: initializeAuth(initializeApp(firebaseOptions), { persistence: browserLocalPersistence }),
    streamingFetch: (url, init) => fetch(url, init),
    notifications: browserNotifications,
    sharing: browserSharing,
    filePicker: browserFilePicker,
    setColorScheme(preference) {
      document.documentElement.style.colorScheme =
        preference === 'system' ? 'light dark' : preference;
    },
    DatePicker: BrowserDatePicker,
    WebsiteView: BrowserWebsiteView,
  };
}
