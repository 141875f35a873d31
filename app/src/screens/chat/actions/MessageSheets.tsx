import type { Message } from '@keel/core';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useAppConfig } from '../../../api/account';
import { useSavePrompt } from '../../../api/prompts';
import { copyText } from '../../../components/copyText';
import { formatCredits } from '../../../components/formatCredits';
import { GoalPickerSheet } from '../../../components/goals/GoalPickerSheet';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { showErrorToast, showToast } from '../../../components/toastStore';
import { useGoals } from '../../../stores/goals/goalHooks';
import type { Chat } from '../useChat';
import { EditMessageSheet } from './EditMessageSheet';
import { ReportSheet } from './ReportSheet';
import { SelectTextSheet } from './SelectTextSheet';

export type MessageSheetName = 'menu' | 'select' | 'goal' | 'edit' | 'report';

export type OpenMessageSheet = (name: MessageSheetName, message: Message) => void;

interface MessageSheetsProps {
  chat: Chat;
  message: Message;
  /** The whole thread, oldest first. */
  messages: Message[];
  openSheet: MessageSheetName | null;
  onOpenSheetChange: (name: MessageSheetName | null) => void;
}

/** The long-press menu of a message, and the sheets that it leads to. */
export function MessageSheets({
  chat,
  message,
  messages,
  openSheet,
  onOpenSheetChange,
}: MessageSheetsProps): ReactElement {
  const textPrice = useAppConfig().data?.creditCosts.text;
  const savePrompt = useSavePrompt();
  const hasActiveGoals = useGoals('active').length > 0;
  const { id: messageId, text } = message;
  const isReply = message.role === 'assistant';
  const canRequest = chat.canRequest && message.status !== 'pending';
  const lastReply = messages.at(-1);
  const isLastUserMessage = messages.findLast(({ role }) => role === 'user')?.id === messageId;
  // The price of a voiceover depends on its text and mode, so it could not be shown beforehand.
  const isEditable = isLastUserMessage && lastReply?.tool !== 'audio';
  const close = (): void => onOpenSheetChange(null);

  function saveAsPrompt(): void {
    savePrompt
      .mutateAsync({ body: text })
      .then(() => showToast('Saved to your prompts'), showErrorToast);
  }

  function extractTasks(goalId: string | null): void {
    chat.request({ type: 'extract_tasks', messageId, goalId });
  }

  const textItems: MenuItem[] = [
    { label: 'Copy', icon: 'copy-outline', onPress: () => void copyText(text) },
    { label: 'Select text', icon: 'text-outline', onPress: () => onOpenSheetChange('select') },
    { label: 'Save as prompt', icon: 'bookmark-outline', onPress: saveAsPrompt },
    {
      label: 'Turn into tasks',
      description: textPrice === undefined ? undefined : formatCredits(textPrice),
      icon: 'checkbox-outline',
      disabled: !canRequest,
      onPress: () => (hasActiveGoals ? onOpenSheetChange('goal') : extractTasks(null)),
    },
  ];
  const replyItems: MenuItem[] = [
    {
      label: 'Regenerate',
      description: formatCredits(message.price),
      icon: 'refresh-outline',
      disabled: !canRequest,
      onPress: () => chat.request({ type: 'regenerate', messageId }),
    },
    { label: 'Report', icon: 'alert-circle-outline', onPress: () => onOpenSheetChange('report') },
  ];
  const editItem: MenuItem = {
    label: 'Edit and resend',
    icon: 'create-outline',
    disabled: !canRequest || lastReply?.status === 'pending',
    onPress: () => onOpenSheetChange('edit'),
  };

  return (
    <>
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={close}
        title={isReply ? 'Reply' : 'Your message'}
        items={compact([
          isEditable && editItem,
          ...(text === '' ? [] : textItems),
          ...(isReply ? replyItems : []),
        ])}
      />
      <SelectTextSheet isOpen={openSheet === 'select'} onClose={close} text={text} />
      <ReportSheet isOpen={openSheet === 'report'} onClose={close} messageId={messageId} />
      <GoalPickerSheet
        isOpen={openSheet === 'goal'}
        onClose={close}
        title="Which goal are these for?"
        selectedGoalId={chat.goalId ?? undefined}
        onSelect={extractTasks}
      />
      {isEditable && lastReply && (
        <EditMessageSheet
          key={messageId}
          isOpen={openSheet === 'edit'}
          onClose={close}
          chat={chat}
          message={message}
          price={lastReply.price}
        />
      )}
    </>
  );
}
