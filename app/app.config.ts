import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.keel.companion';
const ACCENT_COLOR = '#EFA04E';
const LIGHT_BACKGROUND_COLOR = '#FFFFFF';
const DARK_BACKGROUND_COLOR = '#242424';

/** Expo resolves paths against the project root, which is this workspace or a sibling of it. */
const ASSET_DIRECTORY = '../app/assets';

const config: ExpoConfig = {
  name: 'Keel',
  slug: 'keel',
  scheme: 'keel',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // The share sheet's "Save Image" and "Save Video" need it.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Keel saves the images and videos you choose to keep.',
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The cache holds chats and goals, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: DARK_BACKGROUND_COLOR,
    },
    // Without it, Android 12 and later can deliver a task's reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-web-browser',
    'react-native-video',
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Keel uses the photos you choose to attach to a message.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: `${ASSET_DIRECTORY}/notification-icon.png`, color: ACCENT_COLOR },
    ],
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-light.png`,
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: {
          image: `${ASSET_DIRECTORY}/splash-dark.png`,
          backgroundColor: DARK_BACKGROUND_COLOR,
        },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

// Reminders are local, but expo-notifications always adds the entitlement for push notifications.
export default withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
});
