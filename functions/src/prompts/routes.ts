import { ApiError, promptEndpoints, type SavedPrompt } from '@keel/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getUserCollection } from '../database/collections';
import { readPage } from '../database/readPage';
import { defineRoute, type Route } from '../http/route';
import { derivePromptTitle } from './derivePromptTitle';

const PAGE_SIZE = 20;

function getSavedPromptCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<SavedPrompt> {
  return getUserCollection(firestore, userId, 'savedPrompts');
}

export const promptRoutes: Route[] = [
  defineRoute(promptEndpoints.listSavedPrompts, ({ services, userId, input }) =>
    readPage(getSavedPromptCollection(services.firestore, userId), {
      orderBy: 'createdAt',
      cursor: input.cursor,
      pageSize: PAGE_SIZE,
    }),
  ),

  defineRoute(promptEndpoints.savePrompt, async ({ services, userId, input }) => {
    const reference = getSavedPromptCollection(services.firestore, userId).doc(input.promptId);
    const previousPrompt = (await reference.get()).data();
    const prompt: SavedPrompt = {
      id: input.promptId,
      title: input.title || derivePromptTitle(input.body),
      body: input.body,
      createdAt: previousPrompt?.createdAt ?? services.clock.now().toISOString(),
    };
    await reference.set(prompt);
    return prompt;
  }),

  defineRoute(promptEndpoints.deleteSavedPrompt, async ({ services, userId, input }) => {
    const { exists, ref } = await getSavedPromptCollection(services.firestore, userId)
      .doc(input.promptId)
      .get();
    if (!exists) throw new ApiError('not_found', `promptId: no saved prompt ${input.promptId}`);
    await ref.delete();
    return {};
  }),
];
