import type { MediaAsset } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radii, useTheme } from '../../../theme';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { StoredImage } from '../StoredImage';
import { TOOL_LABELS } from '../toolLabels';
import { AudioCard } from './AudioCard';
import { VideoCard } from './VideoCard';

/** The asset of a reply: pending, ready or deleted. */
export function MediaCard({ asset }: { asset: MediaAsset }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openViewer = (): void => navigation.navigate('MediaViewer', { asset });

  if (asset.deletedAt) {
    return (
      <Card style={styles.deletedCard}>
        <Icon name="trash-outline" color="textMuted" />
        <Text variant="small" color="textSecondary" style={styles.deletedText}>
          {`This ${asset.kind} was deleted.`}
        </Text>
      </Card>
    );
  }
  if (asset.status !== 'ready') return <PendingCard asset={asset} />;
  if (asset.kind === 'audio') return <AudioCard asset={asset} onOpen={openViewer} />;
  if (asset.kind === 'video') return <VideoCard asset={asset} onOpen={openViewer} />;
  return (
    <Touchable aria-label="Open image" onPress={openViewer} style={styles.imageTarget}>
      <StoredImage
        file={{ type: 'media', id: asset.id }}
        isPrivate={asset.private}
        label={asset.prompt}
        style={styles.image}
      />
    </Touchable>
  );
}

function PendingCard({ asset }: { asset: MediaAsset }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card role="status" style={styles.pendingCard}>
      <Icon name={TOOL_LABELS[asset.kind].icon} size={30} color="accentText" />
      <Text variant="small" weight="medium" align="center">
        {`Making your ${asset.kind}`}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {`You can leave. It will be in ${asset.private ? 'this chat' : 'your Library'}.`}
      </Text>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  deletedCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  deletedText: { flex: 1 },
  pendingCard: { alignItems: 'center', gap: 8, paddingVertical: 28 },
  imageTarget: { width: '100%', maxWidth: 420 },
  image: { aspectRatio: 1, borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
}));
