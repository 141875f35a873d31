import { modelCapabilitySchema, type ModelCapability } from '@keel/core';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { parseConfig } from '../../config/parseConfig';

export interface ModelEndpoint {
  baseUrl: string;
  /** Null for a server that takes no key. */
  apiKey: string | null;
  modelName: string;
}

export interface ModelConfig {
  endpoints: Partial<Record<ModelCapability, ModelEndpoint>>;
  speechVoice: string;
}

type Variables = Record<string, string | undefined>;

const OPTIONAL_CAPABILITIES = modelCapabilitySchema.exclude(['text']).options;

const SOURCE_NAME = 'the environment';
const requiredString = z.string({ error: 'missing' });
const baseUrlSchema = requiredString
  .pipe(z.url({ protocol: /^https?$/ }))
  .transform((url) => url.replace(/\/+$/, ''));

const sharedVariablesSchema = z.object({
  MODEL_BASE_URL: baseUrlSchema,
  MODEL_API_KEY: requiredString,
  MODEL_NAME: requiredString,
  MODEL_SPEECH_VOICE: z.string().default('alloy'),
});

/** Parses the `MODEL_*` variables. An empty value counts as missing. */
export function parseModelConfig(variables: Variables): ModelConfig {
  const definedVariables = pickBy(variables, Boolean);
  const shared = parseConfig(SOURCE_NAME, sharedVariablesSchema, definedVariables);
  const text = {
    baseUrl: shared.MODEL_BASE_URL,
    apiKey: shared.MODEL_API_KEY,
    modelName: shared.MODEL_NAME,
  };
  const endpoints: ModelConfig['endpoints'] = { text };
  for (const capability of OPTIONAL_CAPABILITIES) {
    const prefix = `MODEL_${capability.toUpperCase()}`;
    endpoints[capability] = parseEndpoint(definedVariables, prefix, text);
  }
  return { endpoints, speechVoice: shared.MODEL_SPEECH_VOICE };
}

function parseEndpoint(
  variables: Variables,
  prefix: string,
  textEndpoint: ModelEndpoint,
): ModelEndpoint | undefined {
  const modelName = variables[`${prefix}_NAME`];
  if (!modelName) return undefined;
  const baseUrlName = `${prefix}_BASE_URL`;
  const schema = z.object({ [baseUrlName]: baseUrlSchema.optional() });
  const baseUrl = parseConfig(SOURCE_NAME, schema, variables)[baseUrlName] ?? textEndpoint.baseUrl;
  // MODEL_API_KEY is a credential for MODEL_BASE_URL and must not reach another server.
  const sharedKey = baseUrl === textEndpoint.baseUrl ? textEndpoint.apiKey : null;
  return { baseUrl, apiKey: variables[`${prefix}_API_KEY`] ?? sharedKey, modelName };
}
