import { Refusal } from '@retail-merchant/core';
import { skuKey, type Product } from '@retail-merchant/core/catalog';
import { handle, type Feature } from '../../platform/index';
import { findProducts } from '../catalog/index';
import { findOrCreateCustomer } from '../customers/index';
import { placeOrder, presentOrder, recallOrder } from '../orders/index';
import { readPhoto } from '../photos/index';
import { findVariants } from '../stock/index';
import { shopperMessages } from './messages';
import { shopperReturns } from './returns';

const order = handle('shopper.order', {
  recall: recallOrder,
  async run(tx, request) {
    const keys = request.lines.map(({ sku }) => skuKey(sku));
    const variants = await findVariants(tx, 'skuKey', keys);
    const lines = request.lines.map(({ sku, qty }, at) => {
      const variant = variants.get(skuKey(sku));
      if (variant) return { variant, qty };
      const message = `No product has the SKU ${sku}.`;
      throw new Refusal(404, 'UNKNOWN_SKU', message, { fields: { [`lines.${at}.sku`]: message } });
    });
    const placed = await placeOrder(tx, {
      ...request,
      channel: 'online',
      status: 'pending',
      lines,
      customer: await findOrCreateCustomer(tx, request.customer),
      // The channel took the money by its own means, so it belongs to neither the drawer nor the card reader.
      payments: request.paymentRef ? [{ tender: 'other' }] : null,
    });
    return presentOrder(placed);
  },
});

function forShoppers({ id, storeId, name, description, category, photoIds, optionNames, variants }: Product) {
  return {
    id,
    name,
    description,
    category,
    photoUrls: photoIds.map((photoId) => `/shopper/photo?storeId=${storeId}&id=${photoId}`),
    optionNames,
    variants: variants.map((variant) => ({
      id: variant.id,
      sku: variant.sku,
      optionValues: variant.optionValues,
      priceCents: variant.priceCents,
      available: !variant.tracked || variant.stock > 0,
      stock: variant.tracked ? variant.stock : null,
    })),
  };
}

export const shopper: Feature = [
  order,
  ...shopperReturns,
  ...shopperMessages,
  handle('shopper.catalog', async (context, input) => {
    const page = await findProducts(context, input);
    return { ...page, items: page.items.map(forShoppers), currency: context.store.currency };
  }),
  handle('shopper.photo', (context, input) => readPhoto(context, 'product', input)),
];
