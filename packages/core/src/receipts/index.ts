export * from './contract';
export * from './receipt';
export * from './text';
