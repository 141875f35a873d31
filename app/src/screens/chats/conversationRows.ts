import type { Conversation, TitleIndexEntry } from '@keel/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** A conversation from the list, or a search result, which has only the indexed fields. */
export type ConversationSummary = TitleIndexEntry & Partial<Conversation>;

/** A string is the title of a section. */
export type ConversationListRow = string | ConversationSummary;

function getSectionTitle(lastMessageAt: string, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, lastMessageAt);
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < 7) return 'This week';
  if (ageInDays < 30) return 'Last 30 days';
  return format(lastMessageAt, isSameYear(lastMessageAt, now) ? 'MMMM' : 'MMMM yyyy');
}

/** Puts a section title before each run of `conversations`, which are sorted newest first. */
export function addSectionTitles(
  conversations: ConversationSummary[],
  now: Date,
): ConversationListRow[] {
  const rows: ConversationListRow[] = [];
  let currentTitle: string | undefined;
  for (const conversation of conversations) {
    const title = getSectionTitle(conversation.lastMessageAt, now);
    if (title !== currentTitle) rows.push(title);
    currentTitle = title;
    rows.push(conversation);
  }
  return rows;
}
