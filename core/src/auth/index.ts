export * from './endpoints';
export * from './signIn';
