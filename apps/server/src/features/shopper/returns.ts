import { invalid, notFound } from '@retail-merchant/core';
import { skuKey } from '@retail-merchant/core/catalog';
import { handle } from '../../platform/index';
import { loadCustomer, normalizePhone } from '../customers/index';
import { loadOrder } from '../orders/index';
import { readPhoto, recordPhoto, storePhoto } from '../photos/index';
import { loadPresentedReturn, qrCodeOf, recallReturn, requestReturn } from '../returns/index';
import { findVariants } from '../stock/index';

const askToReturn = handle('shopper.return', {
  recall: recallReturn,
  async run(tx, { orderId, customer: { phone, email }, ...request }) {
    const order = await loadOrder(tx, orderId);
    const buyer = order.customerId ? await loadCustomer(tx, order.customerId) : undefined;
    // Somebody else's order answers like one that does not exist.
    const isTheirs = phone ? buyer?.phone === normalizePhone(tx, phone) : !!email && buyer?.email === email;
    if (!isTheirs) throw notFound('order');

    // A SKU may have been renamed since the sale, and the shopper may know either.
    const current = await findVariants(
      tx,
      'skuKey',
      request.lines.map(({ sku }) => skuKey(sku)),
    );
    const atSale = new Map(order.lines.map((line) => [skuKey(line.sku), line.variantId]));
    const lines = request.lines.map(({ sku, qty }, at) => {
      const variantId = atSale.get(skuKey(sku)) ?? current.get(skuKey(sku))?.id;
      if (!variantId) throw invalid(`${sku} is not in order #${order.number}.`, `lines.${at}.sku`);
      return { variantId, qty };
    });
    return loadPresentedReturn(tx, (await requestReturn(tx, order, { ...request, lines })).id);
  },
});

export const shopperReturns = [
  askToReturn,
  handle('shopper.uploadReturnPhoto', {
    prepare: (context, { file }) => storePhoto(context, file),
    run: async (tx, _, id) => ({ id: await recordPhoto(tx, 'return', id) }),
  }),
  handle('shopper.returnPhoto', (context, input) => readPhoto(context, 'return', input)),
  handle('shopper.returnCode', qrCodeOf),
];
