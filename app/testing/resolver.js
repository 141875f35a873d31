const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and both packages ship their own.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (workletsRequest, workletsOptions) =>
      resolveReactNative(workletsRequest, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
