import { trim, upperFirst } from 'es-toolkit';

const MAX_TOPIC_WORD_COUNT = 6;
const MAX_TOPIC_LENGTH = 60;

const OPENER_PATTERN =
  /^(?:(?:hi|hey|ok|okay|so|please|can you|could you|help me|i (?:really )?(?:need|want|have) to|i think|i['’]m thinking (?:of|about)|tell me about|what (?:is|are)|how (?:do|can|should) i|should i|write|make|create|build|draft|give|me|an?|the|(?:one-page )?(?:website|landing page|document|voiceover) (?:for|about))\b[\s,]*)+/i;
const TRAILING_WORDS_PATTERN =
  /(?:\s+(?:a|an|and|at|before|but|by|for|from|i|in|is|my|of|on|or|so|that|the|this|to|with))+$/i;

/** Returns the subject of `text` in a few words, in sentence case. */
export function extractTopic(text: string): string {
  const firstSentence = text.trim().split(/[.!?:;](?:\s|$)|\n/, 1)[0] ?? '';
  const [firstClause = ''] = (firstSentence.replace(OPENER_PATTERN, '') || firstSentence).split(
    ', ',
  );
  const words = firstClause.split(/\s+/).slice(0, MAX_TOPIC_WORD_COUNT).join(' ');
  const topic = [...words].slice(0, MAX_TOPIC_LENGTH).join('').replace(TRAILING_WORDS_PATTERN, '');
  return upperFirst(trim(topic, [...' ,"“”*#'])) || 'Your idea';
}

export function splitSentences(text: string): string[] {
  return text
    .split(/[.!?;…]+(?:\s+|$)|\n+/)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

/** Returns the lower-case words of `text` that are long enough to identify a task. */
export function getKeywords(text: string): string[] {
  const words = text.toLowerCase().match(/\p{L}{4,}/gu) ?? [];
  return words.filter((word) => !['that', 'this', 'with', 'from', 'just', 'have'].includes(word));
}
