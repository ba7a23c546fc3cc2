import type { Message } from '@retail-merchant/core/chat';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useState } from 'react';
import { useFormat, useList } from '@/data';
import { Choices, Column, Empty, Icon, ListRow, PagedList, Row, SearchField, Sheet, Text } from '@/ui';
import { NoMatch, ProductPicture } from '../catalog';
import { describeOffer } from '../promotions';

type Attachment = NonNullable<Message['attachment']>;
export type PickedCard = Pick<Attachment, 'kind' | 'refId' | 'title'>;

export function Card({ kind, title, detail, photoId }: Attachment) {
  return (
    <Row gap={3}>
      {kind === 'product' ? (
        <ProductPicture name={title} photoId={photoId} />
      ) : (
        <Icon of={BadgePercent} ink="accent" size="large" />
      )}
      <Text>
        <Text type="strong">{title}</Text>
        {`\n${detail}`}
      </Text>
    </Row>
  );
}

const KINDS = [
  { value: 'product', label: 'Product' },
  { value: 'promotion', label: 'Promotion' },
] as const;

export function CardPicker({ onPick, onClose }: { onPick(card: PickedCard): void; onClose(): void }) {
  const format = useFormat();
  const [kind, setKind] = useState<PickedCard['kind']>('product');
  const [search, setSearch] = useState('');
  const products = useList('products.list', { search }, { keepPrevious: true });
  const promotions = useList('promotions.list', {});
  const pick = ({ id, name }: { id: string; name: string }) => {
    onPick({ kind, refId: id, title: name });
    onClose();
  };
  return (
    <Sheet tall title="Attach a card" onClose={onClose}>
      <Column pad={4} gap={3}>
        <Choices unlabelled label="Card" choices={KINDS} value={kind} onChange={setKind} />
        {kind === 'product' && <SearchField label="Search products" value={search} onChangeText={setSearch} />}
      </Column>
      {kind === 'product' ? (
        <PagedList
          key={kind}
          from={products}
          keyOf={({ id }) => id}
          empty={<NoMatch />}
          row={(product) => (
            <ListRow
              leading={<ProductPicture name={product.name} photoId={product.photoIds[0]} />}
              title={product.name}
              onPress={() => pick(product)}
            />
          )}
        />
      ) : (
        <PagedList
          key={kind}
          from={{
            ...promotions,
            data: promotions.data?.filter(({ status }) => status === 'active' || status === 'scheduled'),
          }}
          keyOf={({ id }) => id}
          empty={<Empty icon={BadgePercent} title="No promotion is running" />}
          row={(promotion) => (
            <ListRow
              title={promotion.name}
              subtitle={describeOffer(promotion, format)}
              onPress={() => pick(promotion)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
