import { countOf } from '@retail-merchant/core/text';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useCan, useFormat, useStore } from '@/data';
import { Chip, FilterBar, type IconShape } from '@/ui';
import { CustomerPicker } from '../../customers';
import type { Sale } from '../usePricing';
import { setCustomer, setDiscount, useExtras } from './cart';
import { CodeSheet, DiscountSheet, PointsSheet } from './discounts';
import { CustomItemSheet, NoteSheet } from './extra-sheets';
import { useParked } from './parked';
import { ParkedSheet } from './ParkedSheet';

type SheetName = 'customer' | 'code' | 'discount' | 'points' | 'custom' | 'note' | 'parked';

/** All that a sale can have besides its items. It stands with the cart, out of the quick sale's way. */
export function SaleExtras() {
  const { money } = useFormat();
  const { customer, entered, discount, spendPoints, note, exchange } = useExtras();
  const parkedCount = useParked().length;
  const [sheet, setSheet] = useState<SheetName>();
  const close = () => setSheet(undefined);
  const mayDiscount = useCan()('promotions');
  const pointHolder =
    useStore().pointValueCents > 0 && customer && 'id' in customer && customer.loyaltyPoints > 0 && customer;

  function choose(chosen: Sale['customer']) {
    setCustomer(chosen);
    close();
  }
  /** Opens its sheet, or once something is chosen, names that and takes it out. */
  const chip = (
    name: SheetName,
    icon: IconShape,
    label: string,
    chosen?: string | null,
    remove = () => setDiscount({}),
  ) => (
    <Chip icon={icon} label={chosen ?? label} removable={!!chosen} onPress={chosen ? remove : () => setSheet(name)} />
  );
  return (
    <FilterBar>
      {exchange && (
        <Chip
          icon={ArrowLeftRight}
          label={`Exchange of #${exchange.orderNumber}`}
          removable
          onPress={() => useExtras.setState({ exchange: undefined })}
        />
      )}
      {parkedCount > 0 && chip('parked', CirclePause, `Parked (${parkedCount})`)}
      {chip('customer', UserRound, 'Add customer', customer?.name, () => setCustomer(undefined))}
      {pointHolder && chip('points', Star, 'Spend points', spendPoints ? countOf(spendPoints, 'point') : null)}
      {chip('code', BadgePercent, 'Add code', entered?.code)}
      {mayDiscount &&
        chip(
          'discount',
          Percent,
          'Discount',
          discount && `${discount.kind === 'fixed' ? money(discount.value) : `${discount.value}%`} off`,
        )}
      {chip('custom', Plus, 'Custom item')}
      {chip('note', StickyNote, note || 'Note')}

      {sheet === 'customer' && <CustomerPicker onClose={close} onPick={choose} onUnsaved={choose} />}
      {sheet === 'code' && <CodeSheet onEntered={(promotion) => setDiscount({ entered: promotion })} onClose={close} />}
      {sheet === 'discount' && <DiscountSheet onClose={close} />}
      {sheet === 'points' && pointHolder && <PointsSheet customer={pointHolder} onClose={close} />}
      {sheet === 'custom' && <CustomItemSheet onClose={close} />}
      {sheet === 'note' && <NoteSheet onClose={close} />}
      {sheet === 'parked' && <ParkedSheet onClose={close} />}
    </FilterBar>
  );
}
