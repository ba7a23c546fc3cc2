import type { Feature } from '../../platform/index';

export const stocktake: Feature = [];
