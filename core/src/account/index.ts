export * from './appConfig';
export * from './endpoints';
export * from './user';
