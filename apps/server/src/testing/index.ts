export * from './live';
export * from './server';
export * from './shop';
export * from './mail';
export * from './outside';
export * from './till';
