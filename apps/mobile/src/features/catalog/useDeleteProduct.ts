import type { Product } from '@retail-merchant/core/catalog';
import { useCommand } from '@/data';
import { confirm, toast, toastFailure } from '@/ui';

export function useDeleteProduct() {
  const archive = useCommand('products.archive');
  return async ({ id, name }: Product) => {
    const message = 'It goes off sale. Its orders and stock history are kept, and you can restore it from Deleted.';
    if (!(await confirm({ title: `Delete ${name}?`, message, yes: 'Delete', danger: true }))) return;
    await archive.run({ ids: [id] }).then(() => toast({ title: `${name} is deleted` }), toastFailure);
  };
}
