import { LIMITS } from '@retail-merchant/core';
import { mayManage } from '@retail-merchant/core/access';
import type { Invited, Member, Role } from '@retail-merchant/core/stores';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useList, useMembership } from '@/data';
import { Button, Empty, ListRow, PagedList, Picture, Pill, Screen, Tabs } from '@/ui';
import { InvitationSheet, InviteSheet } from './invitations';
import { MemberSheet } from './MemberSheet';
import { describeRole } from './permissions';
import { RoleSheet } from './RoleSheet';

const VIEWS = [
  { value: 'people', label: 'People' },
  { value: 'roles', label: 'Roles' },
] as const;

type Open =
  | { sheet: 'invite' }
  | { sheet: 'invitation'; invited: Invited }
  | { sheet: 'member'; member: Member }
  | { sheet: 'role'; role?: Role };

export function StaffScreen() {
  const { member: self } = useMembership();
  const [view, setView] = useState<'people' | 'roles'>('people');
  const [open, setOpen] = useState<Open>();
  const people = useList('staff.list', {});
  const roles = useList('staff.roles', { limit: LIMITS.pageRows });
  const grantable = (roles.data ?? []).filter((role) => mayManage(self, role));
  const sheet = {
    onClose: () => setOpen(undefined),
    onInvited: (invited: Invited) => setOpen({ sheet: 'invitation', invited }),
  };

  const footer =
    view === 'people' ? (
      <Button icon={UserPlus} label="Invite" onPress={() => setOpen({ sheet: 'invite' })} />
    ) : (
      self.isOwner && <Button icon={Plus} label="New role" onPress={() => setOpen({ sheet: 'role' })} />
    );
  return (
    <Screen
      title="Staff"
      back="/more"
      band={<Tabs label="Staff" choices={VIEWS} value={view} onChange={setView} />}
      footer={footer}
    >
      {view === 'people' ? (
        <PagedList
          key="people"
          from={people}
          keyOf={(member) => member.id}
          empty={<Empty icon={Users} title="Nobody yet" />}
          row={(member) => (
            <ListRow
              leading={<Picture name={member.name} />}
              title={member.id === self.id ? `${member.name} (you)` : member.name}
              subtitle={[
                roles.data?.find(({ id }) => id === member.roleId)?.name,
                member.email !== member.name && member.email,
              ]
                .filter(Boolean)
                .join(' · ')}
              trailing={<InvitationPill expiresAt={member.inviteExpiresAt} />}
              onPress={
                grantable.some(({ id }) => id === member.roleId)
                  ? () => setOpen({ sheet: 'member', member })
                  : undefined
              }
            />
          )}
        />
      ) : (
        <PagedList
          key="roles"
          from={roles}
          keyOf={(role) => role.id}
          empty={<Empty icon={Shield} title="No roles" />}
          row={(role) => (
            <ListRow
              icon={Shield}
              title={role.name}
              subtitle={describeRole(role)}
              onPress={self.isOwner && !role.isOwner ? () => setOpen({ sheet: 'role', role }) : undefined}
            />
          )}
        />
      )}
      {open?.sheet === 'invite' && <InviteSheet roles={grantable} {...sheet} />}
      {open?.sheet === 'invitation' && <InvitationSheet invited={open.invited} {...sheet} />}
      {open?.sheet === 'member' && <MemberSheet member={open.member} roles={grantable} {...sheet} />}
      {open?.sheet === 'role' && <RoleSheet role={open.role} {...sheet} />}
    </Screen>
  );
}

const hasPassed = (instant: string) => Date.parse(instant) < Date.now();

function InvitationPill({ expiresAt }: { expiresAt: string | null }) {
  if (!expiresAt) return null;
  return hasPassed(expiresAt) ? <Pill tone="danger" label="Expired" /> : <Pill tone="warning" label="Invited" />;
}
