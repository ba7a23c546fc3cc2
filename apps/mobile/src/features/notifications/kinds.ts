import type { Notification, NotificationKind } from '@retail-merchant/core/notifications';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { IconShape } from '@/ui';

export const KINDS: Record<NotificationKind, { label: string; icon: IconShape; opens: string }> = {
  low_stock: { label: 'Low stock', icon: TrendingDown, opens: '/stock' },
  new_order: { label: 'New orders', icon: ReceiptText, opens: '/order' },
  new_return: { label: 'New returns', icon: Undo2, opens: '/return' },
  chat: { label: 'Chat messages', icon: MessageCircle, opens: '/chat' },
};

export const openNotification = ({ kind, refId }: Notification) => router.push(`${KINDS[kind].opens}/${refId}`);
