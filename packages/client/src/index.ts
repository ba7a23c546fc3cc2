export * from './api';
export * from './device-catalog';
export * from './live';
export * from './queue';
export * from './queued-stock';
export * from './storage';
