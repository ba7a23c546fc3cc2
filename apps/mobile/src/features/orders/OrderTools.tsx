import type { OrderDetail } from '@retail-merchant/core/orders';
import { receiptOfSale } from '@retail-merchant/core/receipts';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useCan, useFormat, useList, useStore } from '@/data';
import { Chip, Row } from '@/ui';
import { packingSlip, print, ReceiptSheet } from '../receipts';
import { useVoid } from './useVoid';

export function OrderTools({ order }: { order: OrderDetail }) {
  const [format, store] = [useFormat(), useStore()];
  const [isShowingReceipt, setShowingReceipt] = useState(false);
  const voidOrder = useVoid(order);
  const mayEdit = useCan()('orders') && order.status === 'pending';
  const delivery = useList('deliveries.forOrder', { orderId: order.id }).data?.find(
    ({ status }) => status !== 'canceled',
  );
  const isPacked = order.status !== 'canceled' && !order.voidedAt && (order.channel === 'online' || !!delivery);
  const printSlip = () => print(packingSlip(order, delivery?.address ?? order.address, store, format));
  return (
    <Row gap={2} wrap>
      <Chip icon={ReceiptText} label="Receipt" onPress={() => setShowingReceipt(true)} />
      {isPacked && <Chip icon={Package} label="Packing slip" onPress={printSlip} />}
      {mayEdit && <Chip icon={Pencil} label="Edit" onPress={() => router.push(`/order/${order.id}/edit`)} />}
      {voidOrder && <Chip icon={Ban} label="Void" onPress={() => void voidOrder()} />}
      {isShowingReceipt && <ReceiptSheet receipt={receiptOfSale(order)} onClose={() => setShowingReceipt(false)} />}
    </Row>
  );
}
