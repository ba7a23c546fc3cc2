export * from './contract';
export * from './products';
export * from './rows';
