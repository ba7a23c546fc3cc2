import { ProductEditor } from '@/features/catalog/editor/ProductEditor';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="catalog">
      <ProductEditor />
    </Needs>
  );
}
