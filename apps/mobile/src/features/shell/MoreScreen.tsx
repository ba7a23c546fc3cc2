import { ANY_FLAG, type Access } from '@retail-merchant/core/access';
import { router, type Href } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import Plug from 'lucide-react-native/icons/plug';
import { useCan, useMembership } from '@/data';
import { ListRow, Page, Picture, Screen, Section, type IconShape } from '@/ui';
import { SignOutButton } from '../accounts';

interface Entry {
  title: string;
  subtitle: string;
  icon: IconShape;
  href: Href;
  access: Access;
}

const MENU: Record<string, Entry[]> = {
  Stock: [
    {
      title: 'Stock adjust',
      subtitle: 'Deliveries in, damage and counts',
      icon: Boxes,
      href: '/stock',
      access: 'stock',
    },
    {
      title: 'Recount list',
      subtitle: 'Counts that were corrected to sell',
      icon: ClipboardList,
      href: '/stock/recount',
      access: 'stock',
    },
    { title: 'Import CSV', subtitle: 'Add many products at once', icon: FileUp, href: '/import', access: 'catalog' },
  ],
  Store: [
    { title: 'Alerts', subtitle: 'Low stock and new orders', icon: Bell, href: '/alerts', access: ANY_FLAG },
    {
      title: 'Shopper channel',
      subtitle: 'Take orders from your site or bot',
      icon: Plug,
      href: '/channel',
      access: 'owner',
    },
  ],
};

export function MoreScreen() {
  const can = useCan();
  const { store, member } = useMembership();
  return (
    <Screen title="More">
      <Page>
        <Section rows>
          <ListRow
            leading={<Picture name={member.name} />}
            title={member.name}
            subtitle={`${member.roleName} · ${store.name}`}
          />
        </Section>
        {Object.entries(MENU).map(([title, entries]) => {
          const allowed = entries.filter((entry) => can(entry.access));
          if (allowed.length === 0) return null;
          return (
            <Section key={title} title={title} rows>
              {allowed.map(({ href, access, ...row }) => (
                <ListRow key={row.title} {...row} onPress={() => router.push(href)} />
              ))}
            </Section>
          );
        })}
        <SignOutButton />
      </Page>
    </Screen>
  );
}
