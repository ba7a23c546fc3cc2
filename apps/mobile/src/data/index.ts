export * from './calls';
export * from './cache';
export * from './format';
export * from './live';
export * from './membership';
export * from './photos';
export * from './session';
export * from './typed-numbers';
