import type { Feature } from '../../platform/index';

export const dataExports: Feature = [];
