import { memo, useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, durations, layout, radii } from '../theme';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { hideActionToast } from './toastStore';
import { useScrollOverflow } from './useScrollOverflow';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface SheetPanelProps {
  isOpen: boolean;
  /** Called on a backdrop tap, a drag down and Android's back button. */
  onClose: () => void;
  title: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const duration = isOpen ? durations.normal : durations.fast;
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, openFraction]);

  // An earlier Undo would cover the sheet's rows and take their taps.
  useEffect(() => hideActionToast(), []);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      // The owner may keep the sheet open, for example to confirm discarding its input.
      dragOffset.set(withTiming(0, { duration: durations.normal }));
    });
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelPosition = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - openFraction.get()) * 100}%` },
      { translateY: dragOffset.get() },
    ],
  }));

  return (
    <GestureHandlerRootView style={[styles.root, !isOpen && styles.closing]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropOpacity]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom + 12 }, panelPosition]}
        >
          <RetainedContent isRetained={!isOpen}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text
                  role="heading"
                  variant="heading"
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.5}
                >
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <SheetBody footer={footer}>{children}</SheetBody>
          </RetainedContent>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** A line separates the footer from content that scrolls behind it. */
function SheetBody({
  footer,
  children,
}: Pick<SheetPanelProps, 'footer' | 'children'>): ReactElement {
  const styles = useStyles();
  const { isOverflowing, measureProps } = useScrollOverflow();
  return (
    <>
      <ScrollView
        tabIndex={isOverflowing ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        {...measureProps}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {!!footer && (
        <View style={[styles.footer, isOverflowing && styles.footerLine]}>{footer}</View>
      )}
    </>
  );
}

/** Keeps the last children during the exit animation, when the owner has already cleared its data. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isRetained: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isRetained,
);

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: scheme === 'dark' ? colors.surface : colors.background,
  },
  header: { gap: 16, paddingHorizontal: layout.gutter, paddingVertical: 8 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  content: { paddingHorizontal: layout.gutter, paddingVertical: 4 },
  footer: { gap: 8, paddingHorizontal: layout.gutter, paddingTop: 12 },
  footerLine: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
