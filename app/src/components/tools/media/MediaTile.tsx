import type { MediaAsset } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDuration } from '../../../formatting/duration';
import { createThemedStyles, radii } from '../../../theme';
import { Badge } from '../../Badge';
import { Card } from '../../Card';
import { IconTile } from '../../IconTile';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { StoredImage } from '../StoredImage';

interface MediaTileProps {
  asset: MediaAsset;
  onPress: () => void;
}

/** A square cell: the picture of an image, or the description and duration of a video. */
export function MediaTile({ asset, onPress }: MediaTileProps): ReactElement {
  const styles = useStyles();
  const label = `Open ${asset.kind}: ${asset.prompt}`;
  if (asset.kind === 'image') {
    return (
      <Touchable aria-label={label} onPress={onPress}>
        <StoredImage
          file={{ type: 'media', id: asset.id }}
          isPrivate={asset.private}
          label={asset.prompt}
          style={styles.image}
        />
      </Touchable>
    );
  }
  return (
    <Card aria-label={label} onPress={onPress} style={styles.video}>
      <View style={styles.videoHeader}>
        <IconTile icon="play" tone="accent" />
        {asset.durationSec !== null && <Badge label={formatDuration(asset.durationSec)} />}
      </View>
      <Text variant="small" weight="medium" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {asset.prompt}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { aspectRatio: 1, borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  video: { aspectRatio: 1, justifyContent: 'space-between', padding: 14 },
  videoHeader: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
}));
