import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { createThemedStyles, durations, radii } from '../../../theme';

const BORDER_WIDTH = 2;

/** A declarative animation runs off the JavaScript thread, which a streaming reply needs. */
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.15 }, to: { opacity: 1 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface ComposerFrameProps {
  isFocused: boolean;
  isReplying: boolean;
  isPrivate: boolean;
  children: ReactNode;
}

/** The composer's border: accent on focus, pulsing during a reply, dashed in a private chat. */
export function ComposerFrame({
  isFocused,
  isReplying,
  isPrivate,
  children,
}: ComposerFrameProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.frame, isPrivate && styles.privateFrame]}>
      <Animated.View
        style={[
          styles.highlight,
          isPrivate && styles.privateHighlight,
          { opacity: isFocused || isReplying ? 1 : 0 },
          !isMotionReduced && { transitionProperty: 'opacity', transitionDuration: durations.fast },
          !isMotionReduced && isReplying && PULSE_ANIMATION,
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexShrink: 1,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  privateFrame: {
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  highlight: {
    position: 'absolute',
    inset: -BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  privateHighlight: { borderStyle: 'dashed', borderColor: colors.text },
}));
