import type { Prompt } from './parsePrompt';
import { getPersonaVoice } from './personaVoices';

/** Returns the pushback on the goals that the prompt asks to raise, or an empty string. */
export function composeDrift({ userData, personaName }: Prompt): string {
  const { driftToRaise, goals } = userData;
  const goal = goals.find(({ id }) => id === driftToRaise[0]?.goalId);
  if (!goal) return '';
  const facts = driftToRaise.map(({ title, reason, daysSinceProgress }) =>
    reason === 'target_date_passed'
      ? `**${title}** is past its target date.`
      : `**${title}** hasn’t moved in ${daysSinceProgress} days.`,
  );
  return [
    getPersonaVoice(personaName).driftOpener,
    ...facts,
    goal.reason && `You told me why it matters: “${goal.reason}”`,
    goal.nextTask
      ? `Could you give “${goal.nextTask.title}” ten minutes today?`
      : 'Shall we decide on its next step?',
  ]
    .filter(Boolean)
    .join(' ');
}
