import type { ExpoConfig } from 'expo/config';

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
    // Files arrive through the system's pickers and leave through its share sheet.
    blockedPermissions: [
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

export default config;
