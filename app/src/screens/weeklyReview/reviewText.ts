import type { CompletionRate, WeeklyReview } from '@keel/core';

export function describeCompletionRate({ completedCount, overdueCount }: CompletionRate): string {
  if (completedCount + overdueCount === 0) return 'Nothing done or overdue';
  return overdueCount > 0
    ? `${completedCount} done, ${overdueCount} overdue`
    : `${completedCount} done`;
}

/** Returns the draft that "Discuss with assistant" puts in the composer. */
export function buildReviewDraft({ total, goals }: WeeklyReview): string {
  return [
    `Let’s review my week. ${describeCompletionRate(total)}.`,
    ...goals.map((rate) => `- ${rate.goal.title}: ${describeCompletionRate(rate).toLowerCase()}`),
    'What should I change next week?',
  ].join('\n');
}
