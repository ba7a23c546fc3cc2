import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { call, type CallOptions, type Connection, type Request } from '@retail-merchant/client';
import { contract, Refusal, type CallName, type Input, type Output } from '@retail-merchant/core';
import type { Permission } from '@retail-merchant/core/access';

export const PASSWORD = 'correct horse battery';

/** Calls over HTTP through the app's own client, and holds every answer to the contract, field for field. */
export function callerFor(connection: Connection) {
  async function checkedCall<Name extends CallName>(name: Name, request: Request<Name>, options?: CallOptions) {
    const answer = await call(connection, name, request, options);
    assert.deepEqual(contract[name].output.parse(answer), answer);
    return answer;
  }
  return { ...connection, call: checkedCall };
}

export async function signUp(server: { url: string }, email = `${randomUUID()}@example.com`, name = 'Robin') {
  const account = await callerFor({ serverUrl: server.url }).call('auth.signUp', {
    email,
    password: PASSWORD,
    name,
  });
  return { ...callerFor({ serverUrl: server.url, token: account.token }), ...account, email };
}

type Account = Awaited<ReturnType<typeof signUp>>;

export async function refusalOf(attempt: Promise<unknown>): Promise<Refusal> {
  const outcome = await attempt.then(
    (answer) => new Error(`Expected a refusal, but got ${JSON.stringify(answer)}`),
    (error: unknown) => error,
  );
  if (outcome instanceof Refusal) return outcome;
  throw outcome;
}

export function formWith(content: string | Uint8Array, name = 'file') {
  const form = new FormData();
  form.set('file', new Blob([content as BlobPart]), name);
  return form;
}

/** Ten percent off everything, from an hour ago until tomorrow, unless the terms say otherwise. */
export function runningPromotion(terms: Partial<Input<'promotions.update'>>) {
  const hoursFromNow = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
  return {
    type: 'percent',
    value: 10,
    scope: 'all',
    startsAt: hoursFromNow(-1),
    endsAt: hoursFromNow(24),
    ...terms,
  } as const;
}

type VariantDraft = Input<'products.create'>['variants'][number];
type Line = [variant: { id: string; sku: string }, qty: number];

/** A new store, called as its Owner, with shorthands for what most tests need. */
export async function openShop(
  server: { url: string },
  details: Partial<Input<'stores.create'>> = {},
  person?: Account,
) {
  const account = person ?? (await signUp(server));
  const defaults = { name: 'Corner Shop', currency: 'USD', timezone: 'America/Chicago', address: '1 Main Street' };
  const store = await account.call('stores.create', { ...defaults, ...details });
  const owner = callerFor({ serverUrl: server.url, token: account.token, storeId: store.id });
  const { key } = await owner.call('stores.rotateChannelKey', {});
  const channel = callerFor({ serverUrl: server.url, token: key });

  const roleIdOf = async (name: string) =>
    (await owner.call('staff.roles', {})).items.find((role) => role.name === name)?.id ?? '';

  return {
    ...owner,
    roleIdOf,
    store,
    channel,
    userId: account.userId,
    email: account.email,

    /** A product with one variant, named after its SKU. */
    async addItem(sku: string, draft: Partial<VariantDraft> = {}) {
      const variants = [{ sku, priceCents: 1000, stock: 10, ...draft }];
      const [variant] = (await owner.call('products.create', { name: sku, variants })).variants;
      return variant as Output<'products.create'>['variants'][number];
    },

    sell: (lines: Line[], more: Partial<Input<'orders.recordSale'>> = {}, options?: CallOptions) =>
      owner.call(
        'orders.recordSale',
        { lines: lines.map(([{ id }, qty]) => ({ variantId: id, qty })), payments: [{ tender: 'cash' }], ...more },
        options,
      ),

    shopperOrders: (lines: Line[], more: Partial<Input<'shopper.order'>> = {}, options?: CallOptions) =>
      channel.call(
        'shopper.order',
        {
          storeId: store.id,
          customer: { name: 'Ana', phone: '+13125550142' },
          lines: lines.map(([{ sku }, qty]) => ({ sku, qty })),
          ...more,
        },
        options,
      ),

    stockOf: async ({ id }: { id: string }) => (await owner.call('variants.get', { ids: [id] })).items[0]?.stock,

    /** Oldest first, as `[reason, delta]`. */
    async movementsOf({ id }: { id: string }) {
      const { items } = await owner.call('stock.movements', { variantId: id, limit: 200 });
      return items.map(({ reason, delta }) => [reason, delta]).reverse();
    },

    /** A member with a default role, by its name, or with exactly these flags. */
    async addMember(role: 'Owner' | 'Manager' | 'Clerk' | 'Driver' | Permission[], person?: Account) {
      const { token, userId, email } =
        person ?? (await signUp(server, undefined, typeof role === 'string' ? role : 'Helper'));
      const roleId =
        typeof role === 'string'
          ? await roleIdOf(role)
          : (await owner.call('staff.saveRole', { name: randomUUID(), permissions: role })).id;
      const { id, inviteCode } = await owner.call('staff.invite', { email, roleId });
      const member = callerFor({ serverUrl: server.url, token, storeId: store.id });
      await member.call('invitations.accept', { inviteCode });
      return { ...member, id, userId, email, roleId };
    },
  };
}

export type Shop = Awaited<ReturnType<typeof openShop>>;
