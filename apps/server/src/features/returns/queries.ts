import type { FileContent } from '@retail-merchant/core';
import { OPEN_RETURN_STATUSES } from '@retail-merchant/core/returns';
import { handle, paginate, wholeList, type StoreReading } from '../../platform/index';
import { loadOrder } from '../orders/index';
import { readPhoto } from '../photos/index';
import { listedReturns, loadPresentedReturn, loadReturn, presentReturn } from './records';

export const getReturn = handle('returns.get', (context, { id }) => loadPresentedReturn(context, id));

export const listReturns = handle('returns.list', async (context, { status, ...input }) => {
  const matching = listedReturns(context).where('r.status', 'in', status === 'open' ? OPEN_RETURN_STATUSES : [status]);
  const page = await paginate(matching, input, { by: { 'r.id': 'text' }, descending: true });
  return { ...page, items: page.items.map((row) => presentReturn(context, row)) };
});

export const returnsOfOrder = handle('returns.forOrder', async (context, { orderId }) => {
  await loadOrder(context, orderId);
  const rows = await listedReturns(context).where('r.orderId', '=', orderId).orderBy('r.id').execute();
  return wholeList(rows.map((row) => presentReturn(context, row)));
});

export async function qrCodeOf(context: StoreReading, { id }: { id: string }): Promise<FileContent> {
  const { qrToken } = await loadReturn(context, id);
  const { qrcode } = await import('bwip-js/node');
  const bytes = await qrcode({ bcid: 'qrcode', text: qrToken, scale: 5, padding: 8, backgroundcolor: 'ffffff' });
  return { name: `${qrToken}.png`, type: 'image/png', bytes };
}

export const getCode = handle('returns.code', qrCodeOf);
export const getPhoto = handle('returns.photo', (context, input) => readPhoto(context, 'return', input));
