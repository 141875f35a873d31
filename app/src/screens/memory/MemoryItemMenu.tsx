import type { ListedMemoryItem } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useDeleteMemoryItem, usePinMemoryItem } from '../../api/memory';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { showErrorToast, showToast } from '../../components/toastStore';
import { MemoryEditorSheet } from './MemoryEditorSheet';

interface MemoryItemMenuProps {
  item: ListedMemoryItem;
  isOpen: boolean;
  onClose: () => void;
}

/** The actions of one item, with the sheets that they open. */
export function MemoryItemMenu({ item, isOpen, onClose }: MemoryItemMenuProps): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'editor' | 'delete' | null>(null);
  const pinItem = usePinMemoryItem();
  const deleteItem = useDeleteMemoryItem();
  const { id: itemId, pinned, sourceConversationId, sourceConversationTitle } = item;

  function closeSheet(): void {
    setOpenSheet(null);
    deleteItem.reset();
  }

  function togglePinned(): void {
    pinItem
      .mutateAsync({ itemId, pinned: !pinned })
      .then(() => showToast(pinned ? 'Unpinned' : 'Pinned to the top'), showErrorToast);
  }

  const menuItems: MenuItem[] = [
    { label: 'Edit', icon: 'create-outline', onPress: () => setOpenSheet('editor') },
    {
      label: pinned ? 'Unpin' : 'Pin',
      description: pinned ? undefined : 'Keel will always keep it in mind',
      icon: 'pin-outline',
      onPress: togglePinned,
    },
  ];
  if (sourceConversationId && sourceConversationTitle) {
    menuItems.push({
      label: 'Open the chat',
      description: sourceConversationTitle,
      icon: 'chatbubble-outline',
      onPress: () => navigation.navigate('Chat', { conversationId: sourceConversationId }),
    });
  }
  menuItems.push({
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => setOpenSheet('delete'),
  });

  return (
    <>
      <MenuSheet isOpen={isOpen} onClose={onClose} title={item.text} items={menuItems} />
      {openSheet === 'editor' && <MemoryEditorSheet item={item} onClosed={closeSheet} />}
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title="Delete this memory?"
        message="Keel will forget it. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        isLoading={deleteItem.isPending}
        error={deleteItem.error}
        onConfirm={() => deleteItem.mutate(itemId, { onSuccess: closeSheet })}
      />
    </>
  );
}
