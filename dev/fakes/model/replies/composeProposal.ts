import { addCalendarDays } from '@keel/core';
import { intersection, maxBy, upperFirst } from 'es-toolkit';
import type { ReplyContent } from '../behavior';
import type { Prompt, UserData } from './parsePrompt';
import { extractTopic, getKeywords, splitSentences } from './phrases';

const MAX_TASK_COUNT = 6;
const MAX_TASK_TITLE_LENGTH = 100;

const INTENTION = String.raw`(?:need to|have to|got to|gotta|should|must|want to)`;
const INTENTION_PATTERN = new RegExp(
  String.raw`\b${INTENTION} (?:really |also |probably )*(?!i\b)(.+)`,
  'i',
);
const CLAUSE_SEPARATOR_PATTERN =
  /,\s*(?:(?:and|but|then|plus)\s+)*|\s+(?:and|but|plus)\s+(?:then\s+)?/i;
const LIST_ITEM_PATTERN = /^\s*(?:[-*]|\d+\.)\s+(.+)/gm;
const COMPLETION_PATTERN =
  /(?:^|\bI(?:['’]?ve| have)? )(?:just |finally |already )?(?!need\b)(?:\w+ed|sent|did|done|wrote|written|made|ran|paid|read|built)\b(?! (?:I|you)\b)|\b(?:is|are) done\b/i;

/** Returns a reply with a `propose_changes` call if the message asks for or implies one. */
export function composeProposal({ userText, userData }: Prompt): ReplyContent | null {
  const [, command, subject = ''] =
    /^(Turn this into tasks|Make it smaller|Plan the first steps for):\s*([^]*)/.exec(userText) ??
    [];
  if (command === 'Turn this into tasks') {
    const newTasks = scheduleTasks(extractTaskTitles(subject), userData);
    return buildProposalReply('Here are the tasks I see in that. Keep the ones you want.', {
      newTasks,
    });
  }
  if (command) {
    const newTasks = scheduleTasks(composeFirstSteps(subject), userData);
    return buildProposalReply('None of these takes more than 20 minutes. Start with the first.', {
      newTasks,
    });
  }
  return composeTaskUpdate(userText, userData) ?? composePlan(userText, userData);
}

function composeTaskUpdate(text: string, { tasks, today }: UserData): ReplyContent | null {
  const keywords = getKeywords(text);
  const countMatches = ({ title }: { title: string }) =>
    intersection(getKeywords(title), keywords).length;
  const task = maxBy(tasks, countMatches);
  if (!task || countMatches(task) === 0) return null;
  if (/\b(?:move|push|postpone|reschedule)\b/i.test(text)) {
    const dueDate = addCalendarDays(today, /next week/i.test(text) ? 7 : 1);
    const reply = `I can move **${task.title}**. What will be different on that day?`;
    return buildProposalReply(reply, { rescheduledTasks: [{ taskId: task.id, dueDate }] });
  }
  if (!COMPLETION_PATTERN.test(text)) return null;
  const reply = `That’s real progress. Shall I mark **${task.title}** as done?`;
  return buildProposalReply(reply, { completedTaskIds: [task.id] });
}

function composePlan(text: string, userData: UserData): ReplyContent | null {
  const intentions = extractIntentions(text);
  const isPlanRequested = /\b(?:a plan|help me plan|plan (?:my|this|it))\b/i.test(text);
  if (intentions.length < 3 && !isPlanRequested) return null;
  const [firstIntention, ...otherIntentions] = intentions;
  const title = firstIntention ?? extractTopic(text);
  const titles = otherIntentions.length >= 2 ? otherIntentions : composeFirstSteps(title);
  const { attachedGoalId: goalId, today } = userData;
  const reason = /\bbecause ([^.!?\n]+)/i.exec(text)?.[1];
  const newGoal = {
    title,
    reason: reason ? upperFirst(reason) : null,
    targetDate: addCalendarDays(today, 21),
  };
  return buildProposalReply(
    'There’s one goal in there, and the rest are steps toward it. I’ve put them in order, with the first one today. Change anything that doesn’t fit.',
    {
      newGoal: goalId ? null : newGoal,
      newTasks: scheduleTasks(titles, userData).map((task) => ({ ...task, goalId })),
    },
  );
}

/** Finds "I need to A, B and C" and returns A, B and C. */
function extractIntentions(text: string): string[] {
  return splitSentences(text)
    .flatMap((sentence) => {
      const actions = INTENTION_PATTERN.exec(sentence)?.[1]?.replace(/,? because .*/i, '');
      return actions?.split(CLAUSE_SEPARATOR_PATTERN) ?? [];
    })
    .map((clause) => INTENTION_PATTERN.exec(clause)?.[1] ?? clause)
    .filter((clause) => clause.includes(' ') && !/^(?:I|it|my|the|there)\b/i.test(clause))
    .map(toTaskTitle);
}

function extractTaskTitles(text: string): string[] {
  const listItems = [...text.matchAll(LIST_ITEM_PATTERN)].map(([, item = '']) => item);
  const candidates = [listItems, extractIntentions(text), splitSentences(text)];
  return (candidates.find((titles) => titles.length > 0) ?? []).map(toTaskTitle);
}

function composeFirstSteps(subject: string): string[] {
  return [
    `Write down what “${toTaskTitle(subject)}” needs`,
    'Work on the first part for 15 minutes',
    'Show the rough result to one person',
  ];
}

function toTaskTitle(text: string): string {
  const [firstSentence = text] = splitSentences(text.replaceAll('*', ''));
  return upperFirst([...firstSentence].slice(0, MAX_TASK_TITLE_LENGTH).join(''));
}

function scheduleTasks(titles: string[], { today }: UserData): object[] {
  return titles.slice(0, MAX_TASK_COUNT).map((title, index) => ({
    title,
    dueDate: addCalendarDays(today, index * 2),
    contextNote: index === 0 ? 'Right after this chat' : null,
  }));
}

function buildProposalReply(text: string, changes: object): ReplyContent {
  return { text, functionCalls: [{ name: 'propose_changes', arguments: changes }] };
}
