import type { Stocktake } from '@retail-merchant/core/stocktake';
import { countOf } from '@retail-merchant/core/text';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useCommand, useFormat, useList } from '@/data';
import {
  Button,
  Column,
  confirm,
  Empty,
  Figure,
  Halves,
  ListRow,
  Notice,
  PagedList,
  Screen,
  Section,
  Text,
  toast,
  toastFailure,
} from '@/ui';
import { describeScope, isOpen, STATUS_PILLS } from './words';

export function Review({ stocktake, onCountMore }: { stocktake: Stocktake; onCountMore(): void }) {
  const { id, status, counted } = stocktake;
  const { count, change, money } = useFormat();
  const [applyPart, discard] = [useCommand('stocktakes.apply'), useCommand('stocktakes.discard')];
  const [isApplying, setApplying] = useState(false);

  async function apply() {
    while ((await applyPart.run({ id })).status !== 'applied');
    toast({ title: 'Stock now follows the count' });
  }

  async function press() {
    setApplying(true);
    await apply().catch(toastFailure);
    setApplying(false);
  }

  async function askToDiscard() {
    const message = `Stock stays as it is, and ${countOf(counted, 'count')} will go unused.`;
    if (await confirm({ title: 'Discard this stocktake?', message, yes: 'Discard', danger: true }))
      await discard.run({ id });
  }

  const isCounting = status === 'counting';
  const footer = isOpen(stocktake) && (
    <>
      <Halves>
        {isCounting && <Button kind="secondary" label="Count more" onPress={onCountMore} />}
        <Button
          label={isCounting ? 'Apply' : 'Apply the rest'}
          disabled={counted === 0}
          busy={isApplying}
          onPress={press}
        />
      </Halves>
      {isCounting && (
        <Button kind="quietDanger" label="Discard stocktake" onPress={() => askToDiscard().catch(toastFailure)} />
      )}
    </>
  );
  return (
    <Screen
      title="Differences"
      subtitle={`${describeScope(stocktake)} · ${STATUS_PILLS[status].label}`}
      back="/stocktakes"
      footer={footer}
    >
      <PagedList
        from={useList('stocktakes.lines', { id, show: 'differing' })}
        keyOf={({ variantId }) => variantId}
        header={<Totals {...stocktake} />}
        empty={<Empty icon={ClipboardCheck} title="No differences" />}
        row={({ name, sku, expected, counted: found, priceCents }) => {
          const difference = (found ?? 0) - expected;
          return (
            <ListRow
              title={name}
              subtitle={`${sku} · expected ${count(expected)}, counted ${count(found ?? 0)}`}
              value={change(difference)}
              trailing={
                <Text type="caption" ink={difference < 0 ? 'danger' : 'muted'} figure>
                  {money(difference * priceCents)}
                </Text>
              }
            />
          );
        }}
      />
    </Screen>
  );
}

function Totals({ status, counted, uncounted, unitsOver, unitsShort, retailCents, costCents }: Stocktake) {
  const { count, money } = useFormat();
  return (
    <Column pad={4} gap={3}>
      <Section>
        <Figure label="Items counted" value={count(counted)} />
        <Figure label="Units missing" value={count(unitsShort)} />
        <Figure label="Units over" value={count(unitsOver)} />
        {!!costCents && <Figure label="Difference at cost" value={money(costCents)} />}
        <Figure label="At selling prices" value={money(retailCents)} strong />
      </Section>
      <Notice tone="neutral">
        {status === 'counting' &&
          uncounted > 0 &&
          `Stock stays as it is for the ${countOf(uncounted, 'item')} not counted.`}
      </Notice>
    </Column>
  );
}
