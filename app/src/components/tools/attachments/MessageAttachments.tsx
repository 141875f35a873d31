import type { Attachment, Message } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getCachedConversation } from '../../../api/conversations';
import { buildFileName } from '../../../formatting/fileName';
import { createThemedStyles, radii } from '../../../theme';
import { Card } from '../../Card';
import { IconTile } from '../../IconTile';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { StoredImage } from '../StoredImage';
import { useShareFile } from '../useShareFile';
import { describeAttachment } from './describeAttachment';

/** The files of a sent message. A photo opens in a sheet, a document in the system's share sheet. */
export function MessageAttachments({ message }: { message: Message }): ReactElement | null {
  const styles = useStyles();
  if (message.attachments.length === 0) return null;
  // A conversation that is not known yet may be private.
  const isPrivate = getCachedConversation(message.conversationId)?.private ?? true;
  return (
    <View style={styles.attachments}>
      {message.attachments.map((attachment) =>
        attachment.kind === 'image' ? (
          <PhotoAttachment key={attachment.id} attachment={attachment} isPrivate={isPrivate} />
        ) : (
          <DocumentAttachment key={attachment.id} attachment={attachment} />
        ),
      )}
    </View>
  );
}

interface PhotoAttachmentProps {
  attachment: Attachment;
  isPrivate: boolean;
}

function PhotoAttachment({ attachment, isPrivate }: PhotoAttachmentProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { id, fileName } = attachment;
  const imageProps = { file: { type: 'attachment', id }, isPrivate, label: fileName } as const;
  return (
    <>
      <Touchable aria-label={`Open ${fileName}`} onPress={() => setIsOpen(true)}>
        <StoredImage {...imageProps} style={styles.thumbnail} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={fileName}>
        <StoredImage {...imageProps} contentFit="contain" style={styles.photo} />
      </Sheet>
    </>
  );
}

function DocumentAttachment({ attachment }: { attachment: Attachment }): ReactElement {
  const styles = useStyles();
  const share = useShareFile();
  const { id, kind, fileName, mimeType } = attachment;

  function shareDocument(): void {
    const [, title = fileName, extension = 'txt'] = /^(.*)\.(\w{1,10})$/.exec(fileName) ?? [];
    share.mutate({
      file: { type: 'attachment', id },
      fileName: buildFileName(title, kind === 'pdf' ? 'pdf' : extension),
      mimeType,
    });
  }

  return (
    <Card aria-label={`Open ${fileName}`} onPress={shareDocument} style={styles.document}>
      <IconTile icon="document-text-outline" tone="accent" />
      <View style={styles.documentText}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {share.isPending ? 'Opening…' : describeAttachment(attachment)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attachments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 8,
    width: '100%',
  },
  thumbnail: {
    width: 112,
    height: 112,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  photo: { aspectRatio: 3 / 4 },
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '82%',
    padding: 8,
    paddingRight: 16,
  },
  documentText: { flexShrink: 1 },
}));
