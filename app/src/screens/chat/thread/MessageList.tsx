import type { Message } from '@keel/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MessagePage } from '../../../api/messages';
import type { PagedQuery } from '../../../api/pagedList';
import { IconButton } from '../../../components/IconButton';
import { NextPageStatus } from '../../../components/PagedList';
import { createThemedStyles, layout, radii } from '../../../theme';
import type { OpenMessageSheet } from '../actions/MessageSheets';
import type { RequestAction } from '../useChat';
import { Reply } from './Reply';
import { useFollowLatest } from './useFollowLatest';
import { UserMessage } from './UserMessage';

/** FlashList opens at the top of a row, so an empty last row makes it open at the very end. */
const END_ROW = { id: 'end', role: 'end' } as const;

type Row = Message | typeof END_ROW;

interface MessageListProps {
  /** Oldest first. */
  messages: Message[];
  query: PagedQuery<MessagePage>;
  /** Id of the request that the user has just made, until it is acknowledged. */
  pendingRequestId: string | undefined;
  canRequest: boolean;
  onRequest: RequestAction;
  onOpenSheet: OpenMessageSheet;
}

export function MessageList({
  messages,
  query,
  pendingRequestId,
  canRequest,
  onRequest,
  onOpenSheet,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Row>>(null);
  const { isFollowing, follow, scrollProps } = useFollowLatest(() =>
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
  );

  // A reply that starts on this screen is the list's footer, which grows without laying out any row.
  const lastMessage = messages.at(-1);
  const [openingMessageId] = useState(pendingRequestId ? undefined : lastMessage?.id);
  const hasFooterReply = lastMessage?.role === 'assistant' && lastMessage.id !== openingMessageId;
  const rows: Row[] = [...(hasFooterReply ? messages.slice(0, -1) : messages), END_ROW];
  const [initialScrollIndex] = useState(pendingRequestId ? undefined : rows.length - 1);

  const hasJustSent = pendingRequestId !== undefined && pendingRequestId === lastMessage?.id;
  const followSentMessage = useEffectEvent(follow);
  useEffect(() => {
    if (hasJustSent) followSentMessage();
  }, [hasJustSent]);

  // The keys keep the state of one message's cards out of a recycled row.
  function renderRow({ item }: { item: Row }): ReactElement {
    if (item.role === 'end') return <View style={styles.endRow} />;
    if (item.role === 'user') {
      return <UserMessage key={item.id} message={item} onOpenSheet={onOpenSheet} />;
    }
    return (
      <Reply
        key={item.id}
        message={item}
        canRequest={canRequest}
        onRequest={onRequest}
        onOpenSheet={onOpenSheet}
      />
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialScrollIndex}
        onStartReached={query.isFetchNextPageError ? undefined : query.fetchNextPage}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          query.hasNextPage ? (
            <View style={styles.olderMessagesStatus}>
              <NextPageStatus query={query} />
            </View>
          ) : null
        }
        ListFooterComponent={hasFooterReply ? renderRow({ item: lastMessage }) : null}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...scrollProps}
      />
      {!isFollowing && (
        <IconButton
          icon="arrow-down"
          label="Jump to latest"
          size={20}
          onPress={follow}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

function getRowKey({ id }: Row): string {
  return id;
}

function getRowType({ role }: Row): string {
  return role;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: layout.gutter, paddingBottom: 20 },
  endRow: { height: 1 },
  olderMessagesStatus: { minHeight: 60 },
  jumpButton: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
