import { processDocuments } from '@keel/functions/database/processDocuments';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { startTestServer } from '../testServer';

const server = await startTestServer();

it('reaches a document behind 200 that fail', async () => {
  const collection = server.firestore.collection('documents');
  const batch = server.firestore.batch();
  for (const index of range(201)) batch.create(collection.doc(), { index });
  await batch.commit();
  const processedIndexes = [];

  await processDocuments(server.services, collection.orderBy('index'), async (document) => {
    if (document.get('index') < 200) throw new Error('Processing failed');
    processedIndexes.push(document.get('index'));
  });

  expect(processedIndexes).toEqual([200]);
  expect(server.logEntries).toHaveLength(200);
});
