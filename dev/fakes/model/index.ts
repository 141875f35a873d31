export { createFakeModelClient, getFakeModelVariables } from './fakeModelClient';
export { createFakeModelRouter } from './fakeModelRouter';
