export * from './calls/index';
export * from './contract';
