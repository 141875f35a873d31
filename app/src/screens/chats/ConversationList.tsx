import { keyBy } from 'es-toolkit/array/keyBy';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { useConversations } from '../../api/conversations';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { SectionLabel } from '../../components/SectionLabel';
import { hasExpired } from '../../stores/chat/privateExpiry';
import { useTitleSearch } from '../../stores/chat/titleIndex';
import { useNow } from '../../stores/goals/clock';
import { ConversationRow } from './ConversationRow';
import {
  addSectionTitles,
  type ConversationListRow,
  type ConversationSummary,
} from './conversationRows';
import { ConversationSheets, type ConversationSheetName } from './ConversationSheets';

const SEARCH_DELAY_MS = 150;

interface ConversationListProps {
  searchText?: string;
  includesPrivate: boolean;
  /** Shown above the conversations, except during a search. */
  header?: ReactElement;
}

/** The user's conversations by recency, or those whose title matches `searchText`. */
export function ConversationList({
  searchText = '',
  includesPrivate,
  header,
}: ConversationListProps): ReactElement {
  const now = useNow();
  const query = useConversations();
  const [debouncedSearchText] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const search = useTitleSearch(debouncedSearchText);
  const [selectedConversation, setSelectedConversation] = useState<ConversationSummary>();
  const [openSheet, setOpenSheet] = useState<ConversationSheetName | null>(null);

  const conversations = query.items.filter(
    (item) => !item.private || (includesPrivate && !hasExpired(item, now)),
  );
  const conversationsById = keyBy(conversations, ({ id }) => id);
  const matches = search.entries?.map((entry) => conversationsById[entry.id] ?? entry);

  function openMenu(conversation: ConversationSummary): void {
    setSelectedConversation(conversation);
    setOpenSheet('menu');
  }

  return (
    <>
      <PagedList<ConversationListRow>
        // The index covers every conversation, so a search has no further pages.
        query={matches ? { ...query, hasNextPage: false } : query}
        items={matches ?? addSectionTitles(conversations, now)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel>{item}</SectionLabel>
          ) : (
            <ConversationRow conversation={item} onOpenMenu={openMenu} />
          )
        }
        ListHeaderComponent={matches ? null : header}
        emptyState={
          matches ? (
            <QueryContent query={search.sync}>
              {() => (
                <EmptyState
                  icon="search-outline"
                  tone="neutral"
                  title="No chats found"
                  message="Search looks at chat names. Try another word."
                />
              )}
            </QueryContent>
          ) : (
            <EmptyState
              icon="chatbubbles-outline"
              title="Start your first conversation."
              message="Bring an idea, a messy to-do list or something you’re stuck on."
            />
          )
        }
      />
      {selectedConversation && (
        <ConversationSheets
          conversation={selectedConversation}
          openSheet={openSheet}
          onOpenSheetChange={setOpenSheet}
        />
      )}
    </>
  );
}
