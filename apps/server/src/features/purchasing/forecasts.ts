import { chunksOf, groupBy } from '@retail-merchant/core/collections';
import {
  forecastOf,
  HISTORY_DAYS,
  learnDay,
  newHistory,
  newShopHistory,
  outlookOf,
  plannedLevel,
  SAFETY,
  type Forecast,
  type History,
  type ShopHistory,
} from '@retail-merchant/core/purchasing';
import { insertRows, job, type StoreReading } from '../../platform/index';
import { loadReordering, midnight } from './demand';

export const MILLION = 1_000_000;
/** Few enough that a sale never waits long behind learning or saving them. */
const VARIANTS_PER_STEP = 200;

const scaled = ({ perDay, lumpiness, drift }: Forecast, scale: (figure: number) => number): Forecast => ({
  perDay: scale(perDay),
  lumpiness: scale(lumpiness),
  drift: scale(drift),
});
export const readForecast = (row: Forecast) => scaled(row, (millionths) => millionths / MILLION);

function movementsOf({ services, store }: StoreReading, variantIds: string[], since: string) {
  return services.longReader
    .selectFrom('stockMovements as m')
    .leftJoin('orders as o', (join) => join.onRef('o.storeId', '=', 'm.storeId').onRef('o.id', '=', 'm.orderId'))
    .select(['m.variantId', 'm.at', 'm.stockAfter'])
    .select((row) =>
      row
        .case()
        .when(
          row.and([
            row('m.reason', 'in', ['sale', 'cancel']),
            row('o.status', '!=', 'canceled'),
            row('o.voidedAt', 'is', null),
          ]),
        )
        .then(row.neg('m.delta'))
        .end()
        .as('sold'),
    )
    .where('m.storeId', '=', store.id)
    .where('m.variantId', 'in', variantIds)
    .where('m.at', '>=', since)
    .orderBy('m.at')
    .orderBy('m.number')
    .execute();
}
type Movement = Awaited<ReturnType<typeof movementsOf>>[number];

/** A day counts as in stock if it began with some, or if any sold. */
function learn(movements: Movement[], dayEnds: string[], shop: ShopHistory): History {
  const history = newHistory();
  let [stock, next] = [0, 0];
  dayEnds.forEach((end, number) => {
    const beganWithStock = stock > 0;
    let units = 0;
    for (let movement = movements[next]; movement && movement.at < end; movement = movements[++next]) {
      units += movement.sold ?? 0;
      stock = movement.stockAfter;
    }
    learnDay(history, shop, {
      number,
      units: Math.max(0, units),
      wasInStock: beganWithStock || units > 0,
      soldOut: stock === 0,
    });
  });
  return history;
}

/** Reads the year up to last midnight off the main thread, and stores each variant's rate and the stock to hold. */
export const workOutForecasts = job('suggestions.forecast', async ({ inStore, transact }) => {
  const context = await inStore();
  const { id: storeId } = context.store;
  const onSale = await context.services.longReader
    .selectFrom('stockLevels')
    .select('variantId')
    .where('storeId', '=', storeId)
    .where('tracked', '=', 1)
    .where('onSale', '=', 1)
    .execute();
  const since = midnight(context, -HISTORY_DAYS);
  const dayEnds = Array.from({ length: HISTORY_DAYS }, (_, day) => midnight(context, day + 1 - HISTORY_DAYS));
  const shop = newShopHistory();
  const steps: { variantId: string; history: History }[][] = [];
  for (const step of chunksOf(onSale, VARIANTS_PER_STEP)) {
    const ids = step.map(({ variantId }) => variantId);
    const movements = groupBy(await movementsOf(context, ids, since), (movement) => movement.variantId);
    steps.push(ids.map((variantId) => ({ variantId, history: learn(movements.get(variantId) ?? [], dayEnds, shop) })));
  }

  const outlook = outlookOf(shop, HISTORY_DAYS);
  for (const step of steps) {
    await transact(async (tx) => {
      const { plan } = await loadReordering(tx);
      const rows = step.flatMap(({ variantId, history }) => {
        const forecast = forecastOf(history, outlook);
        if (!forecast) return [];
        const stored = scaled(forecast, (figure) => Math.round(figure * MILLION));
        if (stored.perDay === 0) return [];
        return { storeId, variantId, ...stored, level: plan && plannedLevel(forecast, plan, SAFETY[plan.level]) };
      });
      const ids = step.map(({ variantId }) => variantId);
      await tx.db.deleteFrom('forecasts').where('storeId', '=', storeId).where('variantId', 'in', ids).execute();
      await insertRows(tx.db, 'forecasts', rows);
      tx.announce('purchasing');
    });
  }
});
