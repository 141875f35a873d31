import type OpenAI from 'openai';
import { z } from 'zod';
import type { ModelConnection } from './modelConnection';
import type { JsonRequest, ModelContentPart, ModelMessage, TextRequest } from './modelProvider';
import type { TextUpdate } from './readTextStream';
import { toDataUrl } from './toDataUrl';

type ChatParameters = Omit<OpenAI.ChatCompletionCreateParamsStreaming, 'model' | 'stream'>;

/** Servers that expose reasoning name the field either way. */
type ChatDelta = OpenAI.ChatCompletionChunk.Choice.Delta & {
  reasoning?: string | null;
  reasoning_content?: string | null;
};

export function buildTextParameters(request: TextRequest): ChatParameters {
  const { capability, messages, maxOutputTokens, functions = [], requiredFunctionName } = request;
  const tools = functions.map(({ name, description, parameters }) => ({
    type: 'function' as const,
    function: { name, description, parameters: toJsonSchema(parameters) },
  }));
  return {
    messages: messages.map(toChatMessage),
    max_completion_tokens: maxOutputTokens,
    reasoning_effort: capability === 'thinking' ? 'high' : undefined,
    tools: tools.length > 0 ? tools : undefined,
    tool_choice: requiredFunctionName
      ? { type: 'function', function: { name: requiredFunctionName } }
      : undefined,
  };
}

export function buildJsonParameters<Result>(request: JsonRequest<Result>): ChatParameters {
  const { name, schema, messages, maxOutputTokens } = request;
  return {
    messages: messages.map(toChatMessage),
    max_completion_tokens: maxOutputTokens,
    response_format: { type: 'json_schema', json_schema: { name, schema: toJsonSchema(schema) } },
  };
}

export async function* streamChatCompletion(
  { client, model }: ModelConnection,
  parameters: ChatParameters,
  signal: AbortSignal,
): AsyncGenerator<TextUpdate> {
  const stream = await client.chat.completions.create(
    { ...parameters, model, stream: true, store: false },
    { signal },
  );
  for await (const { choices } of stream) {
    const delta: ChatDelta = choices[0]?.delta ?? {};
    yield {
      text: delta.content,
      reasoning: delta.reasoning ?? delta.reasoning_content,
      refusal: delta.refusal,
      functionCalls: delta.tool_calls?.map((call) => ({ index: call.index, ...call.function })),
      finishReason: toFinishReason(choices[0]?.finish_reason),
    };
  }
}

function toFinishReason(reason: string | null | undefined): TextUpdate['finishReason'] {
  switch (reason) {
    case 'stop':
    case 'tool_calls':
      return 'completed';
    case 'length':
      return 'length';
    case 'content_filter':
      return 'refused';
    default:
      // Includes `error` and `abort`, with which some servers end a broken generation.
      return undefined;
  }
}

function toJsonSchema(schema: z.ZodType): Record<string, unknown> {
  return z.toJSONSchema(schema, { io: 'input', target: 'draft-7' });
}

function toChatMessage(message: ModelMessage): OpenAI.ChatCompletionMessageParam {
  if (message.role !== 'user') return message;
  const { content } = message;
  return { role: 'user', content: typeof content === 'string' ? content : content.map(toChatPart) };
}

function toChatPart(part: ModelContentPart): OpenAI.ChatCompletionContentPart {
  switch (part.type) {
    case 'text':
      return part;
    case 'image':
      return { type: 'image_url', image_url: { url: toDataUrl(part.mimeType, part.bytes) } };
    case 'pdf':
      return {
        type: 'file',
        file: { filename: part.fileName, file_data: toDataUrl('application/pdf', part.bytes) },
      };
  }
}
