export * from './endpoints';
export * from './persona';
export * from './proposal';
export * from './records';
export * from './reply';
