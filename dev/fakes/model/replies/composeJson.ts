import type { Prompt } from './parsePrompt';

// SCAFFOLD
export function composeJson(_schemaName: string | null, { userText }: Prompt): unknown {
  return { title: userText.slice(0, 40), items: [] };
}
