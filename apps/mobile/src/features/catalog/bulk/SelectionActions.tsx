import { useState } from 'react';
import { useFormat } from '@/data';
import { Button, Halves } from '@/ui';
import { BulkSheet } from './BulkSheet';
import type { Selection } from './useSelection';

/** The footer of the products list while it is in selecting mode. */
export function SelectionActions({
  selection,
  isFiltered,
  areDeleted,
}: {
  selection: Selection;
  isFiltered: boolean;
  areDeleted: boolean;
}) {
  const { count } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const size = selection.ids?.size ?? 0;
  return (
    <>
      <Halves>
        <Button
          kind="secondary"
          label={isFiltered ? 'Select all matches' : 'Select all'}
          busy={selection.isFetching}
          onPress={selection.addAllMatching}
        />
        <Button
          label={size > 0 ? `Change ${count(size)}` : 'Change'}
          disabled={size === 0}
          onPress={() => setOpen(true)}
        />
      </Halves>
      {isOpen && <BulkSheet selection={selection} areDeleted={areDeleted} onClose={() => setOpen(false)} />}
    </>
  );
}
