import { Refusal } from '@retail-merchant/core';
import type { Variant } from '@retail-merchant/core/stock';
import type { Chance } from '../bench/chance';
import { SHOPPERS, type Cast } from './people';

const QUESTIONS = {
  'Hi! Are you open on Sunday?': 'We are, from 10 to 4.',
  'Can you gift wrap an order?': 'Gladly, and it is free. Just tell us which one.',
  'Does the Breton shirt shrink in the wash?': 'A little in length. Wash it cold and it keeps its shape.',
  'Could I pick my order up after 5?': 'Of course. We close at 7.',
  'Will you get more of the fig candles?': 'Yes, a delivery comes every week. Shall I put one aside?',
};

/** A shopper who finds something sold out goes without, as in life. */
export const unlessRefused = <Answer>(attempt: Promise<Answer>) =>
  attempt.catch((error: unknown) => {
    if (error instanceof Refusal && error.status === 409) return undefined;
    throw error;
  });

/** Cheaper things sell more often, and a few never do. */
function byPopularity(variants: Variant[]) {
  return variants.flatMap((variant, at) =>
    Array.from(
      { length: at % 17 === 5 ? 0 : Math.ceil((4000 * (1 + (at % 4))) / (variant.priceCents + 500)) },
      () => variant,
    ),
  );
}

export async function shoppersOf({ owner, channel, storeId }: Cast, { below, pick }: Chance) {
  const { items } = await owner.call('products.list', { limit: 200 });
  const wanted = byPopularity(items.flatMap((product) => product.variants));
  function basket() {
    const variants = new Set(Array.from({ length: pick([1, 1, 1, 2, 2, 3, 4]) }, () => pick(wanted)));
    return [...variants].map(({ id, sku }) => ({ variantId: id, sku, qty: pick([1, 1, 1, 1, 2]) }));
  }
  return {
    basket,
    async order() {
      const shopper = pick(SHOPPERS);
      const order = await unlessRefused(
        channel.call('shopper.order', {
          storeId,
          customer: shopper.customer,
          address: below(2) ? shopper.address : null,
          lines: basket(),
          paymentRef: below(3) ? `pay_${below(1_000_000)}` : null,
          promotionCode: below(6) ? null : 'WELCOME10',
        }),
      );
      return order && { ...shopper, order };
    },
    async write() {
      const [question, answer] = pick(Object.entries(QUESTIONS));
      const { conversationId } = await channel.call('shopper.message', {
        storeId,
        customer: pick(SHOPPERS).customer,
        body: question,
      });
      return { conversationId, answer };
    },
  };
}

export type Shoppers = Awaited<ReturnType<typeof shoppersOf>>;
