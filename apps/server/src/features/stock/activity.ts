import type { StoreWriting } from '../../platform/index';
import { logActivity } from '../stores/index';
import { nameOf, type ListedVariantRow } from './variants';

const VERBS = { received: 'Received', damage: 'Damaged', count: 'Counted' };

/** For a change that a person made by hand, once it has been moved. */
export function stockChangeEntry(variant: ListedVariantRow, reason: keyof typeof VERBS, delta: number) {
  const change = `${VERBS[reason]}: from ${variant.stock - delta} to ${variant.stock}`;
  return { kind: 'stock' as const, subject: nameOf(variant), change };
}

export const logStockChange = (tx: StoreWriting, ...change: Parameters<typeof stockChangeEntry>) =>
  logActivity(tx, stockChangeEntry(...change));
