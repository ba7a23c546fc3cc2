import type { ReactNode } from 'react';
import { useServerUrl } from '@/data';
import { Button, Column, Notice, Page, Text, Welcome } from '@/ui';
import { ServerButton } from './ServerButton';

interface DoorwayProps {
  title: string;
  action?: string;
  form: { submit(): unknown; isSaving: boolean; failure: string | undefined };
  /** Other ways in, under the main button. */
  others: ReactNode;
  children: ReactNode;
}

/** What signing in and signing up have in common. */
export function Doorway({ title, action = title, form, others, children }: DoorwayProps) {
  const hasServer = useServerUrl() !== '';
  return (
    <Welcome title={title}>
      <Page>
        {hasServer ? (
          <Column gap={4}>
            {children}
            <Notice>{form.failure}</Notice>
            <Button label={action} busy={form.isSaving} onPress={form.submit} />
            <Column>{others}</Column>
          </Column>
        ) : (
          <Text ink="muted">First tell the app where your shop’s server is. It prints its address when it starts.</Text>
        )}
        <ServerButton />
      </Page>
    </Welcome>
  );
}
