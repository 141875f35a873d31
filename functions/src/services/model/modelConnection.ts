import type OpenAI from 'openai';
import type { ModelEndpoint } from './modelConfig';

export interface ModelConnection {
  client: OpenAI;
  model: string;
}

/** Imports `openai` on first use, which keeps it out of the cold start of other routes. */
export async function createConnection({
  baseUrl,
  apiKey,
  modelName,
}: ModelEndpoint): Promise<ModelConnection> {
  const { OpenAI } = await import('openai');
  const client = new OpenAI({
    baseURL: baseUrl,
    // The client requires a key; a null Authorization header stops it from sending this one.
    apiKey: apiKey ?? 'none',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    // These default to OPENAI_* variables, which belong to one vendor.
    adminAPIKey: null,
    organization: null,
    project: null,
    // The client logs the text of chunks that it cannot parse.
    logLevel: 'off',
  });
  return { client, model: modelName };
}
