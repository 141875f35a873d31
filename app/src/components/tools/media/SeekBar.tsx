import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../formatting/duration';
import { layout, useTheme } from '../../../theme';
import { Text } from '../../Text';
import type { Playback } from './usePlayback';

export function SeekBar({ playback }: { playback: Playback }): ReactElement {
  const { colors } = useTheme();
  const { positionSec, durationSec, seek } = playback;
  const duration = formatDuration(Math.round(durationSec));
  return (
    <View style={styles.bar}>
      <Slider
        aria-label="Position"
        aria-valuenow={Math.floor(positionSec)}
        tapToSeek
        value={positionSec}
        maximumValue={Math.max(durationSec, 1)}
        onSlidingComplete={seek}
        minimumTrackTintColor={colors.success}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.success}
        thumbSize={14}
        style={styles.slider}
      />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.time}>
        {`${formatDuration(positionSec)} / ${duration}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  slider: { flex: 1, height: layout.touchTarget },
  time: { minWidth: 64, textAlign: 'right' },
});
