import { notFound, Refusal } from '@retail-merchant/core';
import type { Membership, Store } from '@retail-merchant/core/stores';
import { fromJson, handle, paginate, prepared, sha256, type Db, type Reading, type User } from '../../platform/index';
import { admitUser } from '../accounts/index';
import type { StoreRow } from './tables';

export function presentStore(row: StoreRow): Store {
  return {
    id: row.id,
    name: row.name,
    currency: row.currency,
    timezone: row.timezone,
    address: row.address,
    country: row.country,
    defaultThreshold: row.defaultThreshold,
    returnWindowDays: row.returnWindowDays,
    tax: fromJson(row.tax),
    taxId: row.taxId,
    receiptFooter: row.receiptFooter,
    pointValueCents: row.pointValueCents,
    shiftCount: row.shiftCount,
    hasChannelKey: row.channelKeyHash !== null,
    createdAt: row.createdAt,
  };
}

export const membershipsOf = (db: Db, userId: string) =>
  db
    .selectFrom('members as m')
    .innerJoin('stores as s', 's.id', 'm.storeId')
    .innerJoin('roles as r', (join) => join.onRef('r.storeId', '=', 'm.storeId').onRef('r.id', '=', 'm.roleId'))
    .selectAll('s')
    .select(['m.id as memberId', 'm.name as memberName', 'm.email', 'm.status'])
    .select(['r.name as roleName', 'r.isOwner', 'r.permissions'])
    .where('m.userId', '=', userId);

const findMembership = prepared((db, { userId, storeId }: { userId: string; storeId: string }) =>
  membershipsOf(db, userId).where('m.storeId', '=', storeId),
);

function presentMembership(row: Awaited<ReturnType<typeof findMembership>>[number]): Membership {
  return {
    store: presentStore(row),
    member: {
      id: row.memberId,
      name: row.memberName,
      email: row.email,
      roleName: row.roleName,
      isOwner: row.isOwner === 1,
      permissions: fromJson(row.permissions),
    },
  };
}

export const myStores = handle('stores.mine', async ({ db, user }, input) => {
  const active = membershipsOf(db, user.id).where('m.status', '=', 'active');
  const page = await paginate(active, input, { by: { 's.id': 'text' } });
  return { ...page, items: page.items.map(presentMembership) };
});

export async function admitMember(context: Reading, user: User, storeId: string) {
  await admitUser(context, user);
  const [row] = await findMembership(context.db, { userId: user.id, storeId });
  if (!row) throw notFound('store');
  if (row.status !== 'active') throw new Refusal(403, 'REMOVED', 'You are no longer a member of this store.');
  return { user, ...presentMembership(row) };
}

const findByChannelKey = prepared((db, { keyHash }: { keyHash: string }) =>
  db.selectFrom('stores').selectAll().where('channelKeyHash', '=', keyHash),
);

export async function admitChannel({ db }: Reading, key: string) {
  const [row] = await findByChannelKey(db, { keyHash: sha256(key) });
  if (!row) throw new Refusal(401, 'BAD_CHANNEL_KEY', 'Send the store’s current channel key as the bearer token.');
  return { store: presentStore(row), member: null };
}

export async function loadStore({ db }: Reading, storeId: string) {
  return presentStore(await db.selectFrom('stores').selectAll().where('id', '=', storeId).executeTakeFirstOrThrow());
}
