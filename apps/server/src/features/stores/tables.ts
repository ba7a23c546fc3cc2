import type { Permission } from '@retail-merchant/core/access';
import type { Store, TaxSettings } from '@retail-merchant/core/stores';
import type { Flag, Json } from '../../platform/index';

export interface StoreRow extends Omit<Store, 'tax' | 'hasChannelKey'> {
  tax: Json<TaxSettings>;
  channelKeyHash: string | null;
}

interface RoleRow {
  storeId: string;
  id: string;
  name: string;
  isOwner: Flag;
  permissions: Json<Permission[]>;
}

interface MemberRow {
  storeId: string;
  id: string;
  userId: string | null;
  email: string;
  /** How history names this member, even once they have left. */
  name: string;
  roleId: string;
  status: 'invited' | 'active' | 'removed';
  createdAt: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    stores: StoreRow;
    roles: RoleRow;
    members: MemberRow;
  }
}
