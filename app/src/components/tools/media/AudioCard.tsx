import type { MediaAsset } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { AudioPlayer } from './AudioPlayer';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';
import { usePlayback } from './usePlayback';

interface AudioCardProps {
  asset: MediaAsset;
  /** Opens the viewer. Without it the card shows only the controls. */
  onOpen?: () => void;
}

export function AudioCard({ asset, onOpen }: AudioCardProps): ReactElement {
  const playback = usePlayback(asset);
  return (
    <Card role="group" aria-label="Audio player" style={styles.card}>
      {playback.playerProps && <AudioPlayer {...playback.playerProps} />}
      <PlayButton kind="audio" playback={playback} />
      <View style={styles.track}>
        {onOpen && (
          <Text variant="small" weight="medium" numberOfLines={1} style={styles.title}>
            {asset.prompt}
          </Text>
        )}
        <SeekBar playback={playback} />
      </View>
      {onOpen && (
        <IconButton
          icon="chevron-forward"
          label="Open audio"
          size={18}
          color="textSecondary"
          onPress={onOpen}
          style={styles.openButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
    paddingLeft: 10,
  },
  track: { flex: 1 },
  title: { marginTop: 10, marginBottom: -8 },
  openButton: { marginLeft: -8, marginRight: -16 },
});
