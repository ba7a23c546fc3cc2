export * from './arithmetic';
export * from './currencies';
export * from './reading';
