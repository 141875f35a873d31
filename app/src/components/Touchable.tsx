import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityActionEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout, opacities } from '../theme';
import { playImpactHaptic } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Also plays a haptic and adds the equivalent accessibility action. */
  onLongPress?: () => void;
}

const LONG_PRESS_ACTION = { name: 'longpress', label: 'More options' };

/** Base of every control: a button role, a minimum touch target and press feedback. */
export function Touchable({
  style,
  onPress,
  onLongPress,
  accessibilityActions = [],
  onAccessibilityAction,
  ...props
}: TouchableProps): ReactElement {
  function handleLongPress(): void {
    playImpactHaptic();
    onLongPress?.();
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    if (event.nativeEvent.actionName === LONG_PRESS_ACTION.name) onLongPress?.();
    else onAccessibilityAction?.(event);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && handleLongPress}
      accessibilityActions={
        onLongPress ? [LONG_PRESS_ACTION, ...accessibilityActions] : accessibilityActions
      }
      onAccessibilityAction={handleAccessibilityAction}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, minWidth: layout.touchTarget },
  pressed: { opacity: opacities.pressed },
});
