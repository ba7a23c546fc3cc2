import type { Input } from '@retail-merchant/core';
import { addDays, addMilliseconds, DAY_MS, HOUR_MS, instantAt, localDate } from '@retail-merchant/core/time';
import type { Settings } from '../apps/server/src/platform/settings';
import { startServer } from '../apps/server/src/server';
import { chanceFrom } from '../bench/chance';
import { stockTheShelves } from './catalog';
import { hireStaff, signInEveryone, TIME_ZONE, type Cast } from './people';
import { shoppersOf } from './shoppers';
import { chat, planDay, sellAtTheCounter, takeAnOrder, type Scene } from './trade';

/** Three months, less enough that the first day's sign-ins last to the end. */
const HISTORY_DAYS = 88;

const LAST_HOUR = [takeAnOrder, chat, takeAnOrder, chat, takeAnOrder].flatMap((work) => [work, sellAtTheCounter]);

async function setUpShop({ owner }: Cast, end: string) {
  const fromEnd = (days: number) => addMilliseconds(end, days * DAY_MS);
  const span = (from: number, to: number) => ({ startsAt: fromEnd(from), endsAt: fromEnd(to) });
  await owner.call('stores.setTax', { pricesIncludeTax: true, rates: [{ name: 'Sales tax', percent: 8 }] });
  await owner.call('suggestions.setPlan', { plan: { leadDays: 4, everyDays: 7, level: 'lean' } });
  for (const promotion of [
    { name: 'Welcome', type: 'percent', value: 10, scope: 'all', code: 'WELCOME10', ...span(-120, 3650) },
    { name: 'Harbour points', type: 'loyalty', pointsPerUnit: 1, scope: 'all', ...span(-120, 3650) },
    {
      name: 'Ceramics weekend',
      type: 'flash',
      value: 20,
      scope: 'categories',
      targetIds: ['Ceramics'],
      ...span(-12, -10),
    },
    {
      name: 'Five off the pantry',
      type: 'fixed',
      value: 500,
      scope: 'categories',
      targetIds: ['Pantry'],
      code: 'PANTRY5',
      ...span(5, 19),
    },
  ] satisfies Input<'promotions.create'>[])
    await owner.call('promotions.create', promotion);
}

/** Lives through the past days on a server whose clock it turns, so every record is made by the real command at its time. */
export async function makeHistory(settings: Settings, days = HISTORY_DAYS) {
  const end = new Date().toISOString();
  const firstDay = addDays(localDate(end, TIME_ZONE), -days);
  let now = instantAt(`${firstDay}T08:00`, TIME_ZONE);
  const clock = () => new Date((now = addMilliseconds(now, 1)));
  const server = await startServer({ ...settings, HOST: '127.0.0.1', PORT: 0, RATE_LIMITS: 'off' }, { clock });
  try {
    const chance = chanceFrom(7);
    await hireStaff(server.url);
    const cast = await signInEveryone(server.url);
    await setUpShop(cast, end);
    await stockTheShelves(cast.owner, chance);

    const agenda: { at: string; work(now: string): Promise<unknown> }[] = [];
    const later: Scene['later'] = (hours, work) => agenda.push({ at: addMilliseconds(now, hours * HOUR_MS), work });
    const scene = { cast, chance, later, shoppers: await shoppersOf(cast, chance) };
    for (let day = 0; day <= days; day++) {
      const date = addDays(firstDay, day);
      const open = async () => {
        await server.pipeline.jobs.runDue();
        planDay(scene, new Date(date).getUTCDay());
      };
      agenda.push({ at: instantAt(`${date}T09:00`, TIME_ZONE), work: open });
    }
    // Whatever the hour, there is something to see to.
    for (const [at, work] of LAST_HOUR.entries())
      agenda.push({ at: addMilliseconds(end, (at - LAST_HOUR.length) * 300_000), work: () => work(scene) });

    const next = () => agenda.sort((one, other) => one.at.localeCompare(other.at)).shift();
    for (let entry = next(); entry && entry.at < end; entry = next()) {
      if (entry.at > now) now = entry.at;
      await entry.work(now);
    }
  } finally {
    await server.stop();
  }
}
