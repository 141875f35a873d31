import type { Message } from '@keel/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { QueryContent } from '../../../components/QueryContent';
import { Skeleton } from '../../../components/Skeleton';
import { resumeReply } from '../../../stores/chat/pollReply';
import { useActiveReply } from '../../../stores/chat/replyStore';
import { layout, radii } from '../../../theme';
import { MessageSheets, type MessageSheetName } from '../actions/MessageSheets';
import type { Chat } from '../useChat';
import { buildThread } from './buildThread';
import { MessageList } from './MessageList';

/** The messages of a chat, with their loading states and long-press sheets. */
export function Thread({ chat }: { chat: Chat }): ReactElement {
  const { conversationId, messageQuery } = chat;
  const pendingRequest = useActiveReply(conversationId, (reply) => reply.pendingRequest);
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  const [openSheet, setOpenSheet] = useState<MessageSheetName | null>(null);

  const storedMessages = messageQuery.items;
  const messages = buildThread(storedMessages, pendingRequest);

  useEffect(() => storedMessages.forEach(resumeReply), [storedMessages]);

  function openMessageSheet(name: MessageSheetName, message: Message): void {
    Keyboard.dismiss();
    setSelectedMessage(message);
    setOpenSheet(name);
  }

  if (messages.length === 0) {
    return (
      <View style={styles.placeholder}>
        <QueryContent query={messageQuery} skeleton={<ThreadSkeleton />}>
          {() => null}
        </QueryContent>
      </View>
    );
  }

  return (
    <>
      <MessageList
        messages={messages}
        query={messageQuery}
        pendingRequestId={pendingRequest?.request.requestId}
        canRequest={chat.canRequest}
        onRequest={chat.request}
        onOpenSheet={openMessageSheet}
      />
      {selectedMessage && (
        <MessageSheets
          chat={chat}
          message={selectedMessage}
          messages={messages}
          openSheet={openSheet}
          onOpenSheetChange={setOpenSheet}
        />
      )}
    </>
  );
}

function ThreadSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <View style={styles.skeletonBubble}>
        <Skeleton width="65%" height={48} radius={radii.bubble} />
      </View>
      <Skeleton width="30%" height={12} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, overflow: 'hidden' },
  skeleton: { gap: 12, padding: layout.gutter },
  skeletonBubble: { alignItems: 'flex-end', paddingBottom: 8 },
});
