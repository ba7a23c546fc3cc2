import { ProductImportScreen } from '@/features/imports/ProductImportScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="catalog">
      <ProductImportScreen />
    </Needs>
  );
}
