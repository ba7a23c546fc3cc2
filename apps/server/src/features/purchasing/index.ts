import type { Feature } from '../../platform/index';

export const purchasing: Feature = [];
