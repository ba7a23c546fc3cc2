export * from './cart';
export * from './charged';
export * from './contract';
export * from './payments';
export * from './pricing';
