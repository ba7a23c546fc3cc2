import type { QueueEntry } from './queue';

/** What these commands do to each variant's stock. A sale that corrects the count never takes it below zero. */
export function stockAfter(entries: readonly QueueEntry[], variant: { id: string; stock: number }): number {
  let { stock } = variant;
  for (const { name, input } of entries) {
    if (name === 'stock.adjust' && input.variantId === variant.id) stock += input.delta;
    if (name === 'orders.recordSale')
      for (const line of input.lines) stock -= line.variantId === variant.id ? line.qty : 0;
    stock = Math.max(0, stock);
  }
  return stock;
}
