import type { Message } from '@retail-merchant/core/chat';
import { formatMoney } from '@retail-merchant/core/money';
import { describeReward } from '@retail-merchant/core/promotions';
import { addMilliseconds, localDate } from '@retail-merchant/core/time';
import type { StoreReading } from '../../platform/index';
import { loadProduct } from '../catalog/index';
import { loadPromotion } from '../promotions/index';

type Card = NonNullable<Message['attachment']>;

export async function cardFor(
  context: StoreReading,
  wanted: Pick<Card, 'kind' | 'refId'> | null | undefined,
): Promise<Card | null> {
  if (!wanted) return null;
  const money = (cents: number) => formatMoney(cents, context.store.currency, 'en');
  if (wanted.kind === 'product') {
    const { name, variants, photoIds } = await loadProduct(context, wanted.refId);
    const prices = variants.map((variant) => variant.priceCents);
    return {
      ...wanted,
      title: name,
      detail: `${new Set(prices).size > 1 ? 'from ' : ''}${money(Math.min(...prices))}`,
      photoId: photoIds[0] ?? null,
    };
  }
  const promotion = await loadPromotion(context, wanted.refId);
  const lastDay = localDate(addMilliseconds(promotion.endsAt, -1), context.store.timezone);
  const terms = [
    describeReward(promotion, money),
    promotion.scope !== 'all' && 'on selected items',
    promotion.code && `with the code ${promotion.code}`,
    `until ${lastDay}`,
  ];
  return { ...wanted, title: promotion.name, detail: terms.filter(Boolean).join(' '), photoId: null };
}
