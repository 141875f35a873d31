import type { SavedPrompt } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useDeletePrompt } from '../../api/prompts';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { copyText } from '../../components/copyText';
import { MenuSheet } from '../../components/MenuSheet';
import { showErrorToast } from '../../components/toastStore';
import { getServices } from '../../services/services';

interface PromptMenuProps {
  prompt: SavedPrompt;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function PromptMenu({ prompt, isOpen, onClose, onDeleted }: PromptMenuProps): ReactElement {
  const navigation = useNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deletePrompt = useDeletePrompt();

  function closeConfirmation(): void {
    setIsConfirmingDelete(false);
    deletePrompt.reset();
  }

  function handleDeleted(): void {
    closeConfirmation();
    onDeleted?.();
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={prompt.title}
        items={[
          {
            label: 'Use in a new chat',
            icon: 'chatbubble-outline',
            onPress: () => navigation.navigate('Chat', { text: prompt.body }),
          },
          { label: 'Copy', icon: 'copy-outline', onPress: () => void copyText(prompt.body) },
          {
            label: 'Share',
            icon: 'share-outline',
            onPress: () => void getServices().sharing.shareText(prompt.body).catch(showErrorToast),
          },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        onClose={closeConfirmation}
        title="Delete this prompt?"
        message={`“${prompt.title}” will be removed from your Library. This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        isLoading={deletePrompt.isPending}
        error={deletePrompt.error}
        onConfirm={() => deletePrompt.mutate(prompt.id, { onSuccess: handleDeleted })}
      />
    </>
  );
}
