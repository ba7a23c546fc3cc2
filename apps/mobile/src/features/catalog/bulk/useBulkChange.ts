import { LIMITS } from '@retail-merchant/core';
import type { BulkChange } from '@retail-merchant/core/catalog';
import { countOf } from '@retail-merchant/core/text';
import { useRef, useState } from 'react';
import { useCommand } from '@/data';
import { toast } from '@/ui';
import type { Selection } from './useSelection';

export type BulkAction = BulkChange | { kind: 'delete' } | { kind: 'restore' };

/**
 * Changes the selection some products at a time, so that sales go on between. Those that are done leave the selection,
 * so trying again after a failure never changes a price twice. Those that were skipped stay in it.
 */
export function useBulkChange(selection: Selection, onFinished: () => void) {
  const change = useCommand('products.change');
  const setDeleted = { delete: useCommand('products.archive'), restore: useCommand('products.restore') };
  const [progress, setProgress] = useState<{ done: number; of: number }>();
  const skipped = useRef(new Set<string>());

  async function send(ids: string[], action: BulkAction) {
    if (action.kind === 'delete' || action.kind === 'restore') await setDeleted[action.kind].run({ ids });
    else for (const { id } of (await change.run({ ids, change: action })).skipped) skipped.current.add(id);
    selection.remove(ids.filter((id) => !skipped.current.has(id)));
  }

  async function sendAll(ids: string[], action: BulkAction) {
    for (let done = 0; done < ids.length; done += LIMITS.productsPerChange) {
      setProgress({ done, of: ids.length });
      await send(ids.slice(done, done + LIMITS.productsPerChange), action);
    }
  }

  async function apply(action: BulkAction) {
    const ids = [...(selection.ids ?? [])].filter((id) => !skipped.current.has(id));
    await sendAll(ids, action).finally(() => setProgress(undefined));
    const verb = action.kind === 'delete' ? 'deleted' : action.kind === 'restore' ? 'restored' : 'changed';
    const title = `${countOf(ids.filter((id) => !skipped.current.has(id)).length, 'product')} ${verb}`;
    const left = skipped.current.size;
    onFinished();
    if (left === 0) selection.stop();
    toast(
      left === 0
        ? { title }
        : {
            tone: 'danger',
            title,
            body: `${countOf(left, 'product')} still selected: the new price would be below zero or too large.`,
          },
    );
  }

  return { apply, progress };
}
