export * from './contract';
export * from './staff';
