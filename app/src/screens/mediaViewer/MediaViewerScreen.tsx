import type { MediaAsset } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDeleteMediaAsset } from '../../api/media';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toastStore';
import { AudioCard } from '../../components/tools/media/AudioCard';
import { VideoCard } from '../../components/tools/media/VideoCard';
import { TOOL_LABELS } from '../../components/tools/toolLabels';
import { useShareFile } from '../../components/tools/useShareFile';
import { formatInstantDate } from '../../formatting/dates';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../theme';
import { getMediaFile } from './mediaFile';
import { ZoomableImage } from './ZoomableImage';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { asset } = route.params;
  const { name } = TOOL_LABELS[asset.kind];
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const share = useShareFile();
  const deletion = useDeleteMediaAsset();

  function handleDeleted(): void {
    setIsConfirmOpen(false);
    navigation.goBack();
    showToast(`${name} deleted`);
  }

  return (
    <Screen
      headerCenter={
        <View>
          <Text role="heading" weight="medium" maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {formatInstantDate(asset.createdAt)}
          </Text>
        </View>
      }
      headerRight={
        <IconButton
          icon="trash-outline"
          label={`Delete ${asset.kind}`}
          size={22}
          onPress={() => setIsConfirmOpen(true)}
        />
      }
    >
      <MediaContent asset={asset} />
      <View style={styles.footer}>
        <ScrollView tabIndex={0} style={styles.prompt}>
          <Text selectable variant="small" color="textSecondary">
            {asset.prompt}
          </Text>
        </ScrollView>
        <Button
          label="Share"
          icon="share-outline"
          isLoading={share.isPending}
          onPress={() =>
            share.mutate({ file: { type: 'media', id: asset.id }, ...getMediaFile(asset) })
          }
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmOpen}
        onClose={() => setIsConfirmOpen(false)}
        title={`Delete this ${asset.kind}?`}
        message={`It will be removed from ${asset.private ? 'this chat' : 'your Library and its chat'}. This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(asset, { onSuccess: handleDeleted })}
      />
    </Screen>
  );
}

function MediaContent({ asset }: { asset: MediaAsset }): ReactElement {
  if (asset.kind === 'image') return <ZoomableImage asset={asset} />;
  if (asset.kind === 'video') {
    return (
      <View style={styles.player}>
        <VideoCard asset={asset} />
      </View>
    );
  }
  return (
    <View style={styles.player}>
      <View style={styles.artwork}>
        <IconTile icon="musical-notes-outline" tone="accent" size={144} />
      </View>
      <AudioCard asset={asset} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, paddingHorizontal: layout.gutter, paddingTop: 8 },
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  footer: { gap: 16, paddingHorizontal: layout.gutter, paddingTop: 16, paddingBottom: 12 },
  prompt: { flexGrow: 0, maxHeight: 100 },
});
