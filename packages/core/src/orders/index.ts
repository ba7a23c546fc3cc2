export * from './cart';
export * from './charged';
export * from './contract';
export * from './payments';
export * from './pricing';
export * from './custom-items';
export * from './change';
export * from './points';
