import { useState, type ReactElement } from 'react';
import { useDeleteAllMemoryItems } from '../../api/memory';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';

export function DeleteAllButton({ isVisible }: { isVisible: boolean }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAll = useDeleteAllMemoryItems();

  function closeSheet(): void {
    setIsConfirming(false);
    deleteAll.reset();
  }

  return (
    <>
      {isVisible && (
        <IconButton
          icon="trash-outline"
          label="Delete all memories"
          size={20}
          color="textSecondary"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title="Delete all memories?"
        message="Keel will forget everything here, including what you pinned. Your chats and goals stay. This can’t be undone."
        confirmLabel="Delete all"
        isDestructive
        isLoading={deleteAll.isPending}
        error={deleteAll.error}
        onConfirm={() => deleteAll.mutate(undefined, { onSuccess: closeSheet })}
      />
    </>
  );
}
