import { accountEndpoints } from '@keel/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { abortAccountRequests } from '../src/api/cancellation';
import { queryClient } from '../src/api/queryClient';
import { resetEndpoints, stubEndpoint } from './api';
import { buildAppConfig, buildUser } from './records';
import { resetServices } from './services';

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false },
  // A garbage collection timer would keep Jest from exiting.
  mutations: { ...mutations, gcTime: Infinity },
});

// Screen transitions and lists update their state on an animation frame. Worklets replaces the
// function when a test file imports it, so it is wrapped afterwards.
beforeAll(() => {
  const requestFrame = globalThis.requestAnimationFrame;
  globalThis.requestAnimationFrame = (callback) =>
    requestFrame((time) => act(() => void callback(time)));
});

afterEach(abortAccountRequests);

beforeEach(async () => {
  queryClient.clear();
  onlineManager.setOnline(true);
  resetServices();
  resetEndpoints();
  stubEndpoint(accountEndpoints.getUser, () => buildUser());
  stubEndpoint(accountEndpoints.getAppConfig, () => buildAppConfig());
  await AsyncStorage.clear();
});
