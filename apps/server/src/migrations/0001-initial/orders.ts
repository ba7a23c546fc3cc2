import type { Schema } from '../../platform/database/schema';

export async function orderTables(schema: Schema) {
  await schema.table(
    'orders',
    {
      storeId: 'text',
      id: 'text',
      number: 'integer',
      customerId: 'text?',
      memberId: 'text?',
      channel: 'text',
      status: 'text',
      subtotalCents: 'integer',
      discountCents: 'integer',
      taxCents: 'integer',
      taxes: 'text',
      pricesIncludeTax: 'integer',
      deliveryFeeCents: 'integer',
      totalCents: 'integer',
      paidCents: 'integer',
      creditedCents: 'integer',
      overpaidCents: 'integer',
      refundedCents: 'integer',
      changeCents: 'integer',
      discountTerms: 'text?',
      pointsSpent: 'integer',
      note: 'text?',
      promotionId: 'text?',
      pointsPerUnit: 'integer',
      paymentRef: 'text?',
      address: 'text?',
      createdAt: 'text',
      receivedAt: 'text',
      completedAt: 'text?',
      completedOn: 'text?',
      voidedAt: 'text?',
      canceledAt: 'text?',
      cancelReason: 'text?',
    },
    {
      key: ['storeId', 'id'],
      references: { customers: 'customerId' },
      checks: {
        refundsWithinPayments: '"refundedCents" <= "paidCents"',
        paymentsWithinTotal: '"paidCents" - "overpaidCents" + "creditedCents" <= "totalCents"',
      },
    },
  );
  await schema.index('ordersByStatus', 'orders', ['storeId', 'status', 'createdAt', 'number']);
  await schema.index('ordersByNumber', 'orders', ['storeId', 'number'], { unique: true });
  await schema.index('ordersByCustomer', 'orders', ['storeId', 'customerId', 'number'], {
    where: '"customerId" is not null',
  });
  await schema.index('ordersByPromotion', 'orders', ['storeId', 'promotionId'], { where: '"promotionId" is not null' });

  await schema.table(
    'orderLines',
    {
      storeId: 'text',
      orderId: 'text',
      position: 'integer',
      productId: 'text',
      variantId: 'text',
      name: 'text',
      sku: 'text',
      category: 'text',
      qty: 'integer',
      unitPriceCents: 'integer',
      unitCostCents: 'integer?',
      discountCents: 'integer',
      taxRateId: 'text?',
      taxCents: 'integer',
      totalCents: 'integer',
      tracked: 'integer',
      promoted: 'integer',
      returnedQty: 'integer',
    },
    {
      key: ['storeId', 'orderId', 'position'],
      references: { orders: 'orderId', variants: 'variantId' },
      checks: { returnsWithinSale: '"returnedQty" <= qty' },
    },
  );

  await schema.table(
    'payments',
    {
      storeId: 'text',
      orderId: 'text',
      id: 'text',
      tender: 'text',
      amountCents: 'integer',
      exchanged: 'integer',
      reverses: 'text?',
      heldBy: 'text?',
      memberId: 'text?',
      at: 'text',
      paidOn: 'text',
    },
    { key: ['storeId', 'orderId', 'id'], references: { orders: 'orderId' } },
  );

  await schema.table(
    'returnedGoods',
    {
      storeId: 'text',
      orderId: 'text',
      id: 'text',
      position: 'integer',
      qty: 'integer',
      worthCents: 'integer',
      taxCents: 'integer',
      returnedOn: 'text',
    },
    { key: ['storeId', 'orderId', 'id'], references: { orders: 'orderId' } },
  );

  await schema.table(
    'saleReviews',
    { storeId: 'text', orderId: 'text', expectedCents: 'integer' },
    { key: ['storeId', 'orderId'], references: { orders: 'orderId' } },
  );

  await schema.table(
    'orderCounts',
    { storeId: 'text', pending: 'integer', completed: 'integer', canceled: 'integer' },
    { key: ['storeId'] },
  );
}
