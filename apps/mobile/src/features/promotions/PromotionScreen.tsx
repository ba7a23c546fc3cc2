import type { Output } from '@retail-merchant/core';
import type { Promotion } from '@retail-merchant/core/promotions';
import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useAnswer, useCommand, useFormat } from '@/data';
import {
  Button,
  Column,
  confirm,
  Figure,
  Halves,
  IconButton,
  Loaded,
  Page,
  Pill,
  RankChart,
  Row,
  Screen,
  Section,
  Text,
  toastFailure,
  TrendChart,
} from '@/ui';
import { describeOffer, STATUS_PILLS } from './words';

export function PromotionScreen({ id }: { id: string }) {
  const format = useFormat();
  const answer = useAnswer('promotions.get', { id });
  const performance = useAnswer('promotions.performance', { id });
  const promotion = answer.data;
  return (
    <Screen
      title={promotion?.name ?? 'Promotion'}
      back="/promotions"
      actions={<IconButton label="Edit promotion" icon={Pencil} onPress={() => router.push(`/promotion/${id}/edit`)} />}
      footer={promotion && promotion.status !== 'ended' && <Actions {...promotion} />}
    >
      <Loaded from={answer}>
        {(loaded) => (
          <Page>
            <Column gap={1}>
              <Row gap={2} justify="space-between">
                <Text type="title">{describeOffer(loaded, format)}</Text>
                <Pill {...STATUS_PILLS[loaded.status]} />
              </Row>
              <Text ink="muted">{loaded.code ? `With the code ${loaded.code}` : 'Applies by itself'}</Text>
              <Text ink="muted">{`${format.dateTime(loaded.startsAt)} to ${format.dateTime(loaded.endsAt)}`}</Text>
              {loaded.scope === 'products' && <Text ink="muted">{loaded.targetNames.join(', ')}</Text>}
            </Column>
            <Loaded from={performance}>
              {(figures) => <Performance {...figures} usageLimit={loaded.usageLimit} />}
            </Loaded>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}

function Performance({
  uses,
  usageLimit,
  days,
  covered,
  ...totals
}: Output<'promotions.performance'> & Pick<Promotion, 'usageLimit'>) {
  const { money, count, day } = useFormat();
  const bar = (label: string, sales: NonNullable<typeof covered>['during']) => ({
    label,
    value: sales.revenueCents,
    figure: money(sales.revenueCents),
    note: `${day(sales.from)} to ${day(sales.to)} · ${countOf(sales.units, 'unit')}`,
  });
  return (
    <>
      <Section title="Performance">
        <Column gap={2}>
          <Figure label="Uses" value={usageLimit === null ? count(uses) : `${count(uses)} of ${count(usageLimit)}`} />
          <Figure label="Revenue" value={money(totals.revenueCents)} />
          <Figure label="Discount given" value={money(totals.discountCents)} />
          <Figure label="New customers" value={count(totals.newCustomers)} />
          <Figure label="Returning customers" value={count(totals.returningCustomers)} />
        </Column>
      </Section>
      {covered && (
        <>
          <Section title="Revenue by day">
            <TrendChart
              name="Revenue by day"
              points={days.map(({ date, revenueCents }) => ({ label: day(date), value: revenueCents }))}
              show={money}
            />
          </Section>
          <Section title="Sales of the items it covers">
            <RankChart rows={[bar('While it ran', covered.during), bar('Before it began', covered.before)]} />
          </Section>
        </>
      )}
    </>
  );
}

function Actions({ id, paused }: Promotion) {
  const [pause, end] = [useCommand('promotions.pause'), useCommand('promotions.end')];
  async function askToEnd() {
    if (await confirm({ title: 'End this promotion now?', yes: 'End it', danger: true }))
      await end.run({ id }).catch(toastFailure);
  }
  return (
    <Halves>
      <Button kind="secondary" label="End now" busy={end.isRunning} onPress={askToEnd} />
      <Button
        label={paused ? 'Resume' : 'Pause'}
        busy={pause.isRunning}
        onPress={() => pause.run({ id, paused: !paused }).catch(toastFailure)}
      />
    </Halves>
  );
}
