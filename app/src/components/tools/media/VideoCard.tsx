import type { MediaAsset } from '@keel/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles } from '../../../theme';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { IconTile } from '../../IconTile';
import { Text } from '../../Text';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';
import { usePlayback } from './usePlayback';
import { VideoPlayer } from './VideoPlayer';

interface VideoCardProps {
  asset: MediaAsset;
  /** Opens the viewer. Without it the card is the viewer's: it fills its parent and plays at once. */
  onOpen?: () => void;
}

export function VideoCard({ asset, onOpen }: VideoCardProps): ReactElement {
  const styles = useStyles();
  const playback = usePlayback(asset);
  const isFullScreen = !onOpen;

  const autoPlay = useEffectEvent(playback.play);
  useEffect(() => {
    if (isFullScreen) autoPlay();
  }, [isFullScreen]);

  return (
    <Card role="group" aria-label="Video player" style={[styles.card, isFullScreen && styles.fill]}>
      {/* Repeats the play button, so a screen reader skips it. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={playback.isPlaying ? playback.pause : playback.play}
        style={[styles.picture, isFullScreen ? styles.fill : styles.widescreen]}
      >
        {playback.playerProps ? (
          <VideoPlayer {...playback.playerProps} />
        ) : (
          <View style={styles.poster}>
            <IconTile icon="videocam-outline" tone="accent" size={56} />
            <Text variant="small" color="textSecondary" align="center" numberOfLines={2}>
              {asset.prompt}
            </Text>
          </View>
        )}
      </Pressable>
      <View style={[styles.controls, isFullScreen && styles.fullScreenControls]}>
        <PlayButton kind="video" playback={playback} />
        <SeekBar playback={playback} />
        {onOpen && (
          <IconButton
            icon="expand-outline"
            label="Open video"
            size={18}
            color="textSecondary"
            onPress={onOpen}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  fill: { flex: 1 },
  widescreen: { aspectRatio: 16 / 9 },
  picture: { justifyContent: 'center', backgroundColor: colors.surfaceRaised },
  poster: { alignItems: 'center', gap: 12, paddingHorizontal: 24 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    paddingLeft: 10,
  },
  fullScreenControls: { paddingRight: 16 },
}));
