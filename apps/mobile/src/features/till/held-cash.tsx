import { cashAmount } from '@retail-merchant/core/till';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { z } from 'zod';
import { typedAmount, useCan, useCommand, useFormat, useList, useMembership, useStore } from '@/data';
import { FormSheet, FormText, ListRow, Notice, Section, Text, toast, useSavingForm } from '@/ui';

interface Holder {
  memberId: string;
  name: string;
  heldCents: number;
}

export function OwnHeldCash() {
  const { money } = useFormat();
  const { member } = useMembership();
  const own = useList('till.heldCash', {}).data?.find(({ memberId }) => memberId === member.id);
  return (
    <Notice banner tone="accent" icon={Banknote}>
      {own && `You hold ${money(own.heldCents)} in cash. Hand it over at the counter.`}
    </Notice>
  );
}

export function HeldCash() {
  const { money } = useFormat();
  const holders = useList('till.heldCash', {}).data ?? [];
  const mayTake = useCan()('orders');
  const [handing, setHanding] = useState<Holder>();
  if (holders.length === 0) return null;
  return (
    <Section title="Held by drivers" rows>
      {holders.map((holder) => (
        <ListRow
          key={holder.memberId}
          title={holder.name}
          subtitle="Collected at the door"
          value={money(holder.heldCents)}
          trailing={
            mayTake && (
              <Text type="label" ink="accent">
                Take it in
              </Text>
            )
          }
          onPress={mayTake ? () => setHanding(holder) : undefined}
        />
      ))}
      {handing && <HandoverSheet holder={handing} onClose={() => setHanding(undefined)} />}
    </Section>
  );
}

function HandoverSheet({ holder: { memberId, name, heldCents }, onClose }: { holder: Holder; onClose(): void }) {
  const { money, amountText } = useFormat();
  const take = useCommand('till.takeHandover');
  const form = useSavingForm({
    schema: z.object({ amountCents: typedAmount(useStore().currency, cashAmount) }),
    initial: { amountCents: amountText(heldCents) },
    async save({ amountCents }) {
      await take.run({ memberId, amountCents });
      toast({ title: `${money(amountCents)} is in the drawer` });
      onClose();
    },
  });
  return (
    <FormSheet title={`Cash from ${name}`} action="Put it in the drawer" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="amountCents"
        label="Amount"
        hint="Any rest stays under their name."
        inputMode="decimal"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
