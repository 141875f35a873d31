import type { ReplyContent } from '../behavior';
import type { Prompt } from './parsePrompt';

// SCAFFOLD
export function composeWebReply(_prompt: Prompt): ReplyContent {
  return {
    text: 'Three sources agree.',
    sources: [{ title: 'Overview', url: 'https://example.com/overview' }],
  };
}
