import type { MediaKind } from '@keel/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, radii, useTheme } from '../../../theme';
import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';
import type { Playback } from './usePlayback';

interface PlayButtonProps {
  kind: MediaKind;
  playback: Playback;
}

export function PlayButton({ kind, playback }: PlayButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPlaying, isLoading, play, pause } = playback;
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Pause' : 'Play'} ${kind}`}
      onPress={isPlaying ? pause : play}
      style={styles.target}
    >
      <View style={styles.circle}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.inverseText} />
        ) : (
          <Icon name={isPlaying ? 'pause' : 'play'} size={16} color="inverseText" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseBackground,
  },
}));
