import { calculatePrice, getToolInputError, messageTextSchema, type ToolRequest } from '@keel/core';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { useAppConfig } from '../../../api/account';
import { ErrorText } from '../../../components/ErrorText';
import { formatCredits } from '../../../components/formatCredits';
import { Text } from '../../../components/Text';
import { AttachmentTray } from '../../../components/tools/attachments/AttachmentTray';
import { useAttachments } from '../../../components/tools/attachments/useAttachments';
import { ToolChip } from '../../../components/tools/picker/ToolChip';
import { getToolPlaceholder } from '../../../components/tools/toolLabels';
import {
  confirmSentDraft,
  markDraftSent,
  restoreSentDraft,
  setDraftText,
  useDraftText,
} from '../../../stores/chat/draftStore';
import { useActiveReply } from '../../../stores/chat/replyStore';
import { createThemedStyles, noOutline, typography, useTheme } from '../../../theme';
import type { Chat } from '../useChat';
import { ComposerFrame } from './ComposerFrame';
import { ComposerMenus } from './ComposerMenus';
import { RequestErrorNotice } from './RequestErrorNotice';
import { SendButton } from './SendButton';

const NO_TOOL: ToolRequest = { tool: 'none' };

interface ComposerProps {
  chat: Chat;
  initialToolRequest?: ToolRequest;
  inputRef: Ref<TextInput>;
}

export function Composer({
  chat,
  initialToolRequest = NO_TOOL,
  inputRef,
}: ComposerProps): ReactElement {
  const { conversationId } = chat;
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const creditCosts = useAppConfig().data?.creditCosts;
  const text = useDraftText(conversationId);
  const isReplying = useActiveReply(conversationId, () => true) ?? false;
  const [toolRequest, setToolRequest] = useState(initialToolRequest);
  const [isFocused, setIsFocused] = useState(false);
  const attachmentDraft = useAttachments();
  const { attachments, uploads } = attachmentDraft;
  const isSendingAttachments = useActiveReply(
    conversationId,
    (reply) => !!reply.pendingRequest?.attachments.length,
  );

  const limitMessage =
    messageTextSchema.safeParse(text).error?.issues[0]?.message ??
    getToolInputError(toolRequest, text, uploads.length);
  const hasContent = text.trim() !== '' || attachments.length > 0;
  const canSend = chat.canRequest && !limitMessage && hasContent && attachmentDraft.isReady;
  const defaultPlaceholder = chat.isPrivate ? 'Message Keel privately' : 'Message Keel';

  function send(): void {
    const attachmentIds = attachments.map(({ id }) => id);
    markDraftSent(conversationId);
    chat.request(
      { type: 'send', text: text.trim(), toolRequest, attachmentIds },
      {
        attachments,
        onAccepted() {
          confirmSentDraft(conversationId);
          setToolRequest(NO_TOOL);
          attachmentDraft.remove(attachmentIds);
        },
        onRejected: () => restoreSentDraft(conversationId),
      },
    );
  }

  return (
    <View style={styles.composer}>
      {chat.requestError !== null && (
        <RequestErrorNotice error={chat.requestError} onDismiss={chat.clearRequestError} />
      )}
      <ComposerFrame isFocused={isFocused} isReplying={isReplying} isPrivate={chat.isPrivate}>
        {!isSendingAttachments && <AttachmentTray draft={attachmentDraft} />}
        <ToolChip toolRequest={toolRequest} onRemove={() => setToolRequest(NO_TOOL)} />
        <TextInput
          ref={inputRef}
          multiline
          aria-label="Message"
          placeholder={getToolPlaceholder(toolRequest) ?? defaultPlaceholder}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          value={text}
          onChangeText={(nextText) => setDraftText(conversationId, nextText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <ErrorText message={limitMessage} style={styles.limit} />
        <View style={styles.toolbar}>
          <ComposerMenus
            attachmentDraft={attachmentDraft}
            toolRequest={toolRequest}
            onToolRequestChange={setToolRequest}
          />
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.4}
            style={styles.price}
          >
            {creditCosts && formatCredits(calculatePrice(creditCosts, toolRequest, text))}
          </Text>
          <SendButton conversationId={conversationId} canSend={canSend} onSend={send} />
        </View>
      </ComposerFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 },
  input: {
    ...typography.body,
    ...noOutline,
    color: colors.text,
    minHeight: 40,
    maxHeight: 160,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 4,
    textAlignVertical: 'top',
  },
  limit: { paddingHorizontal: 16, paddingTop: 4 },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingBottom: 4 },
  price: { marginLeft: 'auto', paddingHorizontal: 8 },
}));
