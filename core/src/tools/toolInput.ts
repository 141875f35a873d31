import type { ToolRequest } from './toolRequest';

/** The limit of the speech protocol, applied to the text of every media tool. */
export const MAX_MEDIA_PROMPT_LENGTH = 4_096;

/** Returns why the message cannot be sent with its tool, in the user's words, or null if it can. */
export function getToolInputError(
  { tool }: ToolRequest,
  text: string,
  attachmentCount: number,
): string | null {
  if (tool !== 'image' && tool !== 'video' && tool !== 'audio') return null;
  if (attachmentCount > 0) {
    return `The ${tool} tool works from text alone. Remove the attachments to use it.`;
  }
  if (text.trim().length > MAX_MEDIA_PROMPT_LENGTH) {
    return `The ${tool} tool takes up to 4,096 characters.`;
  }
  return null;
}
