import { randomUUID } from 'node:crypto';
import {
  call,
  CommandQueue,
  DeviceCatalog,
  Unreachable,
  type Connection,
  type DeviceStorage,
} from '@retail-merchant/client';
import type { CallName } from '@retail-merchant/core';

export type Mishap = 'request dropped' | 'reply lost' | 'sent twice' | undefined;

export function memoryStorage(): DeviceStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

interface TillOptions {
  storage: DeviceStorage;
  /** Asked before each call what the network does to it. */
  network?: () => Mishap;
  now?: () => string;
  forgetsCommandIds?: boolean;
}

/** The app's own queue and catalog, as after a start. To restart the app, open another on the same storage. */
export async function openTill(
  member: Connection & { userId: string },
  { storage, network, now, forgetsCommandIds }: TillOptions,
) {
  async function send<Name extends CallName>(name: Name, input: Parameters<typeof call<Name>>[2], id?: string) {
    const mishap = network?.();
    const attempt = () => call(member, name, input, { commandId: forgetsCommandIds ? undefined : id });
    if (mishap === 'request dropped') throw new Unreachable();
    if (mishap) await attempt().catch(() => undefined);
    if (mishap === 'reply lost') throw new Unreachable();
    return attempt();
  }
  const storeId = member.storeId ?? '';
  const catalog = new DeviceCatalog(storage, storeId, (after) => send('catalog.changes', { after }));
  await catalog.load();
  const queue = new CommandQueue({
    storage,
    storeId,
    user: { userId: member.userId, memberName: 'Till' },
    send: ({ name, input }, id) => send(name, input, id),
    newId: randomUUID,
    now: now ?? (() => new Date().toISOString()),
  });
  return { queue, catalog };
}

/** A cash sale at the prices that the till knows. */
export function chargedSale(lines: [variant: { id: string; priceCents: number }, qty: number][], more: object = {}) {
  const chargedLines = lines.map(([{ id, priceCents }]) => ({
    variantId: id,
    unitPriceCents: priceCents,
    taxRateId: null,
    promoted: false,
  }));
  const amountCents = lines.reduce((sum, [{ priceCents }, qty]) => sum + priceCents * qty, 0);
  const input = {
    id: randomUUID(),
    lines: lines.map(([{ id }, qty]) => ({ variantId: id, qty })),
    payments: [{ tender: 'cash' as const, amountCents }],
    charged: { lines: chargedLines, tax: { pricesIncludeTax: false, rates: [] }, promotion: null },
    ...more,
  };
  return { name: 'orders.recordSale' as const, input };
}
