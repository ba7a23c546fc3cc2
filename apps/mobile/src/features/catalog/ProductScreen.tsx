import type { Product } from '@retail-merchant/core/catalog';
import { router } from 'expo-router';
import Barcode from 'lucide-react-native/icons/barcode';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useAnswer, useCan, useCommand, useFormat, useQueuedStock } from '@/data';
import { Button, Halves, ListRow, Loaded, Notice, Page, Row, Screen, Section, Text, toastFailure } from '@/ui';
import { ProductPicture, StockNote } from './parts';
import { useDeleteProduct } from './useDeleteProduct';

/** Characters, on a small phone. */
const FITS_THE_TITLE = 26;

export function ProductScreen({ id }: { id: string }) {
  const product = useAnswer('products.get', { id });
  const footer = useCan()('catalog') && product.data && <Actions product={product.data} />;
  return (
    <Screen title={product.data?.name ?? 'Product'} subtitle={product.data?.category} back="/products" footer={footer}>
      <Loaded from={product}>{(loaded) => <Details product={loaded} />}</Loaded>
    </Screen>
  );
}

function Details({
  product: { id, name, description, photoIds, optionNames, variants, archived },
}: {
  product: Product;
}) {
  const { money } = useFormat();
  const can = useCan();
  const seesStock = can(['stock', 'catalog', 'reports']);
  return (
    <Page>
      <Notice tone="warning">{archived && 'This product is deleted, so it is off sale.'}</Notice>
      {name.length > FITS_THE_TITLE && <Text type="strong">{name}</Text>}
      {photoIds.length > 0 && (
        <Row gap={2} wrap>
          {photoIds.map((photoId) => (
            <ProductPicture key={photoId} name={name} photoId={photoId} size="large" />
          ))}
        </Row>
      )}
      {!!description && <Text>{description}</Text>}
      <Section
        title={optionNames.join(' / ') || 'Price and stock'}
        hint={seesStock ? 'Tap a row for its stock and history.' : undefined}
        rows
      >
        {variants.map(useQueuedStock()).map((variant) => (
          <ListRow
            key={variant.id}
            title={variant.optionValues.join(' / ') || name}
            subtitle={[variant.sku, variant.barcode, variant.costCents !== null && `costs ${money(variant.costCents)}`]
              .filter(Boolean)
              .join(' · ')}
            value={money(variant.priceCents)}
            trailing={<StockNote level={variant} />}
            onPress={seesStock ? () => router.push(`/stock/${variant.id}`) : undefined}
          />
        ))}
      </Section>
      <Section rows>
        {can('reports') && (
          <ListRow icon={ChartColumn} title="Sales report" onPress={() => router.push(`/product/${id}/report`)} />
        )}
        <ListRow icon={Barcode} title="Print labels" onPress={() => router.push(`/labels?productId=${id}`)} />
      </Section>
    </Page>
  );
}

function Actions({ product }: { product: Product }) {
  const deleteProduct = useDeleteProduct();
  const restore = useCommand('products.restore');
  if (product.archived) {
    return (
      <Button
        label="Restore"
        busy={restore.isRunning}
        onPress={() => restore.run({ ids: [product.id] }).catch(toastFailure)}
      />
    );
  }
  return (
    <Halves>
      <Button kind="secondary" icon={Trash} label="Delete" onPress={() => deleteProduct(product)} />
      <Button icon={Pencil} label="Edit" onPress={() => router.push(`/product/${product.id}/edit`)} />
    </Halves>
  );
}
