import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, durations, radii } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  hasDivider?: boolean;
}

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.switchThumb },
}));
