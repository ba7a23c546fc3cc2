import { ACTIVITY_KINDS, type ActivityKind } from '@retail-merchant/core/stores';
import Boxes from 'lucide-react-native/icons/boxes';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useFormat, useList } from '@/data';
import { Chip, Empty, FilterBar, ListRow, PagedList, Screen, Text, type IconShape } from '@/ui';

const KINDS: Record<ActivityKind, { label: string; icon: IconShape }> = {
  price: { label: 'Prices', icon: Tag },
  stock: { label: 'Stock', icon: Boxes },
  refund: { label: 'Refunds', icon: Undo2 },
  staff: { label: 'Staff', icon: Users },
  setting: { label: 'Settings', icon: Settings },
};

export function ActivityScreen() {
  const { dateTime } = useFormat();
  const [kind, setKind] = useState<ActivityKind>();
  return (
    <Screen title="Activity" back="/more">
      <FilterBar>
        {ACTIVITY_KINDS.map((each) => (
          <Chip
            key={each}
            label={KINDS[each].label}
            on={each === kind}
            onPress={() => setKind(each === kind ? undefined : each)}
          />
        ))}
      </FilterBar>
      <PagedList
        key={kind}
        from={useList('activity.list', { kind })}
        keyOf={(entry) => entry.id}
        empty={
          <Empty
            icon={History}
            title="Nothing yet"
            hint="Changes to prices, stock, staff and settings are listed here, and so are refunds."
          />
        }
        row={(entry) => (
          <ListRow
            icon={KINDS[entry.kind].icon}
            title={entry.subject}
            subtitle={[entry.memberName, dateTime(entry.at)].filter(Boolean).join(' · ')}
          >
            <Text>{entry.change}</Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
