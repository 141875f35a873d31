import type { ReplyContent } from '../behavior';
import { composeArtifact } from './composeArtifact';
import { composeDrift } from './composeDrift';
import { composeProposal } from './composeProposal';
import type { Prompt, UserData } from './parsePrompt';
import { getPersonaVoice } from './personaVoices';
import { extractTopic, splitSentences } from './phrases';

/** The first rule whose pattern matches the user's message composes the reply. */
const RULES: [pattern: RegExp, compose: (prompt: Prompt) => string][] = [
  [/\b(?:hopeless|panic|can['’]t cope|falling apart|crying)\b/i, composeSupport],
  [/^(?:hi|hello|hey|good morning)\W*$/i, composeGreeting],
  [
    /^quiz me\b/i,
    () => '**Question 1.** Without your notes: what is the main idea, in one sentence?',
  ],
  [/\b(?:know|remember) about me\b/i, composeRecollection],
  [/\b(?:focus on|do (?:today|next|first)|my week|overdue)\b/i, composePriorities],
  [/\b(?:compare|versus|vs|table|pros and cons|options)\b/i, composeComparison],
  [/\b(?:code|function|bug|typescript|python|sql)\b/i, composeCodeAdvice],
  [/^(?:I (?:prefer|live|moved)|my \w+ is)\b/i, () => 'Good to know. What shall we work on?'],
];

export function composeReply(prompt: Prompt): ReplyContent {
  const artifactKind = /^Artifact kind: (\w+)$/m.exec(prompt.systemText)?.[1];
  if (artifactKind) return { text: composeArtifact(artifactKind, prompt) };

  const proposal = prompt.canPropose ? composeProposal(prompt) : null;
  const text = proposal?.text ?? composeAnswer(prompt);
  return {
    ...proposal,
    text: `${text}\n\n${composeDrift(prompt)}`.trim(),
    reasoning: prompt.isThinking ? composeReasoning(prompt) : undefined,
  };
}

function composeAnswer(prompt: Prompt): string {
  const { userText, userData, personaName, attachments } = prompt;
  if (attachments.length > 0) return attachments.map(describeAttachment).join('\n\n');
  const [, compose] = RULES.find(([pattern]) => pattern.test(userText)) ?? [];
  if (compose) return compose(prompt);
  const attachedGoal = userData.goals.find(({ id }) => id === userData.attachedGoalId);
  if (attachedGoal) return describeGoal(attachedGoal);
  return getPersonaVoice(personaName).composeAdvice(extractTopic(userText));
}

function composeSupport(): string {
  return 'That sounds heavy, and your goals can wait. Take a breath. Is there someone you trust who you could talk to today? I’m here if you want to tell me what happened.';
}

function composeGreeting({ userData: { goals } }: Prompt): string {
  return goals[0]
    ? `Hello. Shall we move **${goals[0].title}** forward, or is something else on your mind?`
    : 'Hello. Tell me what you’re working toward, however messy, and we’ll turn it into a plan.';
}

function composeRecollection({ userData: { memory } }: Prompt): string {
  if (memory.length === 0) return 'Nothing yet. Tell me what you’re working on.';
  return `Here’s what I remember:\n\n${memory.map((text) => `- ${text}`).join('\n')}`;
}

function composePriorities({ userData: { tasks, today } }: Prompt): string {
  if (tasks.length === 0) return 'Your list is empty. What would make this week a good one?';
  const rows = tasks.slice(0, 3).map(({ title, dueDate, postponeCount }, index) => {
    const overdueNote = dueDate && dueDate < today ? ' It’s overdue.' : '';
    const postponeNote = postponeCount >= 3 ? ` You’ve moved it ${postponeCount} times.` : '';
    return `${index + 1}. **${title}.**${overdueNote}${postponeNote}`;
  });
  return `In this order:\n\n${rows.join('\n')}\n\nDo the first before you open your inbox.`;
}

function composeComparison(): string {
  return `It comes down to how soon you need to learn whether you’re right.

| Option | Time to first result | Cost | Main risk |
| --- | --- | --- | --- |
| Start small | 1 week | Low | Looks unfinished |
| Build it fully | 2 months | High | Nobody wants it |
| Partner up | 1 month | Medium | Less control |

**I’d start small.** It’s the only option that is cheap to be wrong about. What would make you rule it out?`;
}

function composeCodeAdvice({ userText }: Prompt): string {
  return getPersonaVoice('Coding').composeAdvice(extractTopic(userText));
}

function describeGoal(goal: UserData['goals'][number]): string {
  const { title, taskCount, openTaskCount, nextTask } = goal;
  if (!nextTask) return `**${title}** has no next step. Ask me for a plan and I’ll draft one.`;
  return `You’ve finished ${taskCount - openTaskCount} of ${taskCount} tasks for **${title}**. Next is “${nextTask.title}”. What’s in the way of doing it today?`;
}

function describeAttachment({ fileName, text }: Prompt['attachments'][number]): string {
  if (text === null) return `I’ve looked at ${fileName}. Which part should I focus on?`;
  const opening = [...(splitSentences(text)[0] ?? '')].slice(0, 160).join('');
  return `I’ve read **${fileName}**. It opens with:\n\n> ${opening}\n\nDo you want a summary, or the gaps I see in it?`;
}

function composeReasoning({ userText }: Prompt): string {
  return `The subject is “${extractTopic(userText)}”. First I should separate what is known from what is assumed: the message states an aim, but no deadline and no measure of success.

There are three ways forward: commit fully, run a small test, or wait for more information. Waiting produces no information by itself, and committing is expensive to undo.

A small test keeps every option open, so I’ll recommend that and ask for the one fact that would change my answer.`;
}
