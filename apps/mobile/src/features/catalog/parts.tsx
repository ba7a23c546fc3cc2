import { photoUrl } from '@retail-merchant/core/photos';
import { isLow, variantName, type ListedVariant, type StockLevel } from '@retail-merchant/core/stock';
import { useFormat, useImageSource } from '@/data';
import { ListRow, Picture, Pill, Text } from '@/ui';

export function ProductPicture({
  name,
  photoId,
  size,
}: {
  name: string;
  photoId: string | null | undefined;
  size?: 'large';
}) {
  return <Picture name={name} source={useImageSource(photoId && photoUrl(photoId, 'thumb'))} size={size} />;
}

/** Quiet while there is enough, and a pill once there is not. */
export function StockNote({ level }: { level: StockLevel }) {
  const { count } = useFormat();
  if (isLow(level))
    return level.stock === 0 ? (
      <Pill tone="danger" label="Sold out" />
    ) : (
      <Pill tone="warning" label={`${count(level.stock)} left`} />
    );
  return (
    <Text type="caption" ink="muted" figure>
      {level.tracked ? `${count(level.stock)} in stock` : 'Not tracked'}
    </Text>
  );
}

export function VariantRow({ variant, onPress }: { variant: ListedVariant; onPress(): void }) {
  return (
    <ListRow
      leading={<ProductPicture name={variant.productName} photoId={variant.photoId} />}
      title={variantName(variant)}
      subtitle={variant.sku}
      trailing={<StockNote level={variant} />}
      onPress={onPress}
    />
  );
}
