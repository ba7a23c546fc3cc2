export * from './codes';
export * from './contract';
export * from './options';
export * from './variants';
export * from './bulk';
