import { sumOf } from '@retail-merchant/core/collections';
import { averageStock, FORMULA_DAYS, SAFETY } from '@retail-merchant/core/purchasing';
import { handle, startingFrom, toJson, type Feature } from '../../platform/index';
import { loadReordering } from './demand';
import { readForecast } from './forecasts';
import { positions } from './suggestions';

/** Variants that are alike in these hold the same number of units, so they are valued together. */
const SALES_PATTERN = ['d.units', 'f.perDay', 'f.lumpiness', 'f.drift'] as const;

export const planCalls: Feature = [
  handle('suggestions.plan', async (context) => ({ plan: (await loadReordering(context)).plan })),

  handle('suggestions.setPlan', {
    awaitsJobs: true,
    async run(tx, { plan }) {
      await tx.db
        .updateTable('reordering')
        .set({ plan: plan && toJson(plan) })
        .where('storeId', '=', tx.store.id)
        .execute();
      await tx.enqueue('suggestions.forecast', {});
      tx.announce('purchasing');
      return {};
    },
  }),

  handle('suggestions.compareLevels', async (context, rhythm) => {
    const rows = await positions(context)
      .innerJoin('variants as v', (join) => join.onRef('v.storeId', '=', 'l.storeId').onRef('v.id', '=', 'l.variantId'))
      .select(SALES_PATTERN)
      .select(({ fn }) => fn.sum<number>('v.priceCents').as('priceCents'))
      .where((row) => row.or([row('d.units', '>', 0), row('f.perDay', '>', 0)]))
      .where(startingFrom('l.variantId'))
      .groupBy(SALES_PATTERN)
      .execute();
    const items = rows.map(({ priceCents, units, perDay, lumpiness, drift }) => ({
      priceCents,
      forecast:
        perDay === null
          ? { perDay: (units ?? 0) / FORMULA_DAYS, lumpiness: 1, drift: 0 }
          : readForecast({ perDay, lumpiness: lumpiness ?? 0, drift: drift ?? 0 }),
    }));
    const valueAt = (safety: number) =>
      Math.round(sumOf(items, ({ priceCents, forecast }) => priceCents * averageStock(forecast, rhythm, safety)));
    return { lean: valueAt(SAFETY.lean), balanced: valueAt(SAFETY.balanced), safe: valueAt(SAFETY.safe) };
  }),
];
