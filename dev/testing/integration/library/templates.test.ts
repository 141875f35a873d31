import { templateEndpoints } from '@keel/core';
import { expect, it } from 'vitest';
import { startTestServer } from '../../testServer';

const server = await startTestServer({ getVariables: () => ({ MODEL_IMAGE_NAME: '' }) });

async function listTemplates() {
  const client = await server.createSignedInClient();
  return (await client.call(templateEndpoints.listTemplates, {})).items;
}

it('lists a template with its persona and preselected tool', async () => {
  expect((await listTemplates()).find(({ id }) => id === 'website-creator')).toMatchObject({
    persona: 'coding',
    toolRequest: { tool: 'artifact', kind: 'website' },
  });
});

it('omits a template whose tool is not configured', async () => {
  expect((await listTemplates()).map(({ id }) => id)).not.toContain('logo-generator');
});
