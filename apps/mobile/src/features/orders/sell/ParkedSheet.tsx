import { variantName } from '@retail-merchant/core/stock';
import Trash from 'lucide-react-native/icons/trash';
import { useCan, useClock, useDevice, useFormat } from '@/data';
import { Column, IconButton, ListRow, Row, Section, Sheet, toastFailure } from '@/ui';
import { usePricing } from '../usePricing';
import { followPrices, useExtras } from './cart';
import { discardParked, resume, useParked, type Parked } from './parked';

export function ParkedSheet({ onClose }: { onClose(): void }) {
  const [{ money }, { age }] = [useFormat(), useClock()];
  const [can, { catalog }, price] = [useCan(), useDevice(), usePricing()];
  const all = useParked();

  async function pickUp(parked: Parked) {
    onClose();
    await resume(parked);
    followPrices(catalog.getState().get);
    // Someone with more rights may have parked it.
    if (!can('promotions')) useExtras.setState({ discount: undefined });
  }
  function discard(parked: Parked) {
    if (all.length === 1) onClose();
    return discardParked(parked).catch(toastFailure);
  }

  return (
    <Sheet title="Parked carts" onClose={onClose}>
      {all.map((parked) => {
        const { cart, customer, note } = parked.sale;
        const title = [customer?.name ?? note, age(parked.parkedAt)].filter(Boolean).join(' · ');
        return (
          <Row key={parked.key} gap={1}>
            <Column grow>
              <Section rows>
                <ListRow
                  title={title}
                  subtitle={cart.map(({ variant, qty }) => `${qty} × ${variantName(variant)}`).join(', ')}
                  value={money(price(parked.sale).totalCents)}
                  onPress={() => pickUp(parked).catch(toastFailure)}
                />
              </Section>
            </Column>
            <IconButton label={`Discard ${title}`} icon={Trash} ink="danger" onPress={() => discard(parked)} />
          </Row>
        );
      })}
    </Sheet>
  );
}
