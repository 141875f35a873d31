import { hasErrorCode } from '@keel/core';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Garbage collection would also remove a query from the phone's persisted cache.
      gcTime: Infinity,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT &&
        hasErrorCode(error, 'network_unreachable', 'service_unavailable', 'internal'),
    },
    // A paused mutation would look like a hang; offline, it fails at once with its cause.
    mutations: { networkMode: 'always' },
  },
});

/** Reports the phone's connectivity and foreground state to `onlineManager` and `focusManager`. */
export function observeDeviceState(): void {
  onlineManager.setEventListener((setOnline) => {
    const handleNetworkState = ({ isConnected }: NetworkState): void =>
      setOnline(isConnected !== false);
    void getNetworkStateAsync().then(handleNetworkState);
    const subscription = addNetworkStateListener(handleNetworkState);
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}
