import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { call, Unreachable } from '@retail-merchant/client';
import { Refusal } from '@retail-merchant/core';
import { expect } from 'vitest';
import { openShop } from '../../apps/server/src/testing/shop';
import type { Installation } from './installation';

const CALLERS = 16;
const OPENING_STOCK = 10_000_000;
const UNITS = [1, 2, 3];
/** Keeps a round bounded even if nothing ever stops it. */
const MAX_COMMANDS_PER_CALLER = 20_000;

type Command = (serverUrl: string) => Promise<void>;

const isInDoubt = (error: unknown) =>
  error instanceof Unreachable || (error instanceof Refusal && error.status === 503);

/** A busy shop that keeps its own books of what the server has acknowledged: sales, shoppers' orders, and refunds. */
export async function openTrade(installation: Installation, server: { url: string }) {
  const shop = await openShop(server);
  const storeId = shop.store.id;
  const items = await Promise.all(UNITS.map((at) => shop.addItem(`ITEM-${at}`, { stock: OPENING_STOCK })));
  const lines = items.map(({ id, sku }, at) => ({ variantId: id, sku, qty: at + 1 }));
  const statuses = new Map<string, string>();
  const toCancel: string[] = [];
  const inDoubt: Command[] = [];
  let resent = 0;

  function nextCommand(turn: number): Command {
    const options = { commandId: randomUUID() };
    const note = ({ id, status }: { id: string; status: string }) => void statuses.set(id, status);
    const id = turn % 8 === 7 && toCancel.pop();
    if (id)
      return (serverUrl) => call({ ...shop, serverUrl }, 'orders.cancel', { id, reason: 'No' }, options).then(note);
    if (turn % 2 === 0) {
      const sale = { lines, payments: [{ tender: 'cash' as const }] };
      return (serverUrl) => call({ ...shop, serverUrl }, 'orders.recordSale', sale, options).then(note);
    }
    const order = { storeId, lines, customer: { name: 'Ana', phone: '+13125550142' }, paymentRef: options.commandId };
    return async (serverUrl) => {
      const placed = await call({ ...shop.channel, serverUrl }, 'shopper.order', order, options);
      note(placed);
      toCancel.push(placed.id);
    };
  }

  const storedStatuses = async () => {
    const orders = await installation.read((db) => db.selectFrom('orders').select(['id', 'status']).execute());
    return new Map<string, string>(orders.map(({ id, status }) => [id, status]));
  };

  return {
    shop,
    acknowledged: () => [...statuses.keys()],
    figures: () => `${statuses.size} orders acknowledged, ${resent} commands in doubt and sent again`,

    /** Keeps 16 callers busy on the servers for as long as `fault` takes. */
    async during<Result>(servers: { url: string }[], fault: () => Promise<Result>): Promise<Result> {
      let isOver = false;
      async function work(caller: number) {
        for (let turn = caller; !isOver && turn < MAX_COMMANDS_PER_CALLER; turn++) {
          const command = nextCommand(turn);
          await command(servers[caller % servers.length]?.url ?? '').catch((error: unknown) => {
            if (!isInDoubt(error)) throw error;
            inDoubt.push(command);
            return sleep(200);
          });
        }
      }
      const callers = Array.from({ length: CALLERS }, (_, caller) => work(caller));
      const [result] = await Promise.all([fault().finally(() => (isOver = true)), ...callers]);
      return result;
    },

    async untilMoreOrders(count: number) {
      const wanted = statuses.size + count;
      await expect.poll(() => statuses.size, { interval: 1, timeout: 300_000 }).toBeGreaterThanOrEqual(wanted);
    },

    /** Nothing acknowledged is lost. Then what was in doubt is sent again, as a till would, and nothing is there twice. */
    async audit({ url }: { url: string }) {
      const survivors = await storedStatuses();
      const isLost = ([id, status]: [string, string]) => ![status, 'canceled'].includes(survivors.get(id) ?? '');
      expect([...statuses].filter(isLost)).toEqual([]);

      resent += inDoubt.length;
      await Promise.all(inDoubt.splice(0).map((command) => command(url)));
      const stored = await storedStatuses();
      expect([...stored].filter(([id, status]) => statuses.get(id) !== status)).toEqual([]);
      expect(stored.size).toBe(statuses.size);

      const standing = [...statuses.values()].filter((status) => status !== 'canceled').length;
      const levels = await call({ ...shop, serverUrl: url }, 'variants.get', { ids: items.map(({ id }) => id) });
      const sold = levels.items.map(({ stock }) => OPENING_STOCK - stock).sort((a, b) => a - b);
      expect(sold).toEqual(UNITS.map((units) => units * standing));
      await installation.succeed(['check']);
    },
  };
}

/** Spreads the moment of each round's fault, the same way in every run. */
export const ordersBeforeFault = (round: number) => 10 + ((round * 37) % 150);
