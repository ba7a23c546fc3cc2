import { LIMITS } from '@retail-merchant/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useList } from '@/data';
import { Button, Chip, Column, Empty, Icon, ListRow, PagedList, Row, SearchField, Sheet, type Paged } from '@/ui';

interface Target {
  id: string;
  name: string;
}

interface TargetFieldProps {
  scope: 'products' | 'categories';
  value: Target[];
  onChange(targets: Target[]): void;
}

export function TargetField({ scope, value, onChange }: TargetFieldProps) {
  const [isPicking, setPicking] = useState(false);
  const [search, setSearch] = useState('');
  const products = useList(
    'products.list',
    { search },
    { enabled: isPicking && scope === 'products', keepPrevious: true },
  );
  const categories = useList(
    'products.categories',
    { limit: LIMITS.pageRows },
    { enabled: isPicking && scope === 'categories' },
  );
  const offered: Paged<Target> =
    scope === 'products' ? products : { ...categories, data: categories.data?.map(({ name }) => ({ id: name, name })) };
  const isPicked = (id: string) => value.some((target) => target.id === id);
  const toggle = ({ id, name }: Target) =>
    onChange(isPicked(id) ? value.filter((target) => target.id !== id) : [...value, { id, name }]);
  const close = () => setPicking(false);
  return (
    <Row gap={2} wrap>
      {value.map((target) => (
        <Chip key={target.id} removable label={target.name} onPress={() => toggle(target)} />
      ))}
      <Chip icon={Plus} label={`Pick ${scope}`} onPress={() => setPicking(true)} />
      {isPicking && (
        <Sheet tall title={`Pick ${scope}`} onClose={close} footer={<Button label="Done" onPress={close} />}>
          {scope === 'products' && (
            <Column pad={4}>
              <SearchField label="Search products" value={search} onChangeText={setSearch} />
            </Column>
          )}
          <PagedList
            from={offered}
            keyOf={(target) => target.id}
            empty={<Empty icon={Tag} title={`No ${scope} found`} />}
            row={(target) => (
              <ListRow
                title={target.name}
                selected={isPicked(target.id)}
                trailing={isPicked(target.id) && <Icon of={Check} ink="accent" />}
                onPress={() => toggle(target)}
              />
            )}
          />
        </Sheet>
      )}
    </Row>
  );
}
