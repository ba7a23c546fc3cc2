import type { Feature } from '../../platform/index';

export const till: Feature = [];
