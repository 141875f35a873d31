import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durations, layout, radii } from '../theme';
import { Text } from './Text';
import { hideToast, registerToastHost, useToastStore, type Toast } from './toastStore';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 6_000;
/** Clears the composer and the floating button. */
const BOTTOM_OFFSET = 112;

/** Shows the current toast. The app has one host, and each sheet another for its own window. */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  useEffect(() => registerToastHost(hostId), [hostId]);
  return toast && <ToastMessage toast={toast} />;
}

function ToastMessage({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;

  useEffect(() => {
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeInDown.duration(durations.fast)} style={styles.toast}>
        <View role="status" style={styles.message}>
          <Text variant="small" color="inverseText">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <Text variant="small" weight="bold" color="inverseText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: layout.gutter,
    right: layout.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radii.control,
    backgroundColor: colors.inverseBackground,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flexShrink: 1, paddingHorizontal: 20, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingLeft: 4, paddingRight: 20 },
}));
