import { z } from 'zod';
import { PERMISSIONS } from '../access/index';
import { command, email, id, nothing, page, pageInput, query, text } from '../calls/index';

export const INVITATION_DAYS = 7;

const role = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  isOwner: z.boolean(),
  permissions: z.array(z.enum(PERMISSIONS)),
});
export type Role = z.infer<typeof role>;

const member = z.object({
  id: z.string(),
  storeId: z.string(),
  userId: z.string().nullable(),
  email: z.string(),
  name: z.string(),
  roleId: z.string(),
  status: z.enum(['invited', 'active', 'removed']),
  inviteExpiresAt: z.string().nullable(),
});
export type Member = z.infer<typeof member>;

const invited = member.extend({ inviteCode: z.string(), inviteLink: z.string(), isEmailed: z.boolean() });
export type Invited = z.infer<typeof invited>;

export const ACTIVITY_KINDS = ['price', 'stock', 'refund', 'staff', 'setting'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

const activity = z.object({
  id: z.string(),
  kind: z.enum(ACTIVITY_KINDS),
  /** What was changed: a variant, an order, a person, a role or the store. */
  subject: z.string(),
  change: z.string(),
  /** The whole of a discarded command, as JSON. */
  contents: z.string().nullable(),
  memberName: z.string().nullable(),
  at: z.string(),
});

const inviteCode = z.object({ inviteCode: text('The invitation code', 300) });
const staffQuery = { scope: 'store', permission: 'staff', topics: ['access'], input: pageInput } as const;
const staffCommand = { scope: 'store', permission: 'staff', queueable: false } as const;
const ownerCommand = { scope: 'store', permission: 'owner', queueable: false } as const;

export const staffCalls = {
  'staff.list': query({ ...staffQuery, output: page(member) }),
  'staff.roles': query({ ...staffQuery, output: page(role) }),
  'staff.invite': command({
    ...staffCommand,
    input: z.object({ email, roleId: text('The role', 100) }),
    output: invited,
  }),
  /** Makes a new code, and ends the old one. */
  'staff.resendInvite': command({ ...staffCommand, input: z.object({ id }), output: invited }),
  /** Also revokes an invitation. */
  'staff.remove': command({ ...staffCommand, input: z.object({ id }), output: nothing }),
  'staff.setRole': command({ ...ownerCommand, input: z.object({ id, roleId: id }), output: member }),
  'staff.saveRole': command({
    ...ownerCommand,
    input: z.object({
      id: id.optional(),
      name: text('The role’s name', 40),
      permissions: z.array(z.enum(PERMISSIONS)).max(100),
    }),
    output: role,
  }),
  'staff.deleteRole': command({ ...ownerCommand, input: z.object({ id }), output: nothing }),
  'invitations.get': query({
    scope: 'public',
    topics: [],
    input: inviteCode,
    output: z.object({ storeName: z.string(), roleName: z.string(), email: z.string() }),
  }),
  'invitations.accept': command({
    scope: 'user',
    queueable: false,
    input: inviteCode,
    output: z.object({ storeId: z.string() }),
  }),
  'activity.list': query({
    scope: 'store',
    permission: 'owner',
    topics: ['activity'],
    input: pageInput.extend({ kind: z.enum(ACTIVITY_KINDS).nullish() }),
    output: page(activity),
  }),
};
