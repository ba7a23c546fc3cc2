export * from './define';
export * from './fields';
export * from './limits';
export * from './live';
export * from './refusal';
