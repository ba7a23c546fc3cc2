import type { PreviewRow } from '@retail-merchant/core/imports';
import type { ReactNode } from 'react';
import { ListRow, Pill, Text, type PillProps } from '@/ui';

const PILLS: Record<PreviewRow['outcome'], PillProps> = {
  create: { label: 'New', tone: 'success' },
  update: { label: 'Changed', tone: 'accent' },
  unchanged: { label: 'No change' },
  skip: { label: 'Skipped' },
  error: { label: 'Error', tone: 'danger' },
};

interface ReadRowProps {
  read: PreviewRow;
  title: string;
  facts: (string | false | null)[];
  value?: string | undefined;
  children?: ReactNode;
}

/** One row of a file: its values as they were read, and what importing it would do. */
export function ReadRow({
  read: { row, outcome, changes, errors, notes },
  title,
  facts,
  value,
  children,
}: ReadRowProps) {
  const lines = [
    { ink: 'muted', texts: [[`Row ${row}`, ...facts].filter(Boolean).join(' · ')] },
    { ink: 'accent', texts: changes.map(({ label, from, to }) => `${label}: ${from || 'none'} → ${to}`) },
    { ink: 'danger', texts: errors },
    { ink: 'warning', texts: notes },
  ] as const;
  return (
    <ListRow title={title || 'No name'} value={value} trailing={<Pill {...PILLS[outcome]} />}>
      {lines.flatMap(({ ink, texts }) =>
        texts.map((text, at) => (
          <Text key={`${ink} ${at}`} type="caption" ink={ink}>
            {text}
          </Text>
        )),
      )}
      {children}
    </ListRow>
  );
}
