import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { CreditChip } from '../../components/CreditChip';
import { IconButton } from '../../components/IconButton';
import { NotFoundState } from '../../components/NotFoundState';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { setDraftText } from '../../stores/chat/draftStore';
import { AttachedGoal } from './AttachedGoal';
import { chatParamsSchema, type ChatParams } from './chatParams';
import { Composer } from './composer/Composer';
import { NewChatIntro } from './NewChatIntro';
import { PersonaPicker } from './PersonaPicker';
import { PrivateBanner } from './PrivateBanner';
import { Suggestions } from './Suggestions';
import { Thread } from './thread/Thread';
import { useChat } from './useChat';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const params = chatParamsSchema.parse(route.params ?? {});
  // Navigating to Chat from Chat replaces the params of the mounted screen.
  return <ChatContent key={params.conversationId} params={params} />;
}

function ChatContent({ params }: { params: ChatParams }): ReactElement {
  const chat = useChat(params);
  const inputRef = useRef<TextInput>(null);
  const { conversationId, isEmpty, isPrivate, goalId } = chat;

  function applySuggestion(text: string): void {
    setDraftText(conversationId, text);
    inputRef.current?.focus();
  }

  if (chat.isDeleted) {
    return (
      <PlaceholderScreen>
        <NotFoundState
          icon={isPrivate ? 'lock-closed-outline' : 'chatbubble-outline'}
          title="This chat is gone"
          message={isPrivate ? 'Private chats last 24 hours after their last message.' : undefined}
        />
      </PlaceholderScreen>
    );
  }

  // The composer keeps its position in the tree, and so the keyboard, when the first message is sent.
  return (
    <Screen
      hasHeaderBorder={!isEmpty}
      headerCenter={<PersonaPicker value={chat.persona} onChange={chat.setPersona} />}
      headerRight={
        <>
          {isEmpty && (
            <IconButton
              role="switch"
              aria-checked={isPrivate}
              label="Private chat"
              icon={isPrivate ? 'lock-closed' : 'lock-open-outline'}
              size={22}
              onPress={chat.togglePrivate}
            />
          )}
          <CreditChip />
        </>
      }
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
        {isPrivate && <PrivateBanner expiresAt={chat.conversation?.expiresAt} />}
        {!isEmpty && <AttachedGoal goalId={goalId} />}
        {isEmpty ? <NewChatIntro isPrivate={isPrivate} /> : <Thread chat={chat} />}
        {isEmpty && <AttachedGoal goalId={goalId} onDetach={chat.detachGoal} />}
        <Composer chat={chat} initialToolRequest={params.toolRequest} inputRef={inputRef} />
        {isEmpty && (
          <Suggestions
            conversationId={conversationId}
            goalId={goalId}
            isPrivate={isPrivate}
            onSelect={applySuggestion}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
