import type { ExtractionInput } from '@keel/functions/memory/extractionRequest';
import { extractMemory } from './extractMemory';
import type { Prompt } from './parsePrompt';
import { extractTopic } from './phrases';

export function composeJson(schemaName: string | null, prompt: Prompt): unknown {
  switch (schemaName) {
    case 'conversation_title':
      return { title: extractTopic(prompt.userText) };
    case 'memory_extraction':
      return extractMemory(JSON.parse(prompt.userText) as ExtractionInput);
    case 'voiceover_script':
      return { script: composeVoiceover(prompt) };
    default:
      return {};
  }
}

function composeVoiceover({ systemText, userText }: Prompt): string {
  const maxWordCount = Number(/at most (\d+) words/.exec(systemText)?.[1]);
  const script = `${extractTopic(userText)}. Some things are worth doing properly. We started with one small idea, and kept going until it felt right. Now it’s your turn. Come and see for yourself.`;
  return script.split(' ').slice(0, maxWordCount).join(' ');
}
