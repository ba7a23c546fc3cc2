import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useFormat, useList } from '@/data';
import { Button, Empty, Halves, ListDetail, ListRow, PagedList, Pill, Screen, useOpenRow } from '@/ui';
import { PromotionScreen } from './PromotionScreen';
import { describeOffer, STATUS_PILLS } from './words';

export function PromotionsScreen() {
  const format = useFormat();
  const promotions = useList('promotions.list', {});
  const { open, openId } = useOpenRow((id) => `/promotion/${id}`);
  return (
    <ListDetail
      detail={openId && <PromotionScreen key={openId} id={openId} />}
      placeholder={<Empty icon={BadgePercent} title="Pick a promotion" />}
    >
      <Screen
        title="Promotions"
        back="/more"
        footer={
          <Halves>
            <Button kind="secondary" label="Send an offer" onPress={() => router.push('/offer')} />
            <Button label="New promotion" onPress={() => router.push('/promotion/new')} />
          </Halves>
        }
      >
        <PagedList
          from={promotions}
          keyOf={(promotion) => promotion.id}
          empty={
            <Empty
              icon={BadgePercent}
              title="No promotions yet"
              hint="Run a discount, a flash sale or loyalty points."
            />
          }
          row={(promotion) => (
            <ListRow
              title={promotion.name}
              subtitle={[
                describeOffer(promotion, format),
                promotion.code ?? 'Automatic',
                countOf(promotion.usedCount, 'use'),
              ].join(' · ')}
              trailing={<Pill {...STATUS_PILLS[promotion.status]} />}
              selected={promotion.id === openId}
              onPress={() => open(promotion.id)}
            />
          )}
        />
      </Screen>
    </ListDetail>
  );
}
