export * from './cart';
export * from './contract';
export * from './payments';
export * from './pricing';
