import { modelCapabilitySchema, type ModelCapability, type ToolAvailability } from '@keel/core';
import { attempt, memoize } from 'es-toolkit';
import { buildJsonParameters, buildTextParameters, streamChatCompletion } from './chatCompletions';
import { createMediaMethods } from './mediaRequests';
import { parseModelConfig } from './modelConfig';
import { createConnection } from './modelConnection';
import { ModelError, type ModelProvider } from './modelProvider';
import { readTextStream } from './readTextStream';
import { streamWebSearch } from './webSearch';

/** A model that hides its reasoning sends nothing while it thinks. */
const STALL_TIMEOUTS_MS = { text: 60_000, web: 90_000, thinking: 240_000, media: 240_000 };

/** Creates the adapter for OpenAI-compatible servers. `stallTimeoutMs` replaces every timeout. */
export function createModelProvider(
  variables: Record<string, string | undefined>,
  { stallTimeoutMs }: { stallTimeoutMs?: number } = {},
): ModelProvider {
  const { endpoints, speechVoice } = parseModelConfig(variables);
  const connect = memoize(async (capability: ModelCapability) => {
    const endpoint = endpoints[capability];
    if (!endpoint) throw new ModelError('interrupted', `No model is configured for ${capability}`);
    return createConnection(endpoint);
  });

  return {
    availability: Object.fromEntries(
      modelCapabilitySchema.options.map((name) => [name, endpoints[name] !== undefined]),
    ) as ToolAvailability,

    async streamText(request) {
      const { capability } = request;
      const connection = await connect(capability);
      return readTextStream(
        (signal) =>
          capability === 'web'
            ? streamWebSearch(connection, request, signal)
            : streamChatCompletion(connection, buildTextParameters(request), signal),
        { ...request, stallTimeoutMs: stallTimeoutMs ?? STALL_TIMEOUTS_MS[capability] },
      );
    },

    async generateJson(request) {
      const connection = await connect('text');
      const { finishReason, text } = await readTextStream(
        (signal) => streamChatCompletion(connection, buildJsonParameters(request), signal),
        { stallTimeoutMs: stallTimeoutMs ?? STALL_TIMEOUTS_MS.text },
      );
      if (finishReason === 'refused') throw new ModelError('refused', text);
      const [, result] = attempt(() => ({ value: request.schema.parse(JSON.parse(text)) }));
      if (!result) throw new ModelError('interrupted', `Model output is not a ${request.name}`);
      return result.value;
    },

    ...createMediaMethods({
      connect,
      speechVoice,
      timeoutMs: stallTimeoutMs ?? STALL_TIMEOUTS_MS.media,
    }),
  };
}
