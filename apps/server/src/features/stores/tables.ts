import type { Permission } from '@retail-merchant/core/access';
import type { ActivityKind, Store, TaxSettings } from '@retail-merchant/core/stores';
import type { Flag, Json } from '../../platform/index';

export interface StoreRow extends Omit<Store, 'tax' | 'hasChannelKey'> {
  tax: Json<TaxSettings>;
  channelKeyHash: string | null;
}

export interface RoleRow {
  storeId: string;
  id: string;
  name: string;
  isOwner: Flag;
  permissions: Json<Permission[]>;
  /** Deleted, but kept for the former members who had it. */
  retired: Flag;
}

export interface MemberRow {
  storeId: string;
  id: string;
  userId: string | null;
  email: string;
  /** How history names this member, even once they have left. */
  name: string;
  roleId: string;
  status: 'invited' | 'active' | 'removed';
  createdAt: string;
  /** These four are set only while the member is invited. */
  invitedBy: string | null;
  inviteNonce: string | null;
  inviteCodeHash: string | null;
  inviteExpiresAt: string | null;
}

export interface ActivityRow {
  storeId: string;
  id: string;
  kind: ActivityKind;
  subject: string;
  change: string;
  contents: string | null;
  memberId: string | null;
  at: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    stores: StoreRow;
    roles: RoleRow;
    members: MemberRow;
    activity: ActivityRow;
  }
}

declare module '../../platform/pipeline/context' {
  interface Events {
    'member.removed': { memberId: string };
  }
  interface Jobs {
    'staff.mailInvitation': { memberId: string };
  }
}
