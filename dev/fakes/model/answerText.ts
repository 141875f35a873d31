import type { ReplyContent } from './behavior';
import type { Exchange } from './exchange';
import { composeJson } from './replies/composeJson';
import { composeReply } from './replies/composeReply';
import { composeWebReply } from './replies/composeWebReply';
import { parsePrompt } from './replies/parsePrompt';
import { chatCompletionFormat, responsesFormat } from './streamFormats';
import { streamReply } from './streamReply';

export function answerChat(exchange: Exchange): Promise<void> {
  const content = hasScriptedContent(exchange)
    ? exchange.behavior
    : composeReply(parsePrompt(exchange.request.body));
  return streamReply(exchange, content, chatCompletionFormat);
}

export function answerJson(exchange: Exchange): Promise<void> {
  const { request, behavior } = exchange;
  const getJson = () => behavior.json ?? composeJson(request.schemaName, parsePrompt(request.body));
  const content = hasScriptedContent(exchange) ? behavior : { text: JSON.stringify(getJson()) };
  return streamReply(exchange, content, chatCompletionFormat);
}

export function answerWebSearch(exchange: Exchange): Promise<void> {
  const { request, behavior } = exchange;
  const composedReply = composeWebReply(parsePrompt(request.body));
  const content: ReplyContent = {
    text: hasScriptedContent(exchange) ? behavior.text : composedReply.text,
    sources: behavior.sources ?? composedReply.sources,
  };
  return streamReply(exchange, content, responsesFormat);
}

function hasScriptedContent({ behavior }: Exchange): boolean {
  const { text, reasoning, functionCalls, refusal } = behavior;
  return [text, reasoning, functionCalls, refusal].some((value) => value !== undefined);
}
