import type { ProductFilter } from '@retail-merchant/core/catalog';
import { useState } from 'react';
import { callServer } from '@/data';
import { toastFailure } from '@/ui';

/** The products that are ticked. `ids` is undefined while the list is not in selecting mode. */
export function useSelection(filter: ProductFilter) {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const [isFetching, setFetching] = useState(false);
  const add = (more: string[]) => setIds((now) => now && new Set([...now, ...more]));

  function remove(gone: string[]) {
    const unwanted = new Set(gone);
    setIds((now) => now && new Set([...now].filter((id) => !unwanted.has(id))));
  }

  async function addAllMatching() {
    setFetching(true);
    await callServer('products.ids', filter).then((all) => add(all.ids), toastFailure);
    setFetching(false);
  }

  return {
    ids,
    isFetching,
    remove,
    addAllMatching,
    start: () => setIds(new Set()),
    stop: () => setIds(undefined),
    toggle: (id: string) => (ids?.has(id) ? remove([id]) : add([id])),
  };
}

export type Selection = ReturnType<typeof useSelection>;
