import { useEffect, useState } from 'react';
import {
  resumeNewChatDraft,
  setDraftScope,
  setDraftText,
  type DraftScope,
} from '../../stores/chat/draftStore';

interface DraftOptions {
  conversationId: string;
  isPrivate: boolean;
  hasConversation: boolean;
  /** True for a new chat without prefilled text or an attached goal. */
  isBlankChat: boolean;
  prefilledText: string | undefined;
}

/** Fills the draft when the chat opens, and keeps its storage scope current. */
export function useChatDraft(options: DraftOptions): void {
  const { conversationId, isBlankChat, prefilledText } = options;
  const [initialId] = useState(conversationId);
  const scope = getDraftScope(options);

  useEffect(() => {
    if (prefilledText !== undefined) setDraftText(initialId, prefilledText);
    if (isBlankChat) resumeNewChatDraft(initialId);
  }, [initialId, prefilledText, isBlankChat]);

  useEffect(() => {
    if (scope) setDraftScope(conversationId, scope);
  }, [conversationId, scope]);
}

/** Returns undefined to keep the current scope, which is `memory` unless a draft was stored. */
function getDraftScope(options: DraftOptions): DraftScope | undefined {
  if (options.isPrivate) return 'memory';
  if (options.hasConversation) return 'conversation';
  return options.isBlankChat ? 'new_chat' : undefined;
}
