export const PERMISSIONS = [
  'catalog',
  'stock',
  'orders',
  'deliveries',
  'returns',
  'refunds',
  'chat',
  'promotions',
  'reports',
  'staff',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** What an action asks of a member: nothing more, being an Owner, one flag, or any one of several. */
export type Access = 'member' | 'owner' | Permission | readonly Permission[];

export interface Rights {
  isOwner: boolean;
  permissions: readonly Permission[];
}

export const ANY_FLAG = PERMISSIONS;
export const PRODUCT_READERS = ['catalog', 'stock', 'orders', 'chat', 'promotions', 'reports'] as const;
export const ORDER_READERS = ['orders', 'returns', 'refunds', 'deliveries'] as const;
export const CUSTOMER_READERS = ['orders', 'returns', 'chat', 'promotions'] as const;
export const SALE_REVIEWERS = ['reports', 'refunds'] as const;
export const COST_READERS = ['catalog', 'reports'] as const;

export function can(member: Rights, access: Access): boolean {
  if (member.isOwner || access === 'member') return true;
  if (access === 'owner') return false;
  if (typeof access === 'string') return member.permissions.includes(access);
  return access.some((flag) => member.permissions.includes(flag));
}

/** Whether a member may invite or remove holders of a role. Nobody can hand out more than they have. */
export function mayManage(member: Rights, role: Rights): boolean {
  return (
    member.isOwner || (!role.isOwner && can(member, 'staff') && role.permissions.every((flag) => can(member, flag)))
  );
}

export function describeMissing(access: Access): string {
  if (access === 'owner') return 'Only an Owner can do this.';
  if (typeof access === 'string') return `This needs the “${access}” permission. Ask an Owner for it.`;
  return `This needs one of these permissions: ${access.join(', ')}. Ask an Owner for it.`;
}

export const DEFAULT_ROLES = [
  { name: 'Owner', isOwner: true, permissions: PERMISSIONS },
  { name: 'Manager', isOwner: false, permissions: PERMISSIONS.filter((flag) => flag !== 'staff') },
  { name: 'Clerk', isOwner: false, permissions: ['orders', 'returns', 'chat'] },
  { name: 'Driver', isOwner: false, permissions: [] },
] as const satisfies readonly (Rights & { name: string })[];
