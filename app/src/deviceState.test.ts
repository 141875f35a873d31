import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { observeDeviceState } from './deviceState';

function emitNetworkState(isConnected: boolean) {
  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected });
}

function emitAppState(status: string) {
  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);
}

const flushPromises = () => new Promise(setImmediate);

afterEach(() => focusManager.setFocused(undefined));

it('is offline when the phone starts without a connection', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });

  observeDeviceState();
  await flushPromises();

  expect(onlineManager.isOnline()).toBe(false);
});

it('ignores the answer to a query that an event has superseded', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });
  observeDeviceState();

  emitNetworkState(true);
  await flushPromises();

  expect(onlineManager.isOnline()).toBe(true);
});

it('finds a connection that returned while the app was suspended', async () => {
  observeDeviceState();
  emitNetworkState(false);
  emitAppState('background');

  emitAppState('active');
  await flushPromises();

  expect(onlineManager.isOnline()).toBe(true);
});
