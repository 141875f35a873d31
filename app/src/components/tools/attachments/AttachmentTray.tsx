import { partition } from 'es-toolkit/array/partition';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import { createThemedStyles, radii } from '../../../theme';
import { ErrorText } from '../../ErrorText';
import { IconButton } from '../../IconButton';
import { IconTile } from '../../IconTile';
import { ProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';
import { describeAttachment } from './describeAttachment';
import type { AttachmentDraft, Upload } from './useAttachments';

/** The files of the message being composed, and the cause of the first failure among them. */
export function AttachmentTray({ draft }: { draft: AttachmentDraft }): ReactElement | null {
  const styles = useStyles();
  if (draft.uploads.length === 0) return null;
  const [failureMessage] = draft.uploads.flatMap(({ fileName, state }) =>
    state.status === 'failed' ? [`${fileName}: ${getErrorMessage(state.error)}`] : [],
  );
  // Failed files come first, so that the controls that unblock Send need no scrolling.
  const uploads = partition(draft.uploads, ({ state }) => state.status === 'failed').flat();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tray}
      >
        {uploads.map((upload) => (
          <UploadTile key={upload.id} upload={upload} onRemove={() => draft.remove([upload.id])} />
        ))}
      </ScrollView>
      <ErrorText message={failureMessage} style={styles.failure} />
    </View>
  );
}

function UploadTile({ upload, onRemove }: { upload: Upload; onRemove: () => void }): ReactElement {
  const styles = useStyles();
  const { fileName, previewUri, state } = upload;
  const hasFailed = state.status === 'failed';
  return (
    <View style={[styles.tile, hasFailed && styles.failedTile]}>
      {previewUri && !hasFailed ? (
        <Image source={previewUri} cachePolicy="none" alt="" style={styles.preview} />
      ) : (
        <IconTile
          icon={hasFailed ? 'alert-circle-outline' : 'document-text-outline'}
          tone={hasFailed ? 'danger' : 'accent'}
        />
      )}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        {state.status === 'uploading' ? (
          <ProgressBar label={`Uploading ${fileName}`} progress={state.progress} color="accent" />
        ) : (
          <Text variant="caption" color={hasFailed ? 'danger' : 'textSecondary'} numberOfLines={1}>
            {hasFailed ? 'Not attached' : describeAttachment(state.attachment)}
          </Text>
        )}
      </View>
      {hasFailed && state.retry && (
        <IconButton icon="refresh" label={`Retry ${fileName}`} size={18} onPress={state.retry} />
      )}
      <IconButton
        icon="close"
        label={`Remove ${fileName}`}
        size={18}
        color="textSecondary"
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tray: { gap: 8, paddingHorizontal: 10, paddingTop: 10 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingVertical: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  failedTile: { borderColor: colors.danger },
  preview: { width: 40, height: 40, borderRadius: radii.tile },
  text: { width: 112, gap: 2, marginLeft: 8 },
  failure: { paddingHorizontal: 16, paddingTop: 8 },
}));
