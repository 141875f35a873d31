import { messageTextSchema, type Message } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { formatCredits } from '../../../components/formatCredits';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useActiveReply } from '../../../stores/chat/replyStore';
import type { Chat } from '../useChat';

interface EditMessageSheetProps {
  isOpen: boolean;
  onClose: () => void;
  chat: Chat;
  message: Message;
  price: number;
}

/** The edited text outlives the sheet, so closing it or a blocked request loses nothing. */
export function EditMessageSheet({
  chat,
  message,
  price,
  ...props
}: EditMessageSheetProps): ReactElement {
  const [text, setText] = useState(message.text);
  const isSending = useActiveReply(chat.conversationId, (reply) => reply.pendingRequest !== null);
  const limitMessage = messageTextSchema.safeParse(text).error?.issues[0]?.message;
  const requestMessage = chat.requestError ? getErrorMessage(chat.requestError) : undefined;

  function resend(): void {
    chat.request({ type: 'edit', messageId: message.id, text }, { onAccepted: props.onClose });
  }

  return (
    <Sheet
      {...props}
      title="Edit and resend"
      footer={
        <Button
          label={`Resend · ${formatCredits(price)}`}
          isLoading={isSending}
          disabled={!chat.canRequest || !!limitMessage || text.trim() === ''}
          onPress={resend}
        />
      }
    >
      <TextField
        label="Your message"
        hint="The new reply replaces the current one."
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        error={limitMessage ?? requestMessage}
      />
    </Sheet>
  );
}
