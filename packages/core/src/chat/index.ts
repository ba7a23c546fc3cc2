export * from './contract';
export * from './wishes';
