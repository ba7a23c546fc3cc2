import type { Permission } from '@retail-merchant/core/access';
import type { Role } from '@retail-merchant/core/stores';

export const PERMISSION_WORDS: Record<Permission, { label: string; hint: string }> = {
  catalog: { label: 'Catalog', hint: 'Add, edit and import products, and see costs' },
  stock: { label: 'Stock', hint: 'Adjust and count stock' },
  orders: { label: 'Orders', hint: 'Sell, and complete or cancel orders' },
  deliveries: { label: 'Deliveries', hint: 'Schedule and assign deliveries' },
  returns: { label: 'Returns', hint: 'Scan and receive returns' },
  refunds: { label: 'Refunds', hint: 'Approve returns, and cancel paid orders' },
  chat: { label: 'Chat', hint: 'Answer customers' },
  promotions: { label: 'Promotions', hint: 'Run discounts and loyalty' },
  reports: { label: 'Reports', hint: 'See sales totals and costs' },
  staff: { label: 'Staff', hint: 'Invite and remove people who have no more than this role' },
};

export function describeRole({ isOwner, permissions }: Role): string {
  if (isOwner) return 'Everything, roles and settings included';
  return permissions.map((flag) => PERMISSION_WORDS[flag].label).join(', ') || 'Only the deliveries assigned to them';
}
