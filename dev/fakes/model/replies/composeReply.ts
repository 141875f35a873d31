import type { ReplyContent } from '../behavior';
import type { Prompt } from './parsePrompt';

// SCAFFOLD
export function composeReply(_prompt: Prompt): ReplyContent {
  return { text: 'That is a fair start. What is the smallest step that you could finish today?' };
}
