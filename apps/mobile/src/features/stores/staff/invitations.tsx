import { contract } from '@retail-merchant/core';
import { INVITATION_DAYS, type Invited, type Role } from '@retail-merchant/core/stores';
import Share from 'lucide-react-native/icons/share-2';
import { useWatch } from 'react-hook-form';
import { useCommand, useStore } from '@/data';
import { shareText } from '@/device/share';
import {
  Button,
  Copyable,
  FormChoices,
  FormSheet,
  FormText,
  Notice,
  Sheet,
  Text,
  toastFailure,
  useSavingForm,
  VERBATIM,
} from '@/ui';
import { describeRole } from './permissions';

export interface StaffSheetProps {
  onClose(): void;
  onInvited(invited: Invited): void;
}

export const roleChoices = (roles: Role[]) => roles.map(({ id, name }) => ({ value: id, label: name }));

export function InviteSheet({ roles, onClose, onInvited }: StaffSheetProps & { roles: Role[] }) {
  const invite = useCommand('staff.invite');
  const form = useSavingForm({
    schema: contract['staff.invite'].input,
    initial: { email: '', roleId: (roles.find(({ name }) => name === 'Clerk') ?? roles.at(-1))?.id },
    save: (invitation) => invite.run(invitation).then(onInvited),
  });
  const roleId = useWatch({ control: form.control, name: 'roleId' });
  const role = roles.find(({ id }) => id === roleId);
  return (
    <FormSheet title="Invite someone" action="Send invitation" of={form} onClose={onClose}>
      <FormText control={form.control} name="email" label="Email" inputMode="email" {...VERBATIM} />
      <FormChoices control={form.control} name="roleId" label="Role" choices={roleChoices(roles)} />
      <Text type="caption" ink="muted">
        {role && describeRole(role)}
      </Text>
    </FormSheet>
  );
}

export function InvitationSheet({
  invited: { email, inviteCode, inviteLink, isEmailed },
  onClose,
}: StaffSheetProps & { invited: Invited }) {
  const message = `Join ${useStore().name} on Retail Merchant: ${inviteLink}`;
  const footer = (
    <>
      {shareText && (
        <Button icon={Share} label="Share the link" onPress={() => shareText?.(message).catch(toastFailure)} />
      )}
      <Button kind="secondary" label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Invitation" onClose={onClose} footer={footer}>
      <Notice tone={isEmailed ? 'success' : 'accent'}>
        {isEmailed
          ? `It is on its way to ${email}.`
          : `This server sends no email, so pass this on to ${email} yourself.`}
      </Notice>
      <Copyable label="Link" value={inviteLink} />
      <Copyable label="Code" value={inviteCode} />
      <Text type="caption" ink="muted">{`It works once, for whoever has it, within ${INVITATION_DAYS} days.`}</Text>
    </Sheet>
  );
}
