import type { MediaAsset, MediaKind } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaAssets } from '../../../api/media';
import { layout } from '../../../theme';
import { EmptyState } from '../../EmptyState';
import { PagedList } from '../../PagedList';
import { SkeletonList } from '../../Skeleton';
import { TOOL_LABELS } from '../toolLabels';
import { AudioCard } from './AudioCard';
import { MediaTile } from './MediaTile';

const CELL_PADDING = 5;

const EMPTY_STATES: Record<MediaKind, { title: string; message: string }> = {
  image: {
    title: 'No images yet',
    message: 'Describe a picture in any chat and it will be kept here.',
  },
  video: {
    title: 'No videos yet',
    message: 'Describe a clip in any chat and it will be kept here.',
  },
  audio: {
    title: 'No audio yet',
    message: 'Make a voiceover or a sound in any chat and it will be kept here.',
  },
};

/** The Library's assets of one kind: tiles for images and videos, players for audio. */
export function MediaGrid({ kind }: { kind: MediaKind }): ReactElement {
  const navigation = useNavigation();
  const query = useMediaAssets(kind);

  function renderCell({ item: asset }: { item: MediaAsset }): ReactElement {
    const openViewer = (): void => navigation.navigate('MediaViewer', { asset });
    return (
      <View style={styles.cell}>
        {kind === 'audio' ? (
          <AudioCard key={asset.id} asset={asset} onOpen={openViewer} />
        ) : (
          <MediaTile asset={asset} onPress={openViewer} />
        )}
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      items={query.items}
      numColumns={kind === 'audio' ? 1 : 2}
      keyExtractor={({ id }) => id}
      renderItem={renderCell}
      skeleton={<SkeletonList variant="card" count={3} />}
      emptyState={<EmptyState icon={TOOL_LABELS[kind].icon} {...EMPTY_STATES[kind]} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 12, paddingHorizontal: layout.gutter - CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
