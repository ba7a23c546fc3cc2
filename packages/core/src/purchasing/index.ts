import { supplyCalls } from './orders';
import { suggestionCalls } from './suggestions';

export * from './forecast';
export * from './orders';
export * from './reorder';
export * from './suggestions';

export const purchasingCalls = { ...suggestionCalls, ...supplyCalls };
