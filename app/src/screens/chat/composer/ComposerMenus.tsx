import type { ToolRequest } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { AttachmentSheet } from '../../../components/tools/attachments/AttachmentSheet';
import type { AttachmentDraft } from '../../../components/tools/attachments/useAttachments';
import { ToolSheet } from '../../../components/tools/picker/ToolSheet';
import { Touchable } from '../../../components/Touchable';

interface ComposerMenusProps {
  attachmentDraft: AttachmentDraft;
  toolRequest: ToolRequest;
  onToolRequestChange: (toolRequest: ToolRequest) => void;
}

/** The Attach and Tools buttons, with their sheets. */
export function ComposerMenus({
  attachmentDraft,
  toolRequest,
  onToolRequestChange,
}: ComposerMenusProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'attachments' | 'tools' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="add"
        label="Attach"
        color="textSecondary"
        onPress={() => setOpenSheet('attachments')}
      />
      <Touchable aria-label="Tools" onPress={() => setOpenSheet('tools')} style={styles.tools}>
        <Icon name="options-outline" size={18} color="textSecondary" />
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
          Tools
        </Text>
      </Touchable>
      <AttachmentSheet
        isOpen={openSheet === 'attachments'}
        onClose={closeSheet}
        draft={attachmentDraft}
      />
      <ToolSheet
        isOpen={openSheet === 'tools'}
        onClose={closeSheet}
        value={toolRequest}
        onChange={onToolRequestChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
});
