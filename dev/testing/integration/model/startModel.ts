import { createModelProvider } from '@keel/functions/services/model/openAiModelProvider';
import express from 'express';
import { afterAll } from 'vitest';
import { createFakeModelClient, getFakeModelVariables } from '../../../fakes/model/fakeModelClient';
import { createFakeModelRouter } from '../../../fakes/model/fakeModelRouter';
import { listen } from '../../../listen';

/** Starts the fake model for one test file and connects the production adapter to it. */
export async function startModel() {
  const server = await listen(express().use('/model', createFakeModelRouter()), {});
  afterAll(() => server.close());
  const variables = getFakeModelVariables(server.url);
  return {
    variables,
    model: createFakeModelClient(server.url),
    provider: createModelProvider(variables),
    shortTimeoutProvider: createModelProvider(variables, { stallTimeoutMs: 200 }),
  };
}
