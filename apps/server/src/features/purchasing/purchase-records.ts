import { notFound } from '@retail-merchant/core';
import type { PurchaseOrder } from '@retail-merchant/core/purchasing';
import { csvAnswer, handle, paginate, type Feature, type Recall, type StoreReading } from '../../platform/index';
import { loadVariants, nameOf, presentVariant } from '../stock/index';

export const purchasesOf = ({ db, store }: StoreReading) =>
  db
    .selectFrom('purchaseOrders as o')
    .leftJoin('suppliers as s', (join) => join.onRef('s.storeId', '=', 'o.storeId').onRef('s.id', '=', 'o.supplierId'))
    .select([
      'o.id',
      'o.number',
      'o.supplierId',
      's.name as supplierName',
      'o.status',
      'o.units',
      'o.receivedUnits',
      'o.createdAt',
      'o.orderedAt',
    ])
    .where('o.storeId', '=', store.id);

export async function loadPurchase(context: StoreReading, id: string): Promise<PurchaseOrder> {
  const purchase = await purchasesOf(context)
    .where('o.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('purchase order'));
  const lines = await context.db
    .selectFrom('purchaseLines')
    .select(['variantId', 'qty', 'receivedQty'])
    .where('storeId', '=', context.store.id)
    .where('purchaseId', '=', id)
    .orderBy('position')
    .execute();
  return {
    ...purchase,
    lines: (await loadVariants(context, lines)).map(({ variant, ...line }) => ({
      ...line,
      name: nameOf(variant),
      sku: variant.sku,
      deleted: !variant.onSale,
      unitCostCents: presentVariant(context, variant).costCents,
    })),
  };
}

export const recallPurchase: Recall<StoreReading, PurchaseOrder> = { keep: ({ id }) => id, answer: loadPurchase };

export const purchaseQueries: Feature = [
  handle('purchases.get', (context, { id }) => loadPurchase(context, id)),

  handle('purchases.list', (context, input) => {
    const matching = purchasesOf(context).where(
      'o.status',
      'in',
      input.open ? ['draft', 'ordered'] : ['received', 'closed'],
    );
    return paginate(matching, input, { by: { 'o.number': 'integer' }, descending: true });
  }),

  handle('purchases.share', async (context, { id }) => {
    const { number, lines } = await loadPurchase(context, id);
    const { name, address } = context.store;
    return {
      ...(await csvAnswer(`purchase-order-${number}`, [
        ['SKU', 'Name', 'Quantity'],
        ...lines.map((line) => [line.sku, line.name, line.qty]),
      ])),
      text: [
        `Purchase order ${number} from ${name}`,
        lines.map((line) => `${line.qty} × ${line.name} (${line.sku})`).join('\n'),
        ...(address ? [`Deliver to: ${address}`] : []),
      ].join('\n\n'),
    };
  }),
];
