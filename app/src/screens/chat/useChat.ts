import { hasErrorCode, type Conversation, type PersonaKey, type ReplyAction } from '@keel/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useUser } from '../../api/account';
import { getCachedConversation } from '../../api/conversations';
import { useMessages, type MessagePage } from '../../api/messages';
import type { PagedQuery } from '../../api/pagedList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { moveDraft } from '../../stores/chat/draftStore';
import { hasExpired } from '../../stores/chat/privateExpiry';
import { useActiveReply } from '../../stores/chat/replyStore';
import { requestReply, type ReplyOptions } from '../../stores/chat/requestReply';
import { useNow } from '../../stores/goals/clock';
import type { ChatParams } from './chatParams';
import { useChatDraft } from './useChatDraft';

export type RequestAction = (
  action: ReplyAction,
  options?: ReplyOptions & { onRejected?(): void },
) => void;

export interface Chat {
  conversationId: string;
  /** Undefined before the first message, and while an uncached conversation loads. */
  conversation: Conversation | undefined;
  messageQuery: PagedQuery<MessagePage>;
  /** True until the first message is sent. */
  isEmpty: boolean;
  isDeleted: boolean;
  isPrivate: boolean;
  goalId: string | null;
  persona: PersonaKey;
  /** False while offline, loading or replying. */
  canRequest: boolean;
  /** Why the latest request was not accepted. */
  requestError: unknown;
  request: RequestAction;
  clearRequestError(): void;
  setPersona(persona: PersonaKey): void;
  togglePrivate(): void;
  detachGoal(): void;
}

export function useChat(params: ChatParams): Chat {
  const [conversationId, setConversationId] = useState(() => params.conversationId ?? randomUUID());
  const [options, setOptions] = useState({ private: false, goalId: params.goalId ?? null });
  const [selectedPersona, setPersona] = useState(params.persona);
  const [requestError, setRequestError] = useState<unknown>(null);
  const defaultPersona = useUser().data?.defaultPersona ?? 'companion';
  const isOnline = useIsOnline();
  const now = useNow();
  const isReplying = useActiveReply(conversationId, () => true) ?? false;
  const messageQuery = useMessages(conversationId, { existsOnServer: !!params.conversationId });

  const conversation =
    messageQuery.data?.pages[0]?.conversation ?? getCachedConversation(conversationId);
  const isNew = !params.conversationId && !conversation;
  const persona = selectedPersona ?? conversation?.persona ?? defaultPersona;
  const { private: isPrivate, goalId } = conversation ?? options;

  useChatDraft({
    conversationId,
    isPrivate,
    hasConversation: conversation !== undefined,
    isBlankChat: !params.conversationId && params.text === undefined && !params.goalId,
    prefilledText: params.text,
  });

  const request: RequestAction = (action, { onRejected, ...replyOptions } = {}) => {
    setRequestError(null);
    const newConversation = isNew ? options : undefined;
    requestReply({ conversationId, persona, newConversation, action }, replyOptions).catch(
      (error: unknown) => {
        setRequestError(error);
        onRejected?.();
      },
    );
  };

  /** Takes a new id, since an unanswered request may have created the old one in the other mode. */
  function togglePrivate(): void {
    const nextConversationId = randomUUID();
    moveDraft(conversationId, nextConversationId);
    setConversationId(nextConversationId);
    setOptions({ ...options, private: !options.private });
  }

  return {
    conversationId,
    conversation,
    messageQuery,
    isEmpty: isNew && !isReplying,
    isDeleted:
      hasErrorCode(messageQuery.error, 'not_found') ||
      (conversation !== undefined && hasExpired(conversation, now)),
    isPrivate,
    goalId,
    persona,
    canRequest: isOnline && !isReplying && (isNew || messageQuery.data !== undefined),
    requestError,
    request,
    clearRequestError: () => setRequestError(null),
    setPersona,
    togglePrivate,
    detachGoal: () => setOptions({ ...options, goalId: null }),
  };
}
