export * from './contract';
export * from './levels';
