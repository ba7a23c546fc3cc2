import type { Customer } from '@retail-merchant/core/customers';
import { countOf } from '@retail-merchant/core/text';
import Users from 'lucide-react-native/icons/users';
import { useList } from '@/data';
import { Empty, ListRow, PagedList, Picture, Pill } from '@/ui';

export function CustomerList({
  search,
  selectedId,
  onPick,
}: {
  search: string;
  selectedId?: string | undefined;
  onPick(customer: Customer): void;
}) {
  const empty = search
    ? { title: 'Nobody matches' }
    : { title: 'No customers yet', hint: 'Shoppers are added as they order. You can add one yourself too.' };
  return (
    <PagedList
      from={useList('customers.list', { search }, { keepPrevious: true })}
      keyOf={(customer) => customer.id}
      empty={<Empty icon={Users} {...empty} />}
      row={(customer) => (
        <ListRow
          leading={<Picture name={customer.name} />}
          title={customer.name}
          subtitle={customer.phone ?? customer.email ?? undefined}
          trailing={
            customer.loyaltyPoints > 0 && <Pill tone="accent" label={countOf(customer.loyaltyPoints, 'point')} />
          }
          selected={customer.id === selectedId}
          onPress={() => onPick(customer)}
        />
      )}
    />
  );
}
