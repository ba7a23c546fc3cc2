import type { Member, Role } from '@retail-merchant/core/stores';
import { useState } from 'react';
import { useCan, useCommand } from '@/data';
import { Button, Choices, confirm, Notice, Sheet, Text, toast, toastFailure } from '@/ui';
import { roleChoices, type StaffSheetProps } from './invitations';
import { describeRole } from './permissions';

export function MemberSheet({
  member,
  roles,
  onClose,
  onInvited,
}: StaffSheetProps & { member: Member; roles: Role[] }) {
  const { id, name, status } = member;
  const [setRole, resend, remove] = [
    useCommand('staff.setRole'),
    useCommand('staff.resendInvite'),
    useCommand('staff.remove'),
  ];
  const [roleId, setRoleId] = useState(member.roleId);
  const role = roles.find((each) => each.id === roleId);
  const isInvited = status === 'invited';
  const isOwner = useCan()('owner');

  async function askToRemove() {
    onClose();
    const message = isInvited
      ? 'Its link and code stop working.'
      : 'They lose access at once. What they did stays under their name.';
    if (
      !(await confirm({
        title: isInvited ? 'Revoke this invitation?' : `Remove ${name}?`,
        message,
        yes: isInvited ? 'Revoke' : 'Remove',
        danger: true,
      }))
    )
      return;
    await remove.run({ id }).catch(toastFailure);
  }

  async function saveRole() {
    await setRole.run({ id, roleId });
    toast({ title: `${name} is now ${role?.name}` });
    onClose();
  }

  const footer = (
    <>
      {roleId !== member.roleId && (
        <Button label="Change role" busy={setRole.isRunning} onPress={() => saveRole().catch(() => undefined)} />
      )}
      {isInvited && (
        <Button
          kind="secondary"
          label="Resend invitation"
          busy={resend.isRunning}
          onPress={() => resend.run({ id }).then(onInvited, () => undefined)}
        />
      )}
      <Button kind="quietDanger" label={isInvited ? 'Revoke invitation' : 'Remove from staff'} onPress={askToRemove} />
    </>
  );
  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      {isOwner && <Choices label="Role" choices={roleChoices(roles)} value={roleId} onChange={setRoleId} />}
      <Text type="caption" ink="muted">
        {role && describeRole(role)}
      </Text>
      <Notice>{setRole.failure ?? resend.failure}</Notice>
    </Sheet>
  );
}
