export * from './endpoints';
export * from './pricing';
export * from './records';
export * from './toolInput';
export * from './toolRequest';
