import { useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fetchFileUrl, invalidateFileLink, type StoredFile } from '../../api/fileLinks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { deleteCachedImage, getCachedImageUri } from '../../storage/imageCache';
import { durations, useTheme } from '../../theme';
import { Icon } from '../Icon';

const MAX_ATTEMPT_COUNT = 2;

interface StoredImageProps {
  file: StoredFile;
  /** A private image is never written to the disk cache. */
  isPrivate: boolean;
  label: string;
  contentFit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
}

/** Shows a stored image from the disk cache, or through its link, which is renewed if it fails. */
export function StoredImage(props: StoredImageProps): ReactElement {
  // The key keeps the state of one image out of a recycled row.
  return <ImageLoader key={props.file.id} {...props} />;
}

function ImageLoader({
  file,
  isPrivate,
  label,
  contentFit,
  style,
}: StoredImageProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [failureCount, setFailureCount] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const { data: uri, isError } = useQuery({
    queryKey: ['imageUri', file, failureCount],
    queryFn: async () => (await getCachedImageUri(file.id)) ?? fetchFileUrl(file),
    enabled: failureCount < MAX_ATTEMPT_COUNT,
    // The disk cache is readable offline. Only a query without data runs again, on reconnection.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 60_000,
  });
  const hasFailed = isError || failureCount === MAX_ATTEMPT_COUNT;

  async function handleError(): Promise<void> {
    invalidateFileLink(file);
    await deleteCachedImage(file.id);
    setFailureCount(failureCount + 1);
  }

  return (
    <View style={[styles.frame, style]}>
      {hasFailed && (
        <View accessible role="img" aria-label="This image couldn’t be loaded">
          <Icon
            name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
            size={28}
            color="textMuted"
          />
        </View>
      )}
      {!hasFailed && !isLoaded && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {uri && (
        <Image
          accessible
          accessibilityLabel={label}
          // The key outlasts the link, which differs on each renewal.
          source={{ uri, cacheKey: file.id }}
          cachePolicy={isPrivate || uri.startsWith('file:') ? 'memory' : 'memory-disk'}
          contentFit={contentFit}
          // A zoomed image needs its full resolution.
          allowDownscaling={contentFit !== 'contain'}
          transition={durations.fast}
          onLoad={() => setIsLoaded(true)}
          onError={() => void handleError()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
