import type { ReactElement } from 'react';
import { MenuSheet } from '../../MenuSheet';
import type { AttachmentDraft } from './useAttachments';

interface AttachmentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  draft: AttachmentDraft;
}

export function AttachmentSheet({ draft, ...props }: AttachmentSheetProps): ReactElement {
  return (
    <MenuSheet
      {...props}
      title="Attach"
      items={[
        {
          label: 'Photos',
          description: 'From your photo library',
          icon: 'images-outline',
          onPress: draft.addPhotos,
        },
        {
          label: 'Files',
          description: 'A PDF or text file, up to 10 MB',
          icon: 'document-outline',
          onPress: draft.addDocuments,
        },
      ]}
    />
  );
}
