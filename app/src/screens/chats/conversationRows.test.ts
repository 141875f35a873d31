import { buildConversation } from '../../../testing/records';
import { addSectionTitles } from './conversationRows';

const NOW = new Date('2027-03-10T00:30:00.000Z');

function getSectionTitles(...dates: string[]) {
  const conversations = dates.map((date) =>
    buildConversation({ lastMessageAt: `${date}T00:10:00.000Z` }),
  );
  return addSectionTitles(conversations, NOW).filter((row) => typeof row === 'string');
}

it.each([
  ['2027-03-10', 'Today'],
  ['2027-03-09', 'Yesterday'],
  ['2027-03-04', 'This week'],
  ['2027-03-03', 'Last 30 days'],
  ['2027-01-15', 'January'],
  ['2026-12-31', 'December 2026'],
])('puts a conversation of %s under "%s"', (date, expectedTitle) => {
  expect(getSectionTitles(date)).toEqual([expectedTitle]);
});

it('adds one title for consecutive conversations of a section', () => {
  expect(getSectionTitles('2027-03-06', '2027-03-05')).toEqual(['This week']);
});
