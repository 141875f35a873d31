import { noop } from 'es-toolkit/function/noop';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

// A rejection means that the device has no vibration hardware, which needs no handling.

export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(noop);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}
