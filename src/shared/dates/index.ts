export * from './days';
export * from './format';
export * from './limits';
export * from './rough';
export * from './time';
