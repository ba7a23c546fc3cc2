import { contract } from '@retail-merchant/core';
import { PERMISSIONS } from '@retail-merchant/core/access';
import type { Role } from '@retail-merchant/core/stores';
import { useController } from 'react-hook-form';
import { useCommand } from '@/data';
import { Button, Column, FormText, Notice, Sheet, Toggle, useSavingForm } from '@/ui';
import { PERMISSION_WORDS } from './permissions';

export function RoleSheet({ role, onClose }: { role: Role | undefined; onClose(): void }) {
  const [save, remove] = [useCommand('staff.saveRole'), useCommand('staff.deleteRole')];
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['staff.saveRole'].input,
    initial: { id: role?.id, name: role?.name ?? '', permissions: role?.permissions ?? [] },
    save: (edited) => save.run(edited).then(onClose),
  });
  const { value: granted, onChange } = useController({ control, name: 'permissions' }).field;
  const footer = (
    <>
      <Notice>{failure ?? remove.failure}</Notice>
      <Button label="Save role" busy={isSaving} onPress={submit} />
    </>
  );
  return (
    <Sheet title={role ? 'Edit role' : 'New role'} onClose={onClose} footer={footer}>
      <FormText control={control} name="name" label="Role name" />
      <Column gap={1}>
        {PERMISSIONS.map((flag) => (
          <Toggle
            key={flag}
            {...PERMISSION_WORDS[flag]}
            value={granted.includes(flag)}
            onChange={(on) => onChange(on ? [...granted, flag] : granted.filter((other) => other !== flag))}
          />
        ))}
      </Column>
      {role && (
        <Button
          kind="quietDanger"
          label="Delete role"
          busy={remove.isRunning}
          onPress={() => remove.run({ id: role.id }).then(onClose, () => undefined)}
        />
      )}
    </Sheet>
  );
}
