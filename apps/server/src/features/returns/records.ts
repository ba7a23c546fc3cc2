import { notFound } from '@retail-merchant/core';
import type { Return } from '@retail-merchant/core/returns';
import type { InferResult } from 'kysely';
import { fromJson, type Recall, type StoreReading } from '../../platform/index';
import type { ReturnRow } from './tables';

export const returnsOf = ({ db, store }: StoreReading) =>
  db.selectFrom('returns as r').selectAll('r').where('r.storeId', '=', store.id);

export const loadReturn = (context: StoreReading, id: string): Promise<ReturnRow> =>
  returnsOf(context)
    .where('r.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('return'));

export const listedReturns = (context: StoreReading) =>
  returnsOf(context)
    .innerJoin('orders as o', (join) => join.onRef('o.storeId', '=', 'r.storeId').onRef('o.id', '=', 'r.orderId'))
    .leftJoin('customers as c', (join) => join.onRef('c.storeId', '=', 'o.storeId').onRef('c.id', '=', 'o.customerId'))
    .select(['o.number as orderNumber', 'c.name as customerName']);

export const returnCodeUrl = (storeId: string, id: string) => `/shopper/returnCode?storeId=${storeId}&id=${id}`;

/** Staff and a shopper's channel are each given the addresses that their own credentials open. */
export function presentReturn(
  { member }: StoreReading,
  row: InferResult<ReturnType<typeof listedReturns>>[number],
): Return {
  const { storeId, lines, photoIds, createdOn, ...rest } = row;
  const photoUrl = member ? '/api/returns/photo?id=' : `/shopper/returnPhoto?storeId=${storeId}&id=`;
  const qrUrl = member ? `/api/returns/code?id=${row.id}` : returnCodeUrl(storeId, row.id);
  return {
    ...rest,
    lines: fromJson(lines),
    photoUrls: fromJson(photoIds).map((id) => photoUrl + id),
    qrUrl,
  };
}

export async function loadPresentedReturn(context: StoreReading, id: string): Promise<Return> {
  return presentReturn(
    context,
    await listedReturns(context)
      .where('r.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('return')),
  );
}

export const recallReturn: Recall<StoreReading, Return> = { keep: ({ id }) => id, answer: loadPresentedReturn };
