export { createFakeMediaStore } from './fakeMediaStore';
export { createFakeMediaStoreClient } from './fakeMediaStoreClient';
export { createFakeMediaStoreRouter } from './fakeMediaStoreRouter';
