import type { MediaAsset } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { StoredImage } from '../../components/tools/StoredImage';

const MAX_SCALE = 4;

/** Fills its parent, and zooms on a pinch or a double tap. */
export function ZoomableImage({ asset }: { asset: MediaAsset }): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ResumableZoom maxScale={MAX_SCALE}>
        <StoredImage
          file={{ type: 'media', id: asset.id }}
          isPrivate={asset.private}
          label={asset.prompt}
          contentFit="contain"
          style={{ width: frame?.width, height: frame?.height }}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
