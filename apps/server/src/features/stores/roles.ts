import { conflict, notFound } from '@retail-merchant/core';
import { PERMISSIONS } from '@retail-merchant/core/access';
import type { Role } from '@retail-merchant/core/stores';
import { fold } from '@retail-merchant/core/text';
import { fromJson, handle, newId, paginate, toJson, upsertRows, type StoreReading } from '../../platform/index';
import { logActivity } from './activity';
import type { RoleRow } from './tables';

const rolesOf = ({ db, store }: StoreReading) =>
  db.selectFrom('roles as r').selectAll().where('storeId', '=', store.id).where('retired', '=', 0);

function presentRole({ id, storeId, name, isOwner, permissions }: RoleRow): Role {
  return { id, storeId, name, isOwner: isOwner === 1, permissions: fromJson(permissions) };
}

export async function loadRole(context: StoreReading, id: string): Promise<Role> {
  return presentRole(
    await rolesOf(context)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('role')),
  );
}

async function loadEditableRole(context: StoreReading, id: string) {
  const role = await loadRole(context, id);
  if (role.isOwner) throw conflict('OWNER_ROLE', 'The Owner role always has every permission, and cannot be changed.');
  return role;
}

export const listRoles = handle('staff.roles', async (context, input) => {
  const page = await paginate(rolesOf(context), input, { by: { 'r.id': 'text' } });
  return { ...page, items: page.items.map(presentRole) };
});

export const saveRole = handle('staff.saveRole', async (tx, { id, name, permissions: wanted }) => {
  if (id) await loadEditableRole(tx, id);
  if ((await rolesOf(tx).execute()).some((other) => other.id !== id && fold(other.name) === fold(name))) {
    const message = 'Another role has this name.';
    throw conflict('ROLE_NAME_TAKEN', message, { fields: { name: message } });
  }
  const permissions = PERMISSIONS.filter((flag) => wanted.includes(flag));
  const row: RoleRow = {
    storeId: tx.store.id,
    id: id ?? newId(),
    name,
    isOwner: 0,
    permissions: toJson(permissions),
    retired: 0,
  };
  await upsertRows(tx.db, 'roles', [row], { key: ['storeId', 'id'], replace: ['name', 'permissions'] });
  await logActivity(tx, {
    kind: 'staff',
    subject: `Role ${name}`,
    change: `${id ? 'Now has' : 'Made with'} ${permissions.join(', ') || 'no permissions'}`,
  });
  tx.announce('access');
  return presentRole(row);
});

export const deleteRole = handle('staff.deleteRole', async (tx, { id }) => {
  const { db, store } = tx;
  const { name } = await loadEditableRole(tx, id);
  const holders = db.selectFrom('members').select('name').where('storeId', '=', store.id).where('roleId', '=', id);
  const holder = await holders.where('status', '!=', 'removed').executeTakeFirst();
  if (holder) throw conflict('ROLE_IN_USE', `${holder.name} has this role. Give them another first.`);
  await db.updateTable('roles').set({ retired: 1 }).where('storeId', '=', store.id).where('id', '=', id).execute();
  await logActivity(tx, { kind: 'staff', subject: `Role ${name}`, change: 'Deleted' });
  tx.announce('access');
  return {};
});
