import { ANY_FLAG, ORDER_READERS, PRODUCT_READERS, type Access } from '@retail-merchant/core/access';
import { router, usePathname } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import { useCan } from '@/data';
import type { Destination, IconShape } from '@/ui';

/** `owns` matches the paths that belong under the tab. The first match counts. */
const TABS: { label: string; icon: IconShape; href: string; access: Access; owns: RegExp }[] = [
  { label: 'Home', icon: House, href: '/', access: ANY_FLAG, owns: /^\/(alerts)?$/ },
  { label: 'Orders', icon: ReceiptText, href: '/orders', access: ORDER_READERS, owns: /^\/order/ },
  { label: 'Sell', icon: ShoppingBasket, href: '/sell', access: 'orders', owns: /^\/sell/ },
  {
    label: 'Products',
    icon: Tag,
    href: '/products',
    access: PRODUCT_READERS,
    owns: /^\/(product|import|stock(?!take))/,
  },
  { label: 'More', icon: Menu, href: '/more', access: 'member', owns: /^\// },
];

const DRIVERS_HOME = { label: 'Tasks', icon: Truck, href: '/', access: 'member', owns: /^\/(delivery.*)?$/ } as const;

export function useDestinations(): Destination[] {
  const can = useCan();
  const path = usePathname();
  const tabs = [...(can(ANY_FLAG) ? [] : [DRIVERS_HOME]), ...TABS].filter((tab) => can(tab.access));
  const current = tabs.find((tab) => tab.owns.test(path));
  const isOnTab = TABS.some((tab) => tab.href === path);
  return tabs.map((tab) => ({
    label: tab.label,
    icon: tab.icon,
    current: tab === current,
    // The side bar is also in reach from screens above the tabs, which it closes.
    onPress: () => (isOnTab ? router.navigate(tab.href) : router.dismissTo(tab.href)),
  }));
}
