import type { NotificationKind } from '@retail-merchant/core/notifications';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { chooseStore, useSession } from '@/data';
import type { AlertTarget } from '@/device/notifier-types';
import type { IconShape } from '@/ui';

const SWITCH_MS = 300;

export const KINDS: Record<NotificationKind, { label: string; icon: IconShape; opens: string }> = {
  low_stock: { label: 'Low stock', icon: TrendingDown, opens: '/stock' },
  new_order: { label: 'New orders', icon: ReceiptText, opens: '/order' },
  new_return: { label: 'New returns', icon: Undo2, opens: '/return' },
  chat: { label: 'Chat messages', icon: MessageCircle, opens: '/chat' },
};

export function openNotification({ storeId, kind, refId }: AlertTarget) {
  // A pushed alert may be from another of this person's stores, whose screens take a moment to come up.
  const isElsewhere = storeId !== useSession.getState().storeId;
  if (isElsewhere) chooseStore(storeId);
  setTimeout(() => router.push(`${KINDS[kind].opens}/${refId}`), isElsewhere ? SWITCH_MS : 0);
}
