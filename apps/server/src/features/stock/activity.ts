import type { StoreWriting } from '../../platform/index';
import { logActivity } from '../stores/index';
import { nameOf, type ListedVariantRow } from './variants';

const VERBS = { received: 'Received', damage: 'Damaged', count: 'Counted' };

/** For a change that a person made by hand, once it has been moved. */
export function logStockChange(tx: StoreWriting, variant: ListedVariantRow, reason: keyof typeof VERBS, delta: number) {
  const change = `${VERBS[reason]}: from ${variant.stock - delta} to ${variant.stock}`;
  return logActivity(tx, { kind: 'stock', subject: nameOf(variant), change });
}
