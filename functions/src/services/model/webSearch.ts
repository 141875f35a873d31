import type OpenAI from 'openai';
import type { ModelConnection } from './modelConnection';
import { classifyFailure } from './modelErrors';
import type { ModelContentPart, ModelMessage, TextRequest, TextResult } from './modelProvider';
import type { TextUpdate } from './readTextStream';
import { toDataUrl } from './toDataUrl';

/** Streams a reply through the Responses protocol, the only one with a web search tool. */
export async function* streamWebSearch(
  { client, model }: ModelConnection,
  { messages, maxOutputTokens }: TextRequest,
  signal: AbortSignal,
): AsyncGenerator<TextUpdate> {
  const stream = await client.responses.create(
    {
      model,
      input: messages.map(toInputMessage),
      max_output_tokens: maxOutputTokens,
      tools: [{ type: 'web_search' }],
      tool_choice: 'required',
      stream: true,
      store: false,
    },
    { signal },
  );
  for await (const event of stream) yield toTextUpdate(event);
}

function toTextUpdate(event: OpenAI.Responses.ResponseStreamEvent): TextUpdate {
  switch (event.type) {
    case 'response.output_text.delta':
      return { text: event.delta };
    case 'response.refusal.delta':
      return { refusal: event.delta };
    case 'response.completed':
      return { finishReason: 'completed', sources: getCitations(event.response) };
    case 'response.incomplete': {
      const isFiltered = event.response.incomplete_details?.reason === 'content_filter';
      const sources = getCitations(event.response);
      return { finishReason: isFiltered ? 'refused' : 'length', sources };
    }
    case 'response.failed':
      throw classifyFailure(event.response.error ?? {});
    case 'error':
      throw classifyFailure(event);
    default:
      return {};
  }
}

function getCitations({ output }: OpenAI.Responses.Response): TextResult['sources'] {
  return output
    .flatMap((item) => (item.type === 'message' ? item.content : []))
    .flatMap((part) => (part.type === 'output_text' ? part.annotations : []))
    .filter((annotation) => annotation.type === 'url_citation')
    .map(({ title, url }) => ({ title: title || '', url }));
}

function toInputMessage({ role, content }: ModelMessage): OpenAI.Responses.EasyInputMessage {
  return { role, content: typeof content === 'string' ? content : content.map(toInputPart) };
}

function toInputPart(part: ModelContentPart): OpenAI.Responses.ResponseInputContent {
  switch (part.type) {
    case 'text':
      return { type: 'input_text', text: part.text };
    case 'image':
      return {
        type: 'input_image',
        image_url: toDataUrl(part.mimeType, part.bytes),
        detail: 'auto',
      };
    case 'pdf':
      return {
        type: 'input_file',
        filename: part.fileName,
        file_data: toDataUrl('application/pdf', part.bytes),
      };
  }
}
