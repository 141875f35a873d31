import { createApp } from '@keel/app/src/createApp';
import type { DeviceServices } from '@keel/app/src/services/phoneServices';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { Platform } from 'react-native';
import { FIREBASE_OPTIONS } from '../addresses';
import { fakeBilling } from './fakeBilling';
import { FakeCheckout } from './FakeCheckout';
import { IdentityPrompt } from './IdentityPrompt';
import { emulatorIdentityProviders } from './identityProviders';
import { STACK_ADDRESSES } from './stackAddresses';

// Loaded conditionally, because some of the phone's modules fail on import in a browser.
const deviceServices: DeviceServices =
  Platform.OS === 'web'
    ? require('./browserServices').createBrowserServices(FIREBASE_OPTIONS)
    : require('@keel/app/src/services/phoneServices').createPhoneServices(FIREBASE_OPTIONS);

connectAuthEmulator(deviceServices.auth, STACK_ADDRESSES.authUrl, { disableWarnings: true });

const App = createApp({
  ...deviceServices,
  apiUrl: STACK_ADDRESSES.apiUrl,
  identityProviders: emulatorIdentityProviders,
  billing: fakeBilling,
});

registerRootComponent(function DevApp() {
  return (
    <>
      <App />
      <IdentityPrompt />
      <FakeCheckout />
    </>
  );
});
