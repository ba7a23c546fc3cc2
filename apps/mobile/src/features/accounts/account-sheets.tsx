import { contract } from '@retail-merchant/core';
import { endSession, useCommand } from '@/data';
import { FormSheet, FormText, Text, toast, useSavingForm, VERBATIM } from '@/ui';

interface AccountSheetProps {
  hasPassword: boolean;
  onClose(): void;
}

const CURRENT_PASSWORD = {
  name: 'currentPassword',
  label: 'Current password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  ...VERBATIM,
} as const;

export function PasswordSheet({ hasPassword, onClose }: AccountSheetProps) {
  const change = useCommand('account.changePassword');
  const form = useSavingForm({
    schema: contract['account.changePassword'].input,
    initial: { currentPassword: '', password: '' },
    async save(passwords) {
      await change.run(passwords);
      toast({ title: 'Your password is changed' });
      onClose();
    },
  });
  return (
    <FormSheet title="Password" action="Save password" of={form} onClose={onClose}>
      {hasPassword && <FormText control={form.control} {...CURRENT_PASSWORD} />}
      <FormText
        control={form.control}
        name="password"
        label="New password"
        hint="Your other devices will be signed out."
        secureTextEntry
        autoComplete="new-password"
        {...VERBATIM}
      />
    </FormSheet>
  );
}

export function DeleteSheet({ hasPassword, onClose }: AccountSheetProps) {
  const remove = useCommand('account.delete');
  const form = useSavingForm({
    schema: contract['account.delete'].input,
    initial: { currentPassword: '' },
    save: (confirmation) => remove.run(confirmation).then(endSession),
  });
  return (
    <FormSheet title="Delete your account?" action="Delete for good" danger of={form} onClose={onClose}>
      <Text ink="muted">
        You leave every store, and your sales there are shown under “Former member”. A store that has only you is
        closed, and nobody can open it again.
      </Text>
      {hasPassword && <FormText control={form.control} {...CURRENT_PASSWORD} />}
    </FormSheet>
  );
}
