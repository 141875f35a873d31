import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Reports the phone's connectivity and foreground state to `onlineManager` and `focusManager`. */
export function observeDeviceState(): void {
  onlineManager.setEventListener(observeConnectivity);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}

function observeConnectivity(setOnline: (isOnline: boolean) => void): () => void {
  let reportCount = 0;

  function reportState({ isConnected }: NetworkState): void {
    reportCount += 1;
    setOnline(isConnected !== false);
  }

  /** On iOS a query that times out answers "disconnected", so a later event takes precedence. */
  function queryState(): void {
    const previousReportCount = reportCount;
    getNetworkStateAsync().then((state) => {
      if (reportCount === previousReportCount) reportState(state);
    }, noop);
  }

  queryState();
  const subscription = addNetworkStateListener(reportState);
  // A suspended app can miss an event, and would then stay offline until the next one.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && queryState());
  return () => {
    subscription.remove();
    unsubscribeFromFocus();
  };
}
