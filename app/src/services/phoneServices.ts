import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { Appearance } from 'react-native';
import { PhoneDatePicker } from './phoneDatePicker';
import { phoneFilePicker } from './phoneFilePicker';
import { phoneNotifications } from './phoneNotifications';
import { phoneSharing } from './phoneSharing';
import { PhoneWebsiteView } from './phoneWebsiteView';
import type { AppServices } from './services';

/** The services that depend on the device rather than on the deployment. */
export type DeviceServices = Omit<AppServices, 'apiUrl' | 'identityProviders' | 'billing'>;

export function createPhoneServices(firebaseOptions: FirebaseOptions): DeviceServices {
  return {
    auth: initializeAuth(initializeApp(firebaseOptions), {
      persistence: getReactNativePersistence(AsyncStorage),
    }),
    streamingFetch: fetch,
    notifications: phoneNotifications,
    sharing: phoneSharing,
    filePicker: phoneFilePicker,
    setColorScheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    DatePicker: PhoneDatePicker,
    WebsiteView: PhoneWebsiteView,
  };
}
