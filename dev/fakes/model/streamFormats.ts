import type { StreamFormat } from './streamReply';

const CHAT_DELTA_FIELDS = { text: 'content', reasoning: 'reasoning_content', refusal: 'refusal' };
const RESPONSE_DELTA_TYPES = {
  text: 'response.output_text.delta',
  reasoning: 'response.reasoning_text.delta',
  refusal: 'response.refusal.delta',
};

export const chatCompletionFormat: StreamFormat = {
  formatDelta: (field, delta) => formatChatChunk({ [CHAT_DELTA_FIELDS[field]]: delta }),

  formatEnding({ functionCalls = [] }, finishReason) {
    // Like a real server, this sends a call's name first and its arguments in fragments.
    const callChunks = functionCalls.flatMap((call, index) => {
      const text =
        typeof call.arguments === 'string' ? call.arguments : JSON.stringify(call.arguments);
      return [
        { index, id: `call_${index}`, type: 'function', function: { name: call.name } },
        { index, function: { arguments: text.slice(0, text.length / 2) } },
        { index, function: { arguments: text.slice(text.length / 2) } },
      ].map((fragment) => formatChatChunk({ tool_calls: [fragment] }));
    });
    const hasCalls = finishReason === 'stop' && functionCalls.length > 0;
    const lastChunk = formatChatChunk({}, hasCalls ? 'tool_calls' : finishReason);
    return [...callChunks, lastChunk, 'data: [DONE]\n\n'];
  },
};

export const responsesFormat: StreamFormat = {
  formatDelta: (field, delta) => formatResponseEvent(RESPONSE_DELTA_TYPES[field], { delta }),

  formatEnding({ text = '', sources = [] }, finishReason) {
    const annotations = sources.map((source) => ({ type: 'url_citation', ...source }));
    const output = [
      { type: 'web_search_call', status: 'completed' },
      { type: 'message', role: 'assistant', content: [{ type: 'output_text', text, annotations }] },
    ];
    if (finishReason === 'stop') {
      return [formatResponseEvent('response.completed', { response: { output } })];
    }
    const reason = finishReason === 'length' ? 'max_output_tokens' : finishReason;
    const response = { output, incomplete_details: { reason } };
    return [formatResponseEvent('response.incomplete', { response })];
  },
};

function formatChatChunk(delta: object, finishReason: string | null = null): string {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ object: 'chat.completion.chunk', choices })}\n\n`;
}

function formatResponseEvent(type: string, fields: object): string {
  return `event: ${type}\ndata: ${JSON.stringify({ type, ...fields })}\n\n`;
}
