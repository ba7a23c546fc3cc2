import { ANY_FLAG, CUSTOMER_READERS, PRODUCT_READERS, type Access } from '@retail-merchant/core/access';
import { SUGGESTION_READERS } from '@retail-merchant/core/purchasing';
import { TILL_READERS } from '@retail-merchant/core/till';
import { router, type Href } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import Contact from 'lucide-react-native/icons/contact';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Boxes from 'lucide-react-native/icons/boxes';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useCan, useMembership } from '@/data';
import { ListRow, Page, Screen, Section, type IconShape } from '@/ui';
import { SignOutButton } from '../accounts';
import { StoreSwitcher } from '../stores';

interface Entry {
  title: string;
  subtitle: string;
  icon: IconShape;
  href: Href;
  access: Access;
}

const MENU: Record<string, Entry[]> = {
  Selling: [
    {
      title: 'Cash-up',
      subtitle: 'Float, pay-outs, drivers’ cash and the count',
      icon: Banknote,
      href: '/till',
      access: TILL_READERS,
    },
    {
      title: 'Reports',
      subtitle: 'Sales, best sellers, tax and stock value',
      icon: ChartColumn,
      href: '/reports',
      access: 'reports',
    },
    {
      title: 'Deliveries',
      subtitle: 'Who takes what, and when',
      icon: Truck,
      href: '/deliveries',
      access: 'deliveries',
    },
    { title: 'My tasks', subtitle: 'Deliveries assigned to you', icon: Route, href: '/tasks', access: ANY_FLAG },
    {
      title: 'Returns',
      subtitle: 'Approve, scan and refund',
      icon: Undo2,
      href: '/returns',
      access: ['returns', 'refunds'],
    },
    {
      title: 'Customers',
      subtitle: 'Their orders and points',
      icon: Contact,
      href: '/customers',
      access: CUSTOMER_READERS,
    },
    {
      title: 'Promotions',
      subtitle: 'Discounts, flash sales and loyalty',
      icon: BadgePercent,
      href: '/promotions',
      access: 'promotions',
    },
  ],
  Stock: [
    {
      title: 'Suggestions',
      subtitle: 'What to reorder, and what is overstocked',
      icon: Lightbulb,
      href: '/suggestions',
      access: SUGGESTION_READERS,
    },
    {
      title: 'Purchase orders',
      subtitle: 'Order from suppliers, and receive',
      icon: Warehouse,
      href: '/purchases',
      access: 'stock',
    },
    {
      title: 'Stocktake',
      subtitle: 'Count all or part of the shop',
      icon: ClipboardCheck,
      href: '/stocktakes',
      access: 'stock',
    },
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
    {
      title: 'Import CSV',
      subtitle: 'Products from any system or spreadsheet',
      icon: FileUp,
      href: '/import',
      access: 'catalog',
    },
    {
      title: 'Barcode labels',
      subtitle: 'Print them on a sheet or a roll',
      icon: Barcode,
      href: '/labels',
      access: PRODUCT_READERS,
    },
  ],
  Store: [
    { title: 'Staff', subtitle: 'Invitations, roles and permissions', icon: Users, href: '/staff', access: 'staff' },
    { title: 'Activity', subtitle: 'Who changed what, and when', icon: History, href: '/activity', access: 'owner' },
    {
      title: 'Export',
      subtitle: 'Take your data with you',
      icon: FileDown,
      href: '/export',
      access: ['catalog', 'promotions'],
    },
    {
      title: 'Settings',
      subtitle: 'The store, and the alerts that you get',
      icon: Settings,
      href: '/settings',
      access: ANY_FLAG,
    },
  ],
};

export function MoreScreen() {
  const can = useCan();
  const { member } = useMembership();
  return (
    <Screen title="More">
      <Page>
        <Section rows>
          <StoreSwitcher />
          <ListRow
            icon={UserRound}
            title={member.name}
            subtitle="Your password and devices"
            onPress={() => router.push('/account')}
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
