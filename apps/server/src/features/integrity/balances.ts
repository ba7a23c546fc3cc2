import { sql } from 'kysely';
import type { Db, Tables } from '../../platform/index';

/** A figure on each row of a table, beside what other records say that it must be. All SQL here is our own text. */
interface Balance {
  subject: string;
  /** The rows, as `a`, and the SQL that names one. */
  rows: [table: keyof Tables, label: string];
  figure: [name: string, sql: string];
  proof: [name: string, sql: string];
  /** Where the figure need only stay within its proof. */
  atMost?: boolean;
}

/** Adds up the rows of the same store, as `b`, that meet the condition. */
const total = (value: string, table: keyof Tables, condition: string) =>
  `(select coalesce(sum(${value}), 0) from "${table}" b where b."storeId" = a."storeId" and ${condition})`;

const ofOrder = (value: string, table: keyof Tables, condition = 'true') =>
  total(value, table, `b."orderId" = a.id and ${condition}`);

const ofVariant = (value: string) => total(value, 'stockMovements', 'b."variantId" = a."variantId"');

const SKU = `(select sku from variants v where v."storeId" = a."storeId" and v.id = a."variantId")`;

const stock: Pick<Balance, 'subject' | 'rows'> = { subject: 'SKU', rows: ['stockLevels', SKU] };
const order: Pick<Balance, 'subject' | 'rows'> = { subject: 'Order', rows: ['orders', 'number'] };

const BALANCES: Balance[] = [
  { ...stock, figure: ['stock', 'stock'], proof: ['its movements', ofVariant('delta')] },
  { ...stock, figure: ['number of movements', '"movementCount"'], proof: ['those on record', ofVariant('1')] },
  {
    ...order,
    figure: ['subtotal', '"subtotalCents"'],
    proof: ['its lines', ofOrder('b.qty * b."unitPriceCents"', 'orderLines')],
  },
  {
    ...order,
    figure: ['discount', '"discountCents"'],
    proof: ['its lines', ofOrder('b."discountCents"', 'orderLines')],
  },
  { ...order, figure: ['tax', '"taxCents"'], proof: ['its lines', ofOrder('b."taxCents"', 'orderLines')] },
  {
    ...order,
    figure: ['total', '"totalCents"'],
    proof: ['its lines and delivery fee', `"deliveryFeeCents" + ${ofOrder('b."totalCents"', 'orderLines')}`],
  },
  { ...order, figure: ['paid amount', '"paidCents"'], proof: ['its payments', ofOrder('b."amountCents"', 'payments')] },
  {
    ...order,
    figure: ['refunded amount', '"refundedCents"'],
    proof: ['its finished refunds', ofOrder('b."amountCents"', 'refunds', `b.status = 'succeeded'`)],
  },
  {
    ...order,
    figure: ['sum of refunds', ofOrder('b."amountCents"', 'refunds')],
    proof: ['its payments', ofOrder('b."amountCents"', 'payments')],
    atMost: true,
  },
  {
    ...order,
    figure: ['number of returned units', ofOrder('b."returnedQty"', 'orderLines')],
    proof: ['the goods that came back', ofOrder('b.qty', 'returnedGoods')],
  },
  ...['pending', 'completed', 'canceled'].map((status): Balance => ({
    subject: 'Status',
    rows: ['orderCounts', `'${status}'`],
    figure: ['count', status],
    proof: ['its orders', total('1', 'orders', `b.status = '${status}'`)],
  })),
  {
    subject: 'Customer',
    rows: ['customers', 'id'],
    figure: ['balance of points', '"loyaltyPoints"'],
    proof: ['its entries', total('b.points', 'pointEntries', 'b."customerId" = a.id')],
  },
];

export async function findUnbalanced(db: Db, storeId: string): Promise<string[]> {
  const faults: string[] = [];
  for (const { subject, rows, figure, proof, atMost } of BALANCES) {
    const wrong = await sql<{ label: string | number; figure: number; proof: number }>`
      select ${sql.raw(`${rows[1]} as label, ${figure[1]} as figure, ${proof[1]} as proof`)}
      from ${sql.table(rows[0])} a
      where a."storeId" = ${storeId} and ${sql.raw(`${figure[1]} ${atMost ? '>' : '<>'} ${proof[1]}`)}`.execute(db);
    for (const row of wrong.rows) {
      const named = `${subject} ${JSON.stringify(row.label)}`;
      faults.push(`${named}: its ${figure[0]} is ${row.figure}, but ${proof[0]} come to ${row.proof}.`);
    }
  }
  return faults;
}
