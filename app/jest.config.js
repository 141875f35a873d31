/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@firebase',
  '@react-native',
  '@react-navigation',
  '@ronradtke',
  '@shopify/flash-list',
  'eventsource-parser',
  'expo',
  'firebase',
  'get-east-asian-width',
  'markdown-it',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/testing/resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['<rootDir>/testing/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/lifecycle.ts'],
    clearMocks: true,
  };
}

// Tests that depend on a time zone name it.
process.env.TZ = 'UTC';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
};
