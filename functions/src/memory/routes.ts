import { memoryEndpoints } from '@keel/core';
import { defineRoute, type Route } from '../http/route';
import {
  createMemoryItem,
  deleteAllMemoryItems,
  deleteMemoryItem,
  setMemoryItemPinned,
  updateMemoryItem,
} from './changeMemoryItems';
import { listMemoryItems, searchMemoryItems } from './listMemoryItems';

export const memoryRoutes: Route[] = [
  defineRoute(memoryEndpoints.listMemoryItems, ({ services, userId, input }) =>
    listMemoryItems(services.firestore, userId, input.cursor),
  ),
  defineRoute(memoryEndpoints.searchMemoryItems, ({ services, userId, input }) =>
    searchMemoryItems(services.firestore, userId, input),
  ),
  defineRoute(memoryEndpoints.createMemoryItem, ({ services, userId, input }) =>
    createMemoryItem(services, userId, input),
  ),
  defineRoute(memoryEndpoints.updateMemoryItem, ({ services, userId, input }) =>
    updateMemoryItem(services, userId, input),
  ),
  defineRoute(memoryEndpoints.setMemoryItemPinned, ({ services, userId, input }) =>
    setMemoryItemPinned(services, userId, input),
  ),
  defineRoute(memoryEndpoints.deleteMemoryItem, async ({ services, userId, input }) => {
    await deleteMemoryItem(services, userId, input.itemId);
    return {};
  }),
  defineRoute(memoryEndpoints.deleteAllMemoryItems, async ({ services, userId }) => {
    await deleteAllMemoryItems(services, userId);
    return {};
  }),
];
