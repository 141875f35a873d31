import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../api/errorMessages';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** Mounted `ToastHost`s. The last one is in the topmost window, and shows the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Replaces the current toast. Callable outside React. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function hideActionToast(): void {
  if (useToastStore.getState().toast?.action) hideToast();
}

/** Returns a function that unregisters `hostId`. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
