import type { ReactElement } from 'react';
import { useDeleteConversation } from '../../api/conversations';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { showErrorToast } from '../../components/toastStore';
import { deleteDraft } from '../../stores/chat/draftStore';
import type { ConversationSummary } from './conversationRows';
import { RenameSheet } from './RenameSheet';
import { shareTranscript } from './shareTranscript';

export type ConversationSheetName = 'menu' | 'rename' | 'delete';

interface ConversationSheetsProps {
  conversation: ConversationSummary;
  openSheet: ConversationSheetName | null;
  onOpenSheetChange: (name: ConversationSheetName | null) => void;
}

/** The long-press menu of a conversation, and the sheets that it leads to. */
export function ConversationSheets({
  conversation,
  openSheet,
  onOpenSheetChange,
}: ConversationSheetsProps): ReactElement {
  const deletion = useDeleteConversation();

  function close(): void {
    deletion.reset();
    onOpenSheetChange(null);
  }

  function deleteConversation(): void {
    deletion.mutate(conversation.id, {
      onSuccess() {
        deleteDraft(conversation.id);
        onOpenSheetChange(null);
      },
    });
  }

  const nonPrivateItems: MenuItem[] = [
    { label: 'Rename', icon: 'create-outline', onPress: () => onOpenSheetChange('rename') },
    {
      label: 'Share',
      icon: 'share-outline',
      onPress: () => void shareTranscript(conversation).catch(showErrorToast),
    },
  ];
  const deleteItem: MenuItem = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => onOpenSheetChange('delete'),
  };

  return (
    <>
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={close}
        title={conversation.title}
        items={conversation.private ? [deleteItem] : [...nonPrivateItems, deleteItem]}
      />
      <RenameSheet isOpen={openSheet === 'rename'} onClose={close} conversation={conversation} />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={close}
        title="Delete this chat?"
        message={`“${conversation.title}” and the files in it will be deleted. This can’t be undone.`}
        confirmLabel="Delete chat"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deleteConversation}
      />
    </>
  );
}
