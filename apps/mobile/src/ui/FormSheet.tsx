import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  /** What its one button says. */
  action: string;
  /** For an action that cannot be undone. */
  danger?: boolean;
  /** From `useSavingForm`. */
  of: { submit(): unknown; isSaving: boolean; failure: string | undefined };
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({
  title,
  action,
  danger,
  of: { submit, isSaving, failure },
  onClose,
  children,
}: FormSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind={danger ? 'danger' : 'primary'} label={action} busy={isSaving} onPress={submit} />}
    >
      {children}
      <Notice>{failure}</Notice>
    </Sheet>
  );
}
