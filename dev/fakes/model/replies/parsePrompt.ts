import type { RequestBody, RequestMessage } from '../behavior';

export interface Prompt {
  systemText: string;
  userText: string;
}

export function parsePrompt(body: RequestBody): Prompt {
  const messages = body.messages ?? (body.input as RequestMessage[]);
  const getTexts = (role: string) =>
    messages.filter((message) => message.role === role).map(getText);
  return { systemText: getTexts('system').join('\n'), userText: getTexts('user').at(-1) ?? '' };
}

function getText({ content }: RequestMessage): string {
  return typeof content === 'string' ? content : content.map((part) => part.text ?? '').join('\n');
}
